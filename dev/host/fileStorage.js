import fs from 'node:fs/promises';
import path from 'node:path';
import {withTemporaryPath} from '../../engine/library/dataFiles.js';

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
    setItem: (key, text) =>
      withTemporaryPath(runtime, async temporaryPath => {
        await fs.mkdir(directory, {recursive: true});
        await fs.writeFile(temporaryPath, text);
        await fs.rename(temporaryPath, getPath(key));
      }),
    removeItem: key => fs.rm(getPath(key), {force: true}),
  };
};
