// Kills the app at seeded random points and checks the next start. Too slow for
// `npm test`; run it with `npm run test:kills -- [COUNT] [SEED]`.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {createAppDriver} from '../automation/appDriver.js';
import {writeAudio} from '../automation/audioFiles.js';
import {launchChromium} from '../automation/chromium.js';
import {buildPage, startHost} from '../automation/hostProcess.js';
import {createRandom, createSong} from '../automation/signals.js';
import {assertLibraryIsIntact} from './invariants.js';
import {createBaseLibrary, SCENARIOS} from './scenarios.js';

const [killCount = 50, seed = 1] = process.argv.slice(2).map(Number);
const workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'unsung-kills-'));
const getPath = name => path.join(workDirectory, name);
const createSongFile = (name, seconds) =>
  writeAudio(getPath(`${name}.mp3`), createSong(seconds));

await buildPage(getPath('page'), {nodeEnv: 'production'});
const browser = await launchChromium();

/** Starts the app, runs `callback(app)`, then kills it with SIGKILL. */
const runUntilKilled = async (dataDirectory, callback) => {
  const host = await startHost({dataDirectory, pageDirectory: getPath('page')});
  const driver = await createAppDriver(browser, {switches: {memory: '3072'}});
  try {
    await driver.page.goto(host.url);
    await driver.getControl('Settings').waitFor();
    await callback({...driver, dataDirectory, createSongFile});
  } finally {
    await host.kill();
    await driver.close();
  }
};

const runScenario = async ({start, assertOutcome}, delayMs) => {
  const dataDirectory = getPath('data');
  fs.rmSync(dataDirectory, {recursive: true, force: true});
  fs.cpSync(getPath('base'), dataDirectory, {recursive: true});
  await runUntilKilled(dataDirectory, app =>
    start(app).then(() => sleep(delayMs)),
  );
  await runUntilKilled(dataDirectory, async app => {
    await assertLibraryIsIntact(app, getPath('base'));
    await assertOutcome?.(app, delayMs);
  });
};

await runUntilKilled(getPath('base'), createBaseLibrary);
const getRandom = createRandom(seed);
let failureCount = 0;
for (let index = 0; index < killCount; index += 1) {
  const scenario = SCENARIOS[index % SCENARIOS.length];
  const delayMs = Math.round(getRandom() * scenario.maxDelayMs);
  const error = await runScenario(scenario, delayMs).catch(cause => cause);
  failureCount += error ? 1 : 0;
  process.stdout.write(
    `${scenario.name}, killed after ${delayMs} ms: ${error?.message ?? 'ok'}\n`,
  );
}

await browser.close();
fs.rmSync(workDirectory, {recursive: true});
process.stdout.write(
  `${killCount - failureCount} passed, ${failureCount} failed\n`,
);
process.exitCode = failureCount > 0 ? 1 : 0;
