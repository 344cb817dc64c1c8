import pLimit from 'p-limit';
import {
  removeMatchingEntries,
  resolveUri,
  withTemporaryPath,
} from './dataFiles.js';

export const CACHE_URI = 'cache';

const DEFAULT_MAX_BYTES = 512 * 2 ** 20;
// The backing, the guide vocal, the dry voice and its preset can all be in use
// at once. They are kept even when a long song puts them over the cap.
const PROTECTED_ENTRY_COUNT = 4;

const getKeyPrefix = sourceUri => sourceUri.replace(/\//g, '_');

/** Files derived from a source, evicted least recently used first. */
export const createRenderCache = (runtime, maxBytes = DEFAULT_MAX_BYTES) => {
  const {files} = runtime;
  const directory = resolveUri(runtime, CACHE_URI);
  const queues = new Map();
  const lastUseTimes = new Map();

  const evictOldEntries = async () => {
    const getLastUse = entry =>
      lastUseTimes.get(entry.name) ?? entry.modifiedAtMs;
    const entries = await files.listDirectory(directory);
    entries.sort((first, second) => getLastUse(second) - getLastUse(first));

    let totalBytes = 0;
    for (const [index, entry] of entries.entries()) {
      totalBytes += entry.sizeBytes;
      if (totalBytes > maxBytes && index >= PROTECTED_ENTRY_COUNT) {
        await files.remove(`${directory}/${entry.name}`);
      }
    }
  };

  /** Resolves the entry's path, calling `render(outputPath)` on a miss. */
  const getOrRender = ({sourceUri, variant}, render) => {
    const name = `${getKeyPrefix(sourceUri)}.${variant}`;
    const path = `${directory}/${name}`;
    if (!queues.has(name)) {
      queues.set(name, pLimit(1));
    }
    return queues.get(name)(async () => {
      lastUseTimes.set(name, Date.now());
      if (!(await files.exists(path))) {
        await withTemporaryPath(runtime, async outputPath => {
          await render(outputPath);
          await files.makeDirectory(directory);
          await files.move(outputPath, path);
        });
        lastUseTimes.set(name, Date.now());
        await evictOldEntries();
      }
      return path;
    });
  };

  const removeDerivedFrom = uriPrefix =>
    removeMatchingEntries(runtime, directory, name =>
      name.startsWith(getKeyPrefix(uriPrefix)),
    );

  return {getOrRender, removeDerivedFrom, clear: () => files.remove(directory)};
};
