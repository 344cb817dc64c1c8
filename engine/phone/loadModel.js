import {InferenceSession, Tensor} from 'onnxruntime-react-native';
import NativeEngine from './specs/NativeUnsungEngine.js';

// The native binding reads from the start of `data.buffer` and ignores
// `data.byteOffset`.
const createTensor = ({type, data, dims}) =>
  new Tensor(type, data.byteOffset === 0 ? data : data.slice(), dims);

export const loadModel = async (modelName, sessionOptions) => {
  const modelPath = await NativeEngine.locateModel(`${modelName}.onnx`);
  const session = await InferenceSession.create(modelPath, sessionOptions);
  return {
    run: async feeds => {
      const tensors = {};
      for (const [name, feed] of Object.entries(feeds)) {
        tensors[name] = createTensor(feed);
      }
      return session.run(tensors);
    },
    release: () => session.release(),
  };
};
