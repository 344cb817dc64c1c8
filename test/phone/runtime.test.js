import {setUpTemporaryDirectory} from '../contract/temporaryDirectory.js';
import {installDoubles} from './doubles/index.js';

const getDirectory = setUpTemporaryDirectory();
const createRuntime = () =>
  require('../../engine/phone/index.js').createPhoneRuntime();

let nativeEngine;
beforeEach(() => {
  const {nativeModules} = installDoubles('ios', getDirectory());
  nativeEngine = nativeModules.UnsungEngine;
});

test.each([
  [1, 1],
  [4, 2],
  [6, 3],
  [8, 4],
  [10, 4],
])('%i processors give a threadCount of %i', (processorCount, expected) => {
  nativeEngine.getProcessorCount.mockReturnValue(processorCount);
  expect(createRuntime().threadCount).toBe(expected);
});

test('an aborted ffprobe fails although it ran to its end', async () => {
  nativeEngine.runTool.mockResolvedValue({exitCode: 0, log: ''});
  const controller = new AbortController();
  const run = createRuntime().runTool('ffprobe', [], {
    signal: controller.signal,
  });
  controller.abort();
  expect((await run).exitCode).not.toBe(0);
});

test('a long log is truncated to its last lines', async () => {
  const log = `${'Header missing\n'.repeat(10000)}No space left on device`;
  nativeEngine.runTool.mockResolvedValue({exitCode: 1, log});
  const result = await createRuntime().runTool('ffmpeg', []);
  expect(result.log).toBe(log.slice(-16384));
});
