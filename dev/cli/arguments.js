import fs from 'node:fs/promises';
import path from 'node:path';
import {EngineError, ErrorCode} from '../../engine/errors.js';

export const resolvePathArgument = (name, value) => {
  if (!value) {
    throw new EngineError(ErrorCode.INVALID_ARGUMENT, `${name} is required`);
  }
  return path.resolve(value);
};

export const assertNotOverwritten = async (inputPaths, outputPaths) => {
  const resolveLinks = paths =>
    Promise.all(paths.map(item => fs.realpath(item).catch(() => item)));
  const inputs = await resolveLinks(inputPaths);
  const conflict = (await resolveLinks(outputPaths)).find(output =>
    inputs.includes(output),
  );
  if (conflict) {
    const message = `--out would overwrite the input ${conflict}`;
    throw new EngineError(ErrorCode.INVALID_ARGUMENT, message);
  }
};

/** A directory on the output's volume, so finished files can be renamed out. */
export const withWorkDirectory = async (outputDirectory, callback) => {
  const workDirectory = await fs
    .mkdir(outputDirectory, {recursive: true})
    .then(() => fs.mkdtemp(path.join(outputDirectory, '.unsung-')))
    .catch(error => {
      throw new EngineError(ErrorCode.STORAGE, error.message);
    });
  try {
    return await callback(workDirectory);
  } finally {
    await fs.rm(workDirectory, {recursive: true, force: true});
  }
};
