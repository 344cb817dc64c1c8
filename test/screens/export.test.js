import fs from 'node:fs';
import {readAudio} from '../../dev/automation/audioFiles.js';
import {measureTone} from '../../dev/automation/signals.js';
import {GUIDE_HZ, openSeededSong} from '../helpers/browserApp.js';

test('Vocals only exports the separated stem', async () => {
  const app = await openSeededSong(['Export'], {seconds: 2});
  await app.tap(/^Vocals only/, 'radio');
  await app.tap('M4A', 'radio');
  const {fileName, filePath} = await app.download('Export M4A');
  expect(fileName).toBe('Harbour (Vocals).m4a');
  expect(measureTone(readAudio(filePath)[0], GUIDE_HZ)).toBeCloseTo(0.2, 1);
});

test('an export can be deleted from its list', async () => {
  const app = await openSeededSong(
    ['Export', 'Export MP3', /^More for/, 'Delete'],
    {seconds: 2},
  );
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Delete'})
    .click();
  await app.getText('Exports').waitFor({state: 'hidden'});
  expect(app.listFiles('projects/song/exports')).toEqual([]);
});

test('an export that fails at once can be retried', async () => {
  const app = await openSeededSong(['Export'], {seconds: 2});
  const stemPath = app.resolve('projects/song/stems-1-fast/instrumental.wav');
  fs.renameSync(stemPath, `${stemPath}.moved`);
  await app.tap('Export MP3');
  await app.waitForText(/^Export failed/);
  fs.renameSync(`${stemPath}.moved`, stemPath);
  expect((await app.download('Retry')).fileName).toBe('Harbour (Karaoke).mp3');
});
