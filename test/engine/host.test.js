import {once} from 'node:events';
import http from 'node:http';
import {decode, encode} from '@msgpack/msgpack';
import {WebSocket} from 'ws';
import {startHost} from '../../dev/automation/hostProcess.js';
import {createDirectory} from '../helpers/workspace.js';

let host;
beforeAll(async () => {
  host = await startHost({
    dataDirectory: createDirectory(),
    pageDirectory: createDirectory(),
  });
});
afterAll(() => host.kill());

const openSocket = options => new WebSocket(`${host.url}/session`, options);

test.each([
  [{}, 200],
  [{Host: 'other.invalid'}, 403],
  [{Origin: 'https://other.invalid'}, 403],
  [{'Sec-Fetch-Site': 'cross-site'}, 403],
])(
  'an upload with headers %j gets status %d',
  async (headers, expectedStatus) => {
    const request = http
      .request(`${host.url}/staged-files`, {method: 'POST', headers})
      .end('bytes');
    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(expectedStatus);
  },
);

test('a session from another origin is refused', async () => {
  await expect(
    once(openSocket({origin: 'https://other.invalid'}), 'open'),
  ).rejects.toThrow('403');
});

test.each([
  ['runTool', ['ffmpeg', ['-version']], 'not available'],
  [
    'writeRecording',
    ['projects/song/source.mp3', 0, new Uint8Array(1)],
    'not the URI of a take',
  ],
])('a session cannot call %s with %j', async (name, args, expectedMessage) => {
  const socket = openSocket();
  await once(socket, 'message');
  socket.send(encode({id: 1, name, args}));
  const [reply] = await once(socket, 'message');
  socket.close();
  expect(decode(reply).error.message).toContain(expectedMessage);
});
