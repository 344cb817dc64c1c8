import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {Worker} from 'node:worker_threads';
import {ensureGraphs, getGraphPath} from '../../models/graphCache.js';

const WORKER_PATH = fileURLToPath(new URL('modelWorker.js', import.meta.url));

export const loadModel = async (name, sessionOptions) => {
  const worker = new Worker(WORKER_PATH);
  const sendCommand = async (command, payload) => {
    worker.postMessage({command, payload});
    const [{result, errorMessage}] = await once(worker, 'message');
    if (errorMessage !== undefined) {
      throw new Error(errorMessage);
    }
    return result;
  };

  try {
    await ensureGraphs();
    await sendCommand('load', {modelPath: getGraphPath(name), sessionOptions});
  } catch (error) {
    await worker.terminate();
    throw error;
  }
  return {
    run: feeds => sendCommand('run', feeds),
    release: async () => {
      await sendCommand('release');
      await worker.terminate();
    },
  };
};
