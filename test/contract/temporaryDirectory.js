import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Gives each test an empty directory; returns the getter of its path. */
export const setUpTemporaryDirectory = () => {
  let directory;
  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'unsung-'));
  });
  afterEach(() => fs.rmSync(directory, {recursive: true, force: true}));
  return () => directory;
};
