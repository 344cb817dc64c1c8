// onnxruntime-node's `run` blocks its thread, so each session has a worker.
import {parentPort} from 'node:worker_threads';
import {InferenceSession, Tensor} from 'onnxruntime-node';

let session;

const mapValues = (object, callback) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, callback(value)]),
  );

const handlers = {
  load: async ({modelPath, sessionOptions}) => {
    session = await InferenceSession.create(modelPath, sessionOptions);
    return {};
  },
  run: async feeds => {
    const outputs = await session.run(
      mapValues(feeds, ({type, data, dims}) => new Tensor(type, data, dims)),
    );
    return mapValues(outputs, ({type, data, dims}) => ({type, data, dims}));
  },
  release: async () => {
    await session.release();
    return {};
  },
};

parentPort.on('message', async ({command, payload}) => {
  try {
    parentPort.postMessage({result: await handlers[command](payload)});
  } catch (error) {
    parentPort.postMessage({errorMessage: error.message});
  }
});
