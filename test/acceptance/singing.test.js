import {readAudio} from '../../dev/automation/audioFiles.js';
import {
  measureRmsDb,
  measureTone,
  sliceSeconds,
} from '../../dev/automation/signals.js';
import {
  createSongFile,
  MICROPHONE_HZ,
  MUSIC_HZ,
  openApp,
  openSeededSong,
  seedLibrary,
} from '../helpers/browserApp.js';
import {readMediaInfo} from '../helpers/mediaInfo.js';
import {hashFile} from '../helpers/workspace.js';

test('9. Microphone denied', async () => {
  const app = await openSeededSong(['Sing'], {
    lyrics: '[00:01.00]still readable',
    switches: {microphone: 'denied'},
  });
  await app.waitForText(/^Unsung needs the microphone/);
  await app.waitForText('still readable');
  expect(await app.getControl('Start recording').count()).toBe(0);
  await app.tap('Open settings');
  await app.getControl('Start recording').waitFor();
});

test('10. Mix and export', async () => {
  const app = await openSeededSong(['Sing']);
  await app.record(3);
  await app.tap('Stop recording');
  await app.setFader('Voice', 1.2);
  await app.tap('Warm', 'radio');
  await app.tap('Export');
  const {fileName, filePath} = await app.download('Export MP3');

  expect(app.getRecords('takes')).toMatchObject([
    {voiceGain: 1.2, preset: 'warm'},
  ]);
  expect(fileName).toBe('Harbour (Cover).mp3');
  expect(readMediaInfo(filePath)).toMatchObject({
    codec_name: 'mp3',
    bit_rate: '128000',
  });
  const mix = sliceSeconds(readAudio(filePath)[0], 1, 2.5);
  expect(measureTone(mix, MUSIC_HZ)).toBeCloseTo(0.3, 1);
  expect(measureTone(mix, MICROPHONE_HZ)).toBeGreaterThan(0.1);
});

test('11. Pro gate', async () => {
  const app = await openApp({dataDirectory: await seedLibrary()});
  await app.waitForText('Test ad');
  await app.tap(/^Harbour/);
  await app.tap('Export');
  await app.tap('WAV', 'radio');
  await app.tap(/^Lossless/, 'radio');
  await app.waitForText('Go Pro');
  await app.tap(/^Lifetime/, 'radio');
  await app.tap('Buy for $19.99');

  const {filePath} = await app.download('Export WAV');
  expect(app.getRecords('exports')).toMatchObject([{quality: 'lossless'}]);
  expect(readMediaInfo(filePath).codec_name).toBe('pcm_s24le');
  await app.tap('Back');
  await app.tap('Back');
  await app.waitForText('Your songs');
  expect(await app.getText('Test ad').count()).toBe(0);
  expect(await app.page.locator('#panel').textContent()).toContain(
    'Interstitials shown: 0',
  );
});

test('12. Original untouched', async () => {
  const songPath = createSongFile(3);
  const expectedHash = hashFile(songPath);
  const app = await openApp();
  await app.importSong(songPath);
  await app.separate();
  await app.tap('Export');
  const {filePath} = await app.download('Export MP3');

  expect(measureRmsDb(readAudio(filePath)[0])).toBeGreaterThan(-40);
  expect(hashFile(app.resolve(app.getRecords('projects')[0].sourceUri))).toBe(
    expectedHash,
  );
  expect(hashFile(songPath)).toBe(expectedHash);
});
