import {execFileSync} from 'node:child_process';
import {createDesktopRuntime} from '../../../dev/runtime/index.js';
import {BUILD_DIRECTORY} from '../../../models/graphCache.js';
import {createEventSource} from './eventSource.js';

// In another process, because React Native's Jest preset cannot run `import()`.
const buildGraphs = () =>
  execFileSync(process.execPath, [
    '--eval',
    'import(process.argv[1]).then(({ensureGraphs}) => ensureGraphs())',
    require.resolve('../../../models/graphCache.js'),
  ]);

/** The UnsungEngine native module, on the system's FFmpeg. */
export const createNativeEngine = dataDirectory => {
  const {files, runTool} = createDesktopRuntime({dataDirectory});
  const progressEvents = createEventSource();
  const startedRuns = new Map();

  return {
    getDataDirectory: () => dataDirectory,
    getProcessorCount: jest.fn(() => 8),
    onToolProgress: progressEvents.subscribe,
    runTool: jest.fn((runId, tool, args) => {
      const controller = new AbortController();
      return runTool(tool, args, {
        signal: controller.signal,
        onProgress: outputTimeMs => {
          // As in FFmpegKit, only a session that has started can be cancelled.
          startedRuns.set(runId, controller);
          progressEvents.emit({runId, outputTimeMs});
        },
      });
    }),
    cancelTool: runId => startedRuns.get(runId)?.abort(),
    readBytes: async (path, position, length) => {
      const bytes = await files.readBytes(path, position, length);
      return Buffer.from(bytes).toString('base64');
    },
    writeBytes: jest.fn((path, position, base64) =>
      files.writeBytes(path, position, Buffer.from(base64, 'base64')),
    ),
    locateModel: async fileName => {
      buildGraphs();
      return `${BUILD_DIRECTORY}/${fileName}`;
    },
  };
};
