import {EngineError, ErrorCode} from '../errors.js';

export const TEMPORARY_URI = 'tmp';

/** Converts a URI to a path; a URI cannot leave the data directory. */
export const resolveUri = (runtime, uri) => {
  const segments = String(uri).split(/[/\\]/);
  if (segments.some(segment => ['', '.', '..'].includes(segment))) {
    throw new EngineError(ErrorCode.INVALID_ARGUMENT, `Invalid URI: ${uri}`);
  }
  return `${runtime.dataDirectory}/${uri}`;
};

export const getUri = (runtime, path) =>
  path.slice(runtime.dataDirectory.length + 1);

export const createTemporaryPath = async runtime => {
  const directory = resolveUri(runtime, TEMPORARY_URI);
  await runtime.files.makeDirectory(directory);
  return `${directory}/${Date.now()}-${Math.random().toString(36).slice(2)}`;
};

/** Calls `callback` with an unused path and removes whatever it left there. */
export const withTemporaryPath = async (runtime, callback) => {
  const path = await createTemporaryPath(runtime);
  try {
    return await callback(path);
  } finally {
    await runtime.files.remove(path);
  }
};

/** Renames first, so that a killed delete cannot leave half a directory. */
export const removeAtomically = async (runtime, directory) => {
  if (await runtime.files.exists(directory)) {
    await withTemporaryPath(runtime, path =>
      runtime.files.move(directory, path),
    );
  }
};

export const readFile = async ({files}, path) =>
  files.readBytes(path, 0, await files.getSize(path));

export const writeNewTextFile = ({files}, path, text) =>
  files.writeBytes(path, 0, new TextEncoder().encode(text));

export const measureDirectoryBytes = async (runtime, directory) => {
  const entries = await runtime.files.listDirectory(directory);
  const sizes = await Promise.all(
    entries.map(entry =>
      entry.isDirectory
        ? measureDirectoryBytes(runtime, `${directory}/${entry.name}`)
        : entry.sizeBytes,
    ),
  );
  return sizes.reduce((sum, size) => sum + size, 0);
};

export const removeMatchingEntries = async ({files}, directory, isMatch) => {
  const entries = await files.listDirectory(directory);
  await Promise.all(
    entries
      .filter(entry => isMatch(entry.name))
      .map(entry => files.remove(`${directory}/${entry.name}`)),
  );
};
