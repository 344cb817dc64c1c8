import {configureStore} from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import {persistReducer, persistStore} from 'redux-persist';
import {createWakeLock} from '../services/deviceService';
import {getPersistKey, parsePersistedState} from './persistedState';
import {createRecordStorage, STORAGE_VERSION} from './recordStorage';
import {MEMORY_REDUCERS, PERSISTED_SLICES} from './rootSlices';
import {startApp} from './workflows/startup';

// redux-persist treats a failed or slow read as an empty store and then writes
// over it, so each value is read and checked first and handed to it ready.
const loadPersistedReducer = async (recordStorage, [name, slice]) => {
  const storedText = await recordStorage.read(getPersistKey(name), text =>
    parsePersistedState(text, slice.isValidRecord),
  );
  const config = {
    key: name,
    version: STORAGE_VERSION,
    timeout: 0,
    storage: {
      getItem: async () => storedText,
      // The value stays pending, and `saveRecords` reports the failure.
      setItem: (key, text) => recordStorage.write(key, text).catch(() => {}),
      removeItem: recordStorage.remove,
    },
  };
  return [name, persistReducer(config, slice.reducer)];
};

/** Resolves the store once it is rehydrated and agrees with the files on disk. */
export const openStore = async services => {
  const recordStorage = createRecordStorage(services.storage);
  const persistedReducers = await Promise.all(
    Object.entries(PERSISTED_SLICES).map(entry =>
      loadPersistedReducer(recordStorage, entry),
    ),
  );

  let persistor;
  const extraArgument = {
    ...services,
    recordStorage,
    acquireWakeLock: createWakeLock(services.device),
    enqueuePlayerCall: pLimit(1),
    saveRecords: async () => {
      await persistor.flush();
      await recordStorage.flush();
    },
  };
  const store = configureStore({
    reducer: {...Object.fromEntries(persistedReducers), ...MEMORY_REDUCERS},
    // Both development checks walk every record on every progress tick.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  await store.dispatch(startApp());
  return store;
};
