import {toEngineError} from './errors.js';
import {createEngineContext} from './context.js';
import {createLibraryOperations} from './library/operations.js';
import {createMixingOperations} from './mixing/operations.js';
import {createProjectSeparator} from './separation/projectSeparator.js';
import {MODEL_NAMES} from './separation/separateFile.js';

export {createLiveMixer} from './mixing/live/liveMixer.js';

const withEngineErrors = operations =>
  Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [
      name,
      async (...args) => {
        try {
          return await operation(...args);
        } catch (error) {
          throw toEngineError(error);
        }
      },
    ]),
  );

/** The app's audio module; docs/interfaces.md lists its operations. */
export const createEngine = runtime => {
  const context = createEngineContext(runtime);
  const {subscribeToProgress, suspend, ...separationOperations} =
    createProjectSeparator(runtime, context.cache);
  return {
    subscribeToProgress,
    ...withEngineErrors({
      ...separationOperations,
      ...createLibraryOperations(context),
      ...createMixingOperations(context),
      getModelNames: () => MODEL_NAMES,
      release: () => Promise.all([suspend(), context.meter.release()]),
    }),
  };
};
