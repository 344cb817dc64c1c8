import os from 'node:os';
import {createDesktopFiles} from './files.js';
import {loadModel} from './loadModel.js';
import {runTool} from './runTool.js';

// Each thread holds its own copy of the model.
const MAX_DEFAULT_THREAD_COUNT = 8;

/** The engine's runtime on a computer; docs/interfaces.md is its contract. */
export const createDesktopRuntime = ({
  dataDirectory,
  threadCount = Math.min(os.availableParallelism(), MAX_DEFAULT_THREAD_COUNT),
}) => ({
  dataDirectory,
  threadCount,
  runTool,
  loadModel,
  files: createDesktopFiles(dataDirectory),
});
