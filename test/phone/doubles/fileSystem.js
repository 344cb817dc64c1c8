import fs from 'node:fs';

const FILE_TYPE = 0;
const DIRECTORY_TYPE = 1;

const getStats = path => {
  const stats = fs.statSync(path);
  return {
    mtime: stats.mtimeMs / 1000,
    size: stats.size,
    type: stats.isDirectory() ? DIRECTORY_TYPE : FILE_TYPE,
  };
};

// On Android the library rejects without an error code.
const createMethod =
  implementation =>
  async (...args) => {
    try {
      return implementation(...args);
    } catch {
      throw new Error('The file operation failed');
    }
  };

/** The native module of react-native-fs. */
export const createFileSystem = cachesDirectory => ({
  RNFSCachesDirectoryPath: cachesDirectory,
  RNFSFileTypeDirectory: DIRECTORY_TYPE,
  RNFSFileTypeRegular: FILE_TYPE,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  exists: createMethod(fs.existsSync),
  stat: createMethod(getStats),
  readDir: createMethod(path =>
    fs.readdirSync(path).map(name => ({name, ...getStats(`${path}/${name}`)})),
  ),
  mkdir: createMethod(path => fs.mkdirSync(path, {recursive: true})),
  unlink: createMethod(path => fs.rmSync(path, {recursive: true})),
  moveFile: createMethod(fs.renameSync),
  getFSInfo: createMethod(() => {
    const {bfree, bsize} = fs.statfsSync(cachesDirectory);
    return {freeSpace: bfree * bsize};
  }),
});
