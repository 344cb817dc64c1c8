import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';

const CLI_PATH = fileURLToPath(new URL('../cli/main.js', import.meta.url));

/** Returns the process and `completion`, a promise of `{exitCode, result, log}`. */
export const startEngineCli = (args, nodeArgs = []) => {
  const child = spawn(process.execPath, [
    '--no-warnings',
    ...nodeArgs,
    CLI_PATH,
    ...args.map(String),
  ]);
  const completion = Promise.all([
    once(child, 'exit'),
    text(child.stdout),
    text(child.stderr),
  ]).then(([[exitCode], output, log]) => ({
    exitCode,
    result: JSON.parse(output),
    log,
  }));
  return {child, completion};
};
