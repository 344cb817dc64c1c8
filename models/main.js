import fs from 'node:fs/promises';
import {BUILD_DIRECTORY, ensureGraphs} from './graphCache.js';

await fs.rm(BUILD_DIRECTORY, {recursive: true, force: true});
await ensureGraphs();
process.stdout.write(`Built the ONNX graphs in ${BUILD_DIRECTORY}\n`);
