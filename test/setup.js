import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {buildPage} from '../dev/automation/hostProcess.js';

/** Builds the page once for all browser tests. */
export default async () => {
  const pageDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'unsung-page-'));
  process.on('exit', () => fs.rmSync(pageDirectory, {recursive: true}));
  process.env.TEST_PAGE_DIRECTORY = pageDirectory;
  // Never contacted: the tests answer requests to it inside the browser.
  process.env.TEST_LYRICS_ENDPOINT = 'https://lyrics.invalid';
  await buildPage(pageDirectory, {
    nodeEnv: 'development',
    lyricsEndpoint: process.env.TEST_LYRICS_ENDPOINT,
  });
};
