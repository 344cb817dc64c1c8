import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const getHostScript = name =>
  fileURLToPath(new URL(`../host/${name}`, import.meta.url));

/** `nodeEnv` is development, which has React's warnings, or production. */
export const buildPage = (pageDirectory, {nodeEnv, lyricsEndpoint = ''}) =>
  promisify(execFile)(
    process.execPath,
    [getHostScript('buildPage.js'), pageDirectory],
    {
      env: {...process.env, NODE_ENV: nodeEnv, LYRICS_ENDPOINT: lyricsEndpoint},
    },
  );

/** Starts the dev host on a free port. Without `pageDirectory` it runs Vite. */
export const startHost = async ({
  dataDirectory,
  pageDirectory,
  threadCount = 2,
}) => {
  const args = [
    '--port',
    '0',
    '--threads',
    String(threadCount),
    ...(pageDirectory ? ['--page', pageDirectory] : []),
  ];
  const child = spawn(process.execPath, [getHostScript('main.js'), ...args], {
    env: {
      ...process.env,
      NODE_ENV: 'development',
      UNSUNG_DATA_DIR: dataDirectory,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    // Its own process group, so that a kill takes FFmpeg with it, as on a phone.
    detached: true,
  });
  const exit = once(child, 'exit');
  const [output] = await Promise.race([once(child.stdout, 'data'), exit]);
  const [url] = /http:\S+/.exec(output) ?? [];
  if (!url) {
    throw new Error(`The dev host did not start: ${output}`);
  }

  const kill = async () => {
    if (child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, 'SIGKILL');
    }
    await exit;
  };
  return {url, pid: child.pid, kill};
};
