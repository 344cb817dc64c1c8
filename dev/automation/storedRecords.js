import fs from 'node:fs';
import path from 'node:path';

const readStoredValue = (dataDirectory, key) => {
  const filePath = path.join(
    dataDirectory,
    'records',
    `${encodeURIComponent(key)}.json`,
  );
  return fs.existsSync(filePath)
    ? JSON.parse(fs.readFileSync(filePath, 'utf8'))
    : null;
};

/** The projects, takes or exports that the dev host has on disk. */
export const readRecords = (dataDirectory, sliceName) =>
  Object.values(
    JSON.parse(
      readStoredValue(dataDirectory, `persist:${sliceName}`)?.byId ?? '{}',
    ),
  );

export const readLyrics = (dataDirectory, projectId) =>
  readStoredValue(dataDirectory, `lyrics:${projectId}`)?.lyrics;

/** The URI of every file under `uri`. */
export const listFileUris = (dataDirectory, uri = '') => {
  const directory = path.join(dataDirectory, uri);
  const entries = fs.existsSync(directory)
    ? fs.readdirSync(directory, {withFileTypes: true})
    : [];
  return entries.flatMap(entry => {
    const entryUri = path.posix.join(uri, entry.name);
    return entry.isDirectory()
      ? listFileUris(dataDirectory, entryUri)
      : [entryUri];
  });
};

/** Imports a file with the engine alone; the app adopts it at its next start. */
export const importFile = (engine, dataDirectory, {filePath, projectId}) => {
  const stagedUri = `tmp/${projectId}`;
  fs.cpSync(filePath, path.join(dataDirectory, stagedUri));
  return engine.importSong({
    projectId,
    stagedUri,
    fileName: path.basename(filePath),
  });
};
