import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const MODELS_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const WEIGHTS_PATH = path.join(MODELS_DIRECTORY, 'lark', 'lark.safetensors');
export const BUILD_DIRECTORY = path.join(MODELS_DIRECTORY, 'build');
const HASH_PATH = path.join(BUILD_DIRECTORY, 'sources.sha256');

const hashSources = async weightBytes => {
  const hash = createHash('sha256').update(weightBytes);
  const names = await fs.readdir(MODELS_DIRECTORY, {recursive: true});
  for (const name of names.filter(item => item.endsWith('.js')).sort()) {
    hash.update(await fs.readFile(path.join(MODELS_DIRECTORY, name)));
  }
  return hash.digest('hex');
};

// Several processes may build at once; none may load a half-written graph.
const writeAtomically = async (filePath, contents) => {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await fs.writeFile(temporaryPath, contents);
  await fs.rename(temporaryPath, filePath);
};

export const getGraphPath = name => path.join(BUILD_DIRECTORY, `${name}.onnx`);

const buildStaleGraphs = async () => {
  const weightBytes = await fs.readFile(WEIGHTS_PATH);
  const sourceHash = await hashSources(weightBytes);
  const builtHash = await fs.readFile(HASH_PATH, 'utf8').catch(() => null);
  if (builtHash === sourceHash) {
    return;
  }
  const {GRAPH_BUILDERS} = await import('./graphs.js');
  await fs.mkdir(BUILD_DIRECTORY, {recursive: true});
  for (const [name, buildGraph] of Object.entries(GRAPH_BUILDERS)) {
    await writeAtomically(getGraphPath(name), buildGraph(weightBytes));
  }
  await writeAtomically(HASH_PATH, sourceHash);
};

let pendingBuild;

/** Builds the graphs unless they match the current weights and code. */
export const ensureGraphs = () => {
  pendingBuild ??= buildStaleGraphs();
  return pendingBuild;
};
