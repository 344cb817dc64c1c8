import {decode, encode} from '@msgpack/msgpack';
import {WebSocketServer} from 'ws';
import {createEngine} from '../../engine/index.js';
import {resolveUri} from '../../engine/library/dataFiles.js';
import {createFileStorage} from './fileStorage.js';
import {isTrustedRequest} from './requestGuard.js';

const TAKE_URI_PATTERN = /^projects\/[\w-]+\/takes\/[\w-]+\.wav$/;

const createOperations = (runtime, engine) =>
  new Map(
    Object.entries({
      ...engine,
      ...createFileStorage(runtime),
      writeRecording: (uri, position, bytes) => {
        if (!TAKE_URI_PATTERN.test(uri)) {
          throw new Error(`${uri} is not the URI of a take`);
        }
        return runtime.files.writeBytes(
          resolveUri(runtime, uri),
          position,
          bytes,
        );
      },
    }),
  );

/** Serves one page's calls, after `previousEnd`; returns `endSession()`. */
const startSession = (socket, runtime, previousEnd) => {
  const {subscribeToProgress, release, ...engine} = createEngine(runtime);
  const operations = createOperations(runtime, engine);
  const calls = new Map();
  let isEnded = false;
  const send = message => socket.send(encode(message, {ignoreUndefined: true}));

  const runCall = async ({id, name, args, hasOptions}, signal) => {
    try {
      await previousEnd;
      if (isEnded || !operations.has(name)) {
        throw new Error(`Operation ${name} is not available`);
      }
      const options = {signal, onProgress: progress => send({id, progress})};
      send({
        id,
        result: await operations.get(name)(
          ...args,
          ...(hasOptions ? [options] : []),
        ),
      });
    } catch ({code, message}) {
      send({id, error: {code, message}});
    } finally {
      calls.delete(id);
    }
  };

  const endSession = async () => {
    isEnded = true;
    socket.close();
    calls.forEach(call => call.abortController.abort());
    await Promise.all([
      previousEnd,
      release(),
      ...Array.from(calls.values(), call => call.completion),
    ]);
  };

  socket.on('message', data => {
    const message = decode(data);
    if (message.isAbort) {
      calls.get(message.id)?.abortController.abort();
    } else {
      const abortController = new AbortController();
      calls.set(message.id, {
        abortController,
        completion: runCall(message, abortController.signal),
      });
    }
  });
  socket.on('error', endSession).on('close', endSession);
  subscribeToProgress(separationProgress => send({separationProgress}));
  send({engineOperations: Object.keys(engine)});
  return endSession;
};

/**
 * A page stands for the app's process: there is one at a time, and closing or
 * reloading it interrupts its job as killing the app would.
 */
export const acceptSessions = (server, runtime) => {
  const webSocketServer = new WebSocketServer({noServer: true});
  let endCurrentSession = null;

  server.on('upgrade', (request, connection, head) => {
    if (!isTrustedRequest(request)) {
      connection.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    } else if (request.url === '/session') {
      webSocketServer.handleUpgrade(request, connection, head, socket => {
        endCurrentSession = startSession(
          socket,
          runtime,
          endCurrentSession?.(),
        );
      });
    }
  });
};
