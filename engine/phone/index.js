import {phoneFiles} from './files.js';
import {loadModel} from './loadModel.js';
import {runTool} from './runTool.js';
import NativeEngine from './specs/NativeUnsungEngine.js';
import NativePlaybackAndroid from './specs/NativeUnsungPlaybackAndroid.js';

export {NativePlaybackAndroid};

const MAX_THREAD_COUNT = 4;

// Half or more of a phone's cores are efficiency cores, where a model session
// costs the same memory for a fraction of the throughput.
const getThreadCount = () =>
  Math.min(Math.ceil(NativeEngine.getProcessorCount() / 2), MAX_THREAD_COUNT);

/** The engine's runtime on a phone; docs/interfaces.md is its contract. */
export const createPhoneRuntime = () => ({
  dataDirectory: NativeEngine.getDataDirectory(),
  threadCount: getThreadCount(),
  runTool,
  loadModel,
  files: phoneFiles,
});
