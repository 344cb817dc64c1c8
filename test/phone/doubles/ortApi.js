import fs from 'node:fs';
import path from 'node:path';
import {onnx} from 'onnx-proto';
import {loadModel} from '../../../dev/runtime/loadModel.js';

const ARRAY_TYPES = {float32: Float32Array, int16: Int16Array};

const describeValue = ({name}) => ({name, isTensor: false});
// The binding rejects with strings.
const rejectWithMessage = error => Promise.reject(error.message);

// Like the binding, this ignores `data.byteOffset`.
const convertTensors = (tensors, createTensor) =>
  Object.fromEntries(
    Object.entries(tensors).map(([name, {type, data, dims}]) => {
      const values = new ARRAY_TYPES[type](data.buffer, 0, data.length);
      return [name, createTensor(type, values, [...dims])];
    }),
  );

const createSession = Tensor => {
  let model;
  return {
    async loadModel(modelPath, options) {
      const {graph} = onnx.ModelProto.decode(fs.readFileSync(modelPath));
      this.inputMetadata = graph.input.map(describeValue);
      this.outputMetadata = graph.output.map(describeValue);
      const name = path.basename(modelPath, '.onnx');
      model = await loadModel(name, options).catch(rejectWithMessage);
    },
    async run(feeds) {
      const outputs = await model
        .run(convertTensors(feeds, (type, data, dims) => ({type, data, dims})))
        .catch(rejectWithMessage);
      return convertTensors(outputs, (...args) => new Tensor(...args));
    },
    dispose: () => model.release(),
  };
};

/** The JSI binding of onnxruntime-react-native, on onnxruntime-node. */
export const createOrtApi = () => {
  let Tensor;
  return {
    listSupportedBackends: () => [{name: 'cpu'}],
    initOrtOnce: (logLevel, tensorConstructor) => {
      Tensor = tensorConstructor;
    },
    createInferenceSession: () => createSession(Tensor),
  };
};
