import {readAudio} from '../../dev/automation/audioFiles.js';
import {measureTone, sliceSeconds} from '../../dev/automation/signals.js';
import {GUIDE_HZ, MUSIC_HZ, openSeededSong} from '../helpers/browserApp.js';
import {
  captureOutput,
  installOutputCapture,
} from '../../dev/automation/outputCapture.js';
import {waitUntil} from '../helpers/waitUntil.js';

const hidePage = () => {
  Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
  document.dispatchEvent(new Event('visibilitychange'));
};

test.each([
  [
    'a call',
    app =>
      app.page.evaluate(() =>
        window.dispatchEvent(new Event('audiointerruption')),
      ),
  ],
  ['going to the background', app => app.page.evaluate(hidePage)],
  ['leaving the screen', app => app.tap('Back').then(() => app.tap('Stop'))],
  ['a kill', app => app.page.reload()],
])('%s keeps what was sung', async (_, interrupt) => {
  const app = await openSeededSong(['Sing']);
  await app.record(2);
  await interrupt(app);
  const take = await app.waitForRecord('takes', record => record.durationMs);
  expect(take.durationMs).toBeGreaterThan(1500);
  expect(take.durationMs).toBeLessThan(15000);
});

test('the end of the song saves the take and opens Mix', async () => {
  const app = await openSeededSong(['Sing', 'Start recording'], {seconds: 2});
  await app.getControl('Play mix').waitFor();
  const [take] = app.getRecords('takes');
  expect(take.durationMs).toBeGreaterThan(1700);
  expect(take.leadMs).toBeLessThan(0);
});

test('Restart discards the first attempt', async () => {
  const app = await openSeededSong(['Sing']);
  await app.record(1);
  const [first] = app.getRecords('takes');
  await app.tap('Restart');
  const second = await app.waitForRecord(
    'takes',
    record => record.id !== first.id,
  );
  await app.getControl('Stop recording').waitFor();
  expect(app.listFiles('projects/song/takes')).toEqual([second.audioUri]);
});

test('a take keeps the key it was sung in, without the guide vocal', async () => {
  const ratio = 2 ** (2 / 12);
  const app = await openSeededSong([
    'Sing',
    'Song setup',
    'Raise key',
    'Raise key',
  ]);
  await app.setFader('Guide vocal', 1, 1);
  await app.tap('Done');
  await app.record(2);
  for (const name of [
    'Stop recording',
    'Play mix',
    'Back',
    /^Song setup/,
    'Reset',
    'Done',
    /^Take 1/,
    'Export',
  ]) {
    await app.tap(name);
  }
  const mix = sliceSeconds(
    readAudio((await app.download('Export MP3')).filePath)[0],
    1,
    1.2,
  );
  expect(measureTone(mix, MUSIC_HZ * ratio)).toBeCloseTo(0.3, 1);
  expect(measureTone(mix, GUIDE_HZ * ratio)).toBeLessThan(0.005);
});

test('the guide vocal is heard at its level while practising', async () => {
  const app = await openSeededSong(['Sing', 'Song setup'], {
    initScript: installOutputCapture,
  });
  await app.setFader('Guide vocal', 0.5, 1);
  await app.tap('Done');
  await app.tap('Practice', 'radio');
  await app.tap('Play Backing');
  expect(measureTone(await captureOutput(app, 0.5), GUIDE_HZ)).toBeCloseTo(
    0.1,
    2,
  );
});

test('a loop repeats its lines and records nothing', async () => {
  const app = await openSeededSong(['Sing'], {
    lyrics: '[00:01]one\n[00:05]two\n[00:06]three\n[00:07]four',
  });
  await app.tap('Practice', 'radio');
  for (const name of ['Loop lines', 'two', 'three']) {
    await app.tap(name);
  }
  for (const expected of ['two', 'three', 'two']) {
    await waitUntil(async () => (await app.getActiveLines())[0] === expected);
  }
  expect(app.getRecords('takes')).toEqual([]);
});
