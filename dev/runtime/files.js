import {constants} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

const withFileHandle = async (filePath, flags, callback) => {
  const handle = await fs.open(filePath, flags);
  try {
    return await callback(handle);
  } finally {
    await handle.close();
  }
};

const resolveMissingAs = value => error => {
  if (error.code === 'ENOENT') {
    return value;
  }
  throw error;
};

const getStats = filePath => fs.stat(filePath).catch(resolveMissingAs(null));

const listDirectory = async directory => {
  const names = await fs.readdir(directory).catch(resolveMissingAs([]));
  const entries = await Promise.all(
    names.map(async name => {
      const stats = await getStats(path.join(directory, name));
      return (
        stats && {
          name,
          isDirectory: stats.isDirectory(),
          sizeBytes: stats.size,
          modifiedAtMs: stats.mtimeMs,
        }
      );
    }),
  );
  // An entry can be removed between readdir and stat.
  return entries.filter(Boolean);
};

const readBytes = (filePath, position, length) =>
  withFileHandle(filePath, 'r', async handle => {
    const bytes = new Uint8Array(length);
    const {bytesRead} = await handle.read(bytes, 0, length, position);
    return bytesRead === length ? bytes : bytes.slice(0, bytesRead);
  });

// eslint-disable-next-line no-bitwise
const CREATE_WITHOUT_TRUNCATING = constants.O_WRONLY | constants.O_CREAT;

const writeBytes = (filePath, position, bytes) =>
  withFileHandle(filePath, CREATE_WITHOUT_TRUNCATING, async handle => {
    // A nearly full disk accepts part of a write and fails on the next one.
    let offset = 0;
    while (offset < bytes.length) {
      const {bytesWritten} = await handle.write(bytes, {
        offset,
        position: position + offset,
      });
      offset += bytesWritten;
    }
  });

export const createDesktopFiles = dataDirectory => ({
  exists: async filePath => (await getStats(filePath)) !== null,
  getSize: async filePath => (await fs.stat(filePath)).size,
  listDirectory,
  makeDirectory: async directory => {
    await fs.mkdir(directory, {recursive: true});
  },
  remove: filePath => fs.rm(filePath, {recursive: true, force: true}),
  move: fs.rename,
  readBytes,
  writeBytes,
  getFreeBytes: async () => {
    const {bavail, bsize} = await fs.statfs(dataDirectory);
    return bavail * bsize;
  },
});
