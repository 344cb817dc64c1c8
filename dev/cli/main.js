import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {ErrorCode, toEngineError} from '../../engine/errors.js';
import {assertOneOf} from '../../engine/validation.js';
import {CodedError} from '../../src/utils/codedError.js';
import {createDesktopRuntime} from '../runtime/index.js';
import {lyricsCommand, probeCommand} from './inspect.js';
import {renderCommand} from './render.js';
import {separateCommand} from './separate.js';

const COMMANDS = {
  probe: probeCommand,
  separate: separateCommand,
  render: renderCommand,
  lyrics: lyricsCommand,
};

const runCommand = async ([name, ...args]) => {
  assertOneOf('command', name, Object.keys(COMMANDS));
  const {options, run} = COMMANDS[name];
  const {values, positionals} = parseArgs({
    args,
    options,
    allowPositionals: true,
  });

  const abortController = new AbortController();
  process.once('SIGINT', () => abortController.abort());
  process.once('SIGTERM', () => abortController.abort());

  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'unsung-'));
  try {
    return await run({
      runtime: createDesktopRuntime({dataDirectory}),
      file: positionals[0],
      values,
      signal: abortController.signal,
    });
  } finally {
    await fs.rm(dataDirectory, {recursive: true, force: true});
  }
};

const getErrorCode = error => {
  if (error instanceof CodedError) {
    return error.code;
  }
  return error.code?.startsWith('ERR_PARSE_ARGS')
    ? ErrorCode.INVALID_ARGUMENT
    : toEngineError(error).code;
};

const printJson = value => process.stdout.write(`${JSON.stringify(value)}\n`);

try {
  printJson(await runCommand(process.argv.slice(2)));
} catch (error) {
  printJson({error: getErrorCode(error), message: error.message});
  process.exitCode = 1;
}
