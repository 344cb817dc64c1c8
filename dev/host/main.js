import {once} from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import express from 'express';
import {ensureGraphs} from '../../models/graphCache.js';
import {createDesktopRuntime} from '../runtime/index.js';
import {createFileRoutes} from './fileRoutes.js';
import {isTrustedRequest} from './requestGuard.js';
import {acceptSessions} from './sessions.js';

const LOOPBACK = '127.0.0.1';
const DEFAULT_DATA_DIRECTORY = fileURLToPath(
  new URL('../../.data', import.meta.url),
);

const {values} = parseArgs({
  options: {
    port: {type: 'string', default: process.env.PORT ?? '5173'},
    threads: {type: 'string'},
    // A page made by buildPage.js, served in place of Vite's.
    page: {type: 'string'},
  },
});

const createPageMiddleware = async server => {
  if (values.page) {
    return express.static(values.page);
  }
  const {createServer, mergeConfig} = await import('vite');
  const {createViteConfig} = await import('./viteConfig.js');
  const vite = await createServer(
    mergeConfig(createViteConfig(), {
      server: {middlewareMode: true, ws: {server}},
    }),
  );
  await vite.warmupRequest('/index.js');
  await vite.waitForRequestsIdle();
  // On the first start, the libraries are still being bundled.
  const {depsOptimizer} = vite.environments.client;
  await depsOptimizer.scanProcessing;
  await Promise.all(
    depsOptimizer.metadata.depInfoList.map(dependency => dependency.processing),
  );
  return vite.middlewares;
};

const listen = (server, port) =>
  once(server.listen(port, LOOPBACK), 'listening').catch(error =>
    error.code === 'EADDRINUSE' ? listen(server, 0) : Promise.reject(error),
  );

const dataDirectory = path.resolve(
  process.env.UNSUNG_DATA_DIR || DEFAULT_DATA_DIRECTORY,
);
await fs.mkdir(dataDirectory, {recursive: true});
const runtime = createDesktopRuntime({
  dataDirectory,
  threadCount: values.threads && Number(values.threads),
});

try {
  await Promise.all(
    ['ffmpeg', 'ffprobe'].map(tool => runtime.runTool(tool, ['-version'])),
  );
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
await ensureGraphs();

const app = express();
const server = http.createServer(app);
app.use((request, response, next) =>
  isTrustedRequest(request) ? next() : response.sendStatus(403),
);
app.use(createFileRoutes(runtime));
app.use(await createPageMiddleware(server));
acceptSessions(server, runtime);

await listen(server, Number(values.port));
process.stdout.write(
  `Unsung is ready at http://${LOOPBACK}:${server.address().port}\n`,
);
