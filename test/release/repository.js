import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const readSource = relativePath =>
  fs.readFileSync(path.resolve(ROOT_DIRECTORY, relativePath), 'utf8');

/** The first capture group of each match of `pattern`. */
export const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Runs a program in the repository and resolves its standard output. */
export const runProgram = async (program, args) => {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd: ROOT_DIRECTORY,
    // Babel plugins and Metro change their output when they detect Jest.
    env: {...process.env, JEST_WORKER_ID: undefined, NODE_ENV: 'production'},
  });
  return stdout;
};

export const runReactNativeScript = (scriptPath, args) =>
  runProgram(process.execPath, [
    `node_modules/react-native/${scriptPath}`,
    ...args,
  ]);
