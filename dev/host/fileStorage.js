import fs from 'node:fs/promises';
import path from 'node:path';

/** AsyncStorage's interface on a file per key, beside the audio. */
export const createFileStorage = runtime => {
  const directory = path.join(runtime.dataDirectory, 'records');
  const getPath = key =>
    path.join(directory, `${encodeURIComponent(key)}.json`);

  return {
    getItem: key =>
      fs
        .readFile(getPath(key), 'utf8')
        .catch(error =>
          error.code === 'ENOENT' ? null : Promise.reject(error),
        ),
    setItem: async (key, text) => {
      // Not in tmp/, which the app empties at start while it stores its settings.
      const temporaryPath = `${getPath(key)}.tmp`;
      await fs.mkdir(directory, {recursive: true});
      await fs.writeFile(temporaryPath, text);
      await fs.rename(temporaryPath, getPath(key));
    },
    removeItem: key => fs.rm(getPath(key), {force: true}),
  };
};
