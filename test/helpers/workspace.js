import {createHash} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {importFile, listFileUris} from '../../dev/automation/storedRecords.js';
import {createDesktopRuntime} from '../../dev/runtime/index.js';
import {createEngine} from '../../engine/index.js';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'unsung-test-'));
const engines = [];

afterEach(() => Promise.all(engines.splice(0).map(engine => engine.release())));
afterAll(() => fs.rmSync(rootDirectory, {recursive: true, force: true}));

export const createDirectory = () =>
  fs.mkdtempSync(path.join(rootDirectory, 'case-'));

export const createPath = fileName => path.join(createDirectory(), fileName);

export const writeFile = (fileName, contents) => {
  const filePath = createPath(fileName);
  fs.writeFileSync(filePath, contents);
  return filePath;
};

export const hashFile = filePath =>
  createHash('sha256').update(fs.readFileSync(filePath)).digest('hex');

/** The real engine on its own data directory; tests may replace `runtime`'s members. */
export const createWorkspace = (dataDirectory = createDirectory()) => {
  const runtime = createDesktopRuntime({dataDirectory, threadCount: 2});
  const engine = createEngine(runtime);
  engines.push(engine);
  return {
    dataDirectory,
    runtime,
    engine,
    resolve: uri => path.join(dataDirectory, uri),
    listFiles: uri => listFileUris(dataDirectory, uri),
    importFile: (filePath, projectId = 'song') =>
      importFile(engine, dataDirectory, {filePath, projectId}),
  };
};
