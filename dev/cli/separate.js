import fs from 'node:fs/promises';
import path from 'node:path';
import {getStemName} from '../../engine/library/projectLayout.js';
import {
  MODEL_NAMES,
  separateFile,
} from '../../engine/separation/separateFile.js';
import {STEMS} from '../../engine/separation/stemWriter.js';
import {assertInRange, assertOneOf} from '../../engine/validation.js';
import {ensureGraphs} from '../../models/graphCache.js';
import {
  assertNotOverwritten,
  resolvePathArgument,
  withWorkDirectory,
} from './arguments.js';

const MAX_THREAD_COUNT = 64;

const reportProgress = processedMs =>
  process.stderr.write(`separated ${(processedMs / 1000).toFixed(1)} s\n`);

export const separateCommand = {
  options: {
    method: {type: 'string'},
    out: {type: 'string'},
    threads: {type: 'string'},
  },

  run: async ({runtime, file, values, signal}) => {
    const {method} = values;
    const threadCount = Math.floor(
      Number(values.threads ?? runtime.threadCount),
    );
    const sourcePath = resolvePathArgument('FILE', file);
    const outputDirectory = resolvePathArgument('--out', values.out);
    const getOutputPath = name => path.join(outputDirectory, name);
    const stemNames = STEMS.map(getStemName);
    assertOneOf('--method', method, Object.keys(MODEL_NAMES));
    assertInRange('--threads', threadCount, 1, MAX_THREAD_COUNT);
    await assertNotOverwritten([sourcePath], stemNames.map(getOutputPath));
    await ensureGraphs();

    return withWorkDirectory(outputDirectory, async workDirectory => {
      const startTime = performance.now();
      const durationMs = await separateFile(
        {...runtime, threadCount},
        {sourcePath, outputDirectory: workDirectory, method},
        {signal, onProgress: reportProgress},
      );
      for (const name of stemNames) {
        await fs.rename(path.join(workDirectory, name), getOutputPath(name));
      }
      return {
        method,
        model: MODEL_NAMES[method],
        durationMs: Math.round(durationMs),
        elapsedMs: Math.round(performance.now() - startTime),
      };
    });
  },
};
