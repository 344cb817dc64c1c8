import pLimit from 'p-limit';
import {
  removeMatchingEntries,
  resolveUri,
  withTemporaryPath,
} from './dataFiles.js';

export const CACHE_URI = 'cache';

const DEFAULT_MAX_BYTES = 512 * 2 ** 20;
// The backing, the guide vocal and the dry voice can all be in use at once. They
// are kept even when a long song puts them over the cap.
const PINNED_ENTRY_COUNT = 3;

const getKeyPrefix = sourceUri =>
  sourceUri.replace(/[^\w.-]/g, '_').slice(-150);

/** Files derived from a source; over `maxBytes`, the oldest are evicted. */
export const createRenderCache = (runtime, maxBytes = DEFAULT_MAX_BYTES) => {
  const {files} = runtime;
  const directory = resolveUri(runtime, CACHE_URI);
  const queues = new Map();
  let pinnedNames = [];

  const evictOldEntries = async () => {
    const entries = await files.listDirectory(directory);
    entries.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);

    let totalBytes = 0;
    for (const {name, sizeBytes} of entries) {
      totalBytes += sizeBytes;
      if (totalBytes > maxBytes && !pinnedNames.includes(name)) {
        await files.remove(`${directory}/${name}`);
      }
    }
  };

  /**
   * Resolves the entry's path, calling `render(outputPath)` on a miss. An entry
   * `isPinned` when its path is kept for later reads.
   */
  const getOrRender = ({sourceUri, variant, isPinned}, render) => {
    const name = `${getKeyPrefix(sourceUri)}.${variant}`;
    const path = `${directory}/${name}`;
    if (!queues.has(name)) {
      queues.set(name, pLimit(1));
    }
    return queues.get(name)(async () => {
      const isMissing = !(await files.exists(path));
      if (isMissing) {
        await withTemporaryPath(runtime, async outputPath => {
          await render(outputPath);
          await files.makeDirectory(directory);
          await files.move(outputPath, path);
        });
      }
      if (isPinned) {
        pinnedNames = [...new Set([name, ...pinnedNames])].slice(
          0,
          PINNED_ENTRY_COUNT,
        );
      }
      if (isMissing) {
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
