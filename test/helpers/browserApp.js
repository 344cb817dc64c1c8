import fs from 'node:fs';
import path from 'node:path';
import {createAppDriver} from '../../dev/automation/appDriver.js';
import {runFfmpegSync, writeAudio} from '../../dev/automation/audioFiles.js';
import {launchChromium} from '../../dev/automation/chromium.js';
import {startHost} from '../../dev/automation/hostProcess.js';
import {createSong, createTone} from '../../dev/automation/signals.js';
import {
  listFileUris,
  readLyrics,
  readRecords,
} from '../../dev/automation/storedRecords.js';
import {getTagArgs} from './mediaInfo.js';
import {writeStem} from './mixWorkspace.js';
import {waitUntil} from './waitUntil.js';
import {createDirectory, createPath, createWorkspace} from './workspace.js';

export const MICROPHONE_HZ = 1000;
export const MUSIC_HZ = 220;
export const GUIDE_HZ = 3000;

const FADER_INSET = 14;
const INSTRUMENTAL_NAME = 'stems-1-fast/instrumental.wav';
const libraryTemplates = {};
const cleanUpTasks = [];
let browser;
let consoleErrors = [];

beforeAll(async () => {
  const microphonePath = writeAudio(createPath('microphone.wav'), [
    createTone(30, MICROPHONE_HZ, 0.2),
  ]);
  browser = await launchChromium({microphonePath});
});

afterEach(async () => {
  const errors = [...consoleErrors];
  for (const cleanUp of cleanUpTasks.splice(0).reverse()) {
    await cleanUp();
  }
  consoleErrors = [];
  expect(errors).toEqual([]);
});

afterAll(() => browser.close());

export const createSongFile = (seconds, tags) => {
  const clip = writeAudio(
    createPath('clip.wav'),
    createSong(Math.min(seconds, 8)),
  );
  const songPath = createPath('song.mp3');
  const loopArgs = ['-stream_loop', -1, '-i', clip, '-t', seconds];
  const tagArgs = getTagArgs({title: 'Harbour', artist: 'Band', ...tags});
  runFfmpegSync([...loopArgs, ...tagArgs, '-compression_level', 9, songPath]);
  return songPath;
};

const writeProjectAudio = (dataDirectory, name, samples) => {
  const filePath = path.join(dataDirectory, 'projects', 'song', name);
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  writeStem(filePath, samples);
};

const createLibraryTemplate = async (seconds, lyrics) => {
  const {dataDirectory, importFile} = createWorkspace();
  await importFile(createSongFile(seconds, lyrics && {lyrics}));
  writeProjectAudio(
    dataDirectory,
    INSTRUMENTAL_NAME,
    createTone(seconds, MUSIC_HZ, 0.3),
  );
  writeProjectAudio(
    dataDirectory,
    'stems-1-fast/vocals.wav',
    createTone(seconds, GUIDE_HZ, 0.2),
  );
  return dataDirectory;
};

/** A library with one separated song whose stems and take are known signals. */
export const seedLibrary = async ({
  seconds = 20,
  lyrics,
  music,
  voice,
} = {}) => {
  const templateKey = `${seconds} ${lyrics}`;
  libraryTemplates[templateKey] ??= await createLibraryTemplate(
    seconds,
    lyrics,
  );
  const dataDirectory = createDirectory();
  fs.cpSync(libraryTemplates[templateKey], dataDirectory, {recursive: true});
  if (music) {
    writeProjectAudio(dataDirectory, INSTRUMENTAL_NAME, music);
  }
  if (voice) {
    writeProjectAudio(dataDirectory, 'takes/take.wav', voice);
  }
  return dataDirectory;
};

/** The real screens on the real engine. A console error fails the test. */
export const openApp = async ({
  dataDirectory = createDirectory(),
  switches,
  initScript,
  usesVite,
} = {}) => {
  const host = await startHost({
    dataDirectory,
    pageDirectory: !usesVite && process.env.TEST_PAGE_DIRECTORY,
  });
  cleanUpTasks.push(host.kill);
  const driver = await createAppDriver(browser, {switches});
  cleanUpTasks.push(driver.close);
  const {page} = driver;

  const externalRequests = [];
  page.on(
    'request',
    request =>
      !request.url().includes(host.url) && externalRequests.push(request),
  );
  page.on(
    'console',
    message => message.type() === 'error' && consoleErrors.push(message.text()),
  );
  page.on('pageerror', error => consoleErrors.push(error.stack));
  if (initScript) {
    await page.addInitScript(initScript);
  }
  await page.goto(host.url, {timeout: 0});

  const getRecords = sliceName => readRecords(dataDirectory, sliceName);
  return {
    ...driver,
    host,
    externalRequests,
    getRecords,
    resolve: uri => path.join(dataDirectory, uri),
    listFiles: uri => listFileUris(dataDirectory, uri),
    waitForText: text => driver.getText(text).waitFor(),
    waitForRecord: (sliceName, isMatch = Boolean) =>
      waitUntil(() => getRecords(sliceName).find(isMatch)),
    waitForLyrics: (isMatch = Boolean) =>
      waitUntil(() =>
        getRecords('projects')
          .map(({id}) => readLyrics(dataDirectory, id))
          .filter(Boolean)
          .find(isMatch),
      ),
    getPlayerMs: () =>
      page.evaluate(() => document.querySelector('audio').currentTime * 1000),
    getActiveLines: () =>
      page.locator('[aria-selected=true]:visible').allTextContents(),
    isScreenKeptAwake: () =>
      page.evaluate(
        () => document.documentElement.dataset.keepAwake === 'true',
      ),
    setFader: (name, gain, maxGain = 1.5) =>
      driver.tapSlider(name, gain / maxGain, FADER_INSET),
    typeLyrics: async text => {
      await driver.tap('Type lyrics');
      await page.getByRole('textbox').fill(text);
      await driver.tap('Save');
    },
  };
};

/** Opens a seeded song and taps each of `buttonNames`. */
export const openSeededSong = async (buttonNames, options = {}) => {
  const app = await openApp({
    ...options,
    dataDirectory: await seedLibrary(options),
  });
  for (const name of [/^Harbour/, ...buttonNames]) {
    await app.tap(name);
  }
  return app;
};

export const enableLookup = async app => {
  await app.tap('Settings');
  await app.tap(/^Online lyrics lookup/, 'switch');
  await app.tap('Back');
};
