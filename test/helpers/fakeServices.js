import {CodedError} from '../../src/utils/codedError.js';

export const createMemoryStorage = (initialValues = {}) => {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: jest.fn(async key => values.get(key) ?? null),
    setItem: jest.fn(async (key, text) => values.set(key, text)),
    removeItem: async key => values.delete(key),
  };
};

export const createFakeDevice = ({memoryMb = 6144, isOnline = true} = {}) => ({
  getTotalMemoryMb: async () => memoryMb,
  setKeepAwake: jest.fn(),
  subscribeToAudioInterruptions: jest.fn(),
  subscribeToConnectivity: listener => listener(isOnline),
});

/** An engine whose separation runs until the test calls `job.finish` or `job.fail`. */
const createFakeEngine = () => {
  const engine = {
    job: null,
    subscribeToProgress: listener => {
      engine.emitProgress = listener;
    },
    importSong: async ({projectId, fileName}) => ({
      title: fileName,
      artist: '',
      durationMs: 60000,
      sourceFormat: 'mp3',
      sourceUri: `projects/${projectId}/source.mp3`,
    }),
    separate: jest.fn((projectId, method) =>
      new Promise((resolve, reject) => {
        engine.job = {
          projectId,
          finish: () =>
            resolve({
              method,
              durationMs: 60000,
              instrumentalUri: `${method}/instrumental`,
              vocalsUri: `${method}/vocals`,
            }),
          fail: code => reject(new CodedError(code, code)),
        };
      }).finally(() => {
        engine.job = null;
      }),
    ),
    cancel: jest.fn(async () => engine.job?.fail('cancelled')),
    renderExport: jest.fn(async () => ({fileUri: 'export.mp3', sizeBytes: 1})),
    listStoredProjects: async () => [],
    removeTemporaryFiles: jest.fn(),
    discardPartialStems: jest.fn(),
    deleteProject: jest.fn(),
    deleteExport: jest.fn(),
  };
  return engine;
};

export const createFakeServices = overrides => ({
  engine: createFakeEngine(),
  storage: createMemoryStorage(),
  device: createFakeDevice(),
  files: {stageFile: async () => 'tmp/staged', shareFile: jest.fn()},
  ads: {showInterstitial: jest.fn(async () => {})},
  ...overrides,
});
