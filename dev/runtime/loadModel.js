import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {Worker} from 'node:worker_threads';
import {ensureGraphs, getGraphPath} from '../../models/graphCache.js';

const WORKER_PATH = fileURLToPath(new URL('modelWorker.js', import.meta.url));

// Workers are reused, never terminated: onnxruntime-node cannot be loaded again
// once every thread that had loaded it has exited.
const idleWorkers = [];

const sendCommand = async (worker, command, payload) => {
  worker.postMessage({command, payload});
  const reply = once(worker, 'message');
  // An idle worker must not keep the process alive.
  worker.ref();
  const [{result, errorMessage}] = await reply.finally(() => worker.unref());
  if (errorMessage !== undefined) {
    throw new Error(errorMessage);
  }
  return result;
};

export const loadModel = async (name, sessionOptions) => {
  await ensureGraphs();
  const worker = idleWorkers.pop() ?? new Worker(WORKER_PATH);
  try {
    await sendCommand(worker, 'load', {
      modelPath: getGraphPath(name),
      sessionOptions,
    });
  } catch (error) {
    idleWorkers.push(worker);
    throw error;
  }
  return {
    run: feeds => sendCommand(worker, 'run', feeds),
    release: async () => {
      await sendCommand(worker, 'release');
      idleWorkers.push(worker);
    },
  };
};
