import {decode, encode} from '@msgpack/msgpack';
import {EngineError} from '../../engine/errors.js';

const isOptions = value =>
  value instanceof Object && ('signal' in value || 'onProgress' in value);

// Decoded bytes are views of the whole message, but the engine's own their buffer.
const copyByteFields = result =>
  result?.wavBytes ? {...result, wavBytes: result.wavBytes.slice()} : result;

/** Resolves proxies for the engine and the storage that run in the dev host. */
export const connectToHost = onClose =>
  new Promise(resolveConnection => {
    const socket = new WebSocket(`ws://${location.host}/session`);
    const pendingCalls = new Map();
    const progressListeners = new Set();
    let callCount = 0;
    const send = message =>
      socket.send(encode(message, {ignoreUndefined: true}));

    const callHost = (name, args) =>
      new Promise((resolve, reject) => {
        callCount += 1;
        const id = callCount;
        const options = isOptions(args.at(-1)) ? args.pop() : null;
        options?.signal?.addEventListener('abort', () =>
          send({id, isAbort: true}),
        );
        pendingCalls.set(id, {
          resolve,
          reject,
          onProgress: options?.onProgress,
        });
        send({id, name, args, hasOptions: options !== null});
      });

    const createProxy = names =>
      Object.fromEntries(
        names.map(name => [name, (...args) => callHost(name, args)]),
      );

    const handleReply = ({id, progress, error, result}) => {
      const call = pendingCalls.get(id);
      if (progress !== undefined) {
        call?.onProgress?.(progress);
        return;
      }
      pendingCalls.delete(id);
      if (error) {
        call.reject(new EngineError(error.code, error.message));
      } else {
        call.resolve(copyByteFields(result));
      }
    };

    const subscribeToProgress = listener => {
      progressListeners.add(listener);
      return () => progressListeners.delete(listener);
    };

    socket.binaryType = 'arraybuffer';
    socket.onclose = onClose;
    socket.onmessage = ({data}) => {
      const message = decode(data);
      if (message.engineOperations) {
        resolveConnection({
          engine: {
            ...createProxy(message.engineOperations),
            subscribeToProgress,
          },
          storage: createProxy(['getItem', 'setItem', 'removeItem']),
          ...createProxy(['writeRecording']),
        });
      } else if (message.separationProgress) {
        progressListeners.forEach(listener =>
          listener(message.separationProgress),
        );
      } else {
        handleReply(message);
      }
    };
  });
