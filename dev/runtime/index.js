import os from 'node:os';
import {createDesktopFiles} from './files.js';
import {loadModel} from './loadModel.js';
import {runTool} from './runTool.js';

/** The engine's runtime on a computer; docs/interfaces.md is its contract. */
export const createDesktopRuntime = ({
  dataDirectory,
  threadCount = os.availableParallelism(),
}) => ({
  dataDirectory,
  threadCount,
  runTool,
  loadModel,
  files: createDesktopFiles(dataDirectory),
});
