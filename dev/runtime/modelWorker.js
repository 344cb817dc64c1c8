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
    const result = await handlers[command](payload);
    // The inputs go back too: this thread allocates so little that its garbage
    // collector would leave them in memory for dozens of runs.
    const tensors =
      command === 'run'
        ? [...Object.values(result), ...Object.values(payload)]
        : [];
    const buffers = tensors.map(tensor => tensor.data.buffer);
    parentPort.postMessage({result}, buffers);
  } catch (error) {
    parentPort.postMessage({errorMessage: error.message});
  }
});
