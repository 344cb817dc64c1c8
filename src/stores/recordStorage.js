import pLimit from 'p-limit';
import {CodedError} from '../utils/codedError';

export const STORAGE_VERSION = 1;

/** Key-value storage that never drops a value silently, on read or on write. */
export const createRecordStorage = storage => {
  const enqueue = pLimit(1);
  const unsavedValues = new Map();

  /**
   * Resolves the `value` of `parse(text)`, or null when nothing usable is stored.
   * `parse` returns `{version, value, isDamaged}` or throws. Damaged text is
   * copied aside before anything can overwrite it; a failed read rejects.
   */
  const read = async (key, parse) => {
    const text = unsavedValues.get(key) ?? (await storage.getItem(key));
    if (text === null) {
      return null;
    }
    let result;
    try {
      result = parse(text);
    } catch {
      result = {value: null, isDamaged: true};
    }
    if (result.version > STORAGE_VERSION) {
      throw new CodedError(
        'newerVersion',
        `${key} has format version ${result.version}`,
      );
    }
    if (result.isDamaged) {
      // The length in the key keeps one copy of a value that is read repeatedly.
      await storage.setItem(`damaged:${key}:${text.length}`, text);
    }
    return result.value;
  };

  const writeUnsavedValues = async () => {
    for (const [key, text] of [...unsavedValues]) {
      await storage.setItem(key, text);
      if (unsavedValues.get(key) === text) {
        unsavedValues.delete(key);
      }
    }
  };

  /** Writes every pending value, including those whose write failed earlier. */
  const flush = () =>
    enqueue(writeUnsavedValues).catch(error => {
      throw new CodedError('saveFailed', error.message);
    });

  const write = (key, text) => {
    unsavedValues.set(key, text);
    return flush();
  };

  const remove = key => {
    unsavedValues.delete(key);
    return enqueue(() => storage.removeItem(key));
  };

  return {read, write, remove, flush};
};
