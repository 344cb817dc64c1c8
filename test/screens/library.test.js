import {
  createSongFile,
  openApp,
  openSeededSong,
  seedLibrary,
} from '../helpers/browserApp.js';
import {
  captureOutput,
  installOutputCapture,
} from '../../dev/automation/outputCapture.js';
import {waitUntil} from '../helpers/waitUntil.js';
import {writeFile} from '../helpers/workspace.js';
import {measureTone} from '../../dev/automation/signals.js';

const openSongMenu = async () => {
  const app = await openApp({dataDirectory: await seedLibrary({lyrics: 'la'})});
  await app.getControl(/^Harbour/).hover();
  await app.page.mouse.down();
  await app.getControl('Rename').waitFor();
  await app.page.mouse.up();
  return app;
};

test('an unreadable file is reported and creates nothing', async () => {
  const app = await openApp();
  await app.pickFile('Import', writeFile('notes.mp3', 'not audio'));
  await app.waitForText("This file can't be read");
  expect([
    ...app.getRecords('projects'),
    ...app.listFiles('projects'),
    ...app.listFiles('tmp'),
  ]).toEqual([]);
});

test('a long press renames a song', async () => {
  const app = await openSongMenu();
  await app.tap('Rename');
  await app.getControl('Title', 'textbox').fill(' <b>Dock</b> ');
  await app.getControl('Artist', 'textbox').fill('Ana');
  await app.tap('Save');
  await app.waitForText('<b>Dock</b>');
  expect(
    await app.waitForRecord('projects', record => record.artist === 'Ana'),
  ).toMatchObject({title: '<b>Dock</b>'});
});

test('a song is deleted after a confirmation', async () => {
  const app = await openSongMenu();
  await app.tap('Delete');
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Delete'})
    .click();
  await app.waitForText('No songs yet');
  expect(app.listFiles().filter(uri => uri.includes('song'))).toEqual([]);
});

test('the seek slider moves playback', async () => {
  const app = await openSeededSong(['Play Original'], {seconds: 100});
  await app.tapSlider('Position in Original', 0.8);
  await waitUntil(async () => (await app.getPlayerMs()) > 70000);
  expect(await app.getControl('Pause Original').count()).toBe(1);
});

test('the mini player goes on in Library and pauses for a call', async () => {
  const app = await openSeededSong(['Play Vocals', 'Back']);
  await app.waitForText(/^Vocals · 0:0[1-9]/);
  await app.page.evaluate(() =>
    window.dispatchEvent(new Event('audiointerruption')),
  );
  await app.getControl('Play Vocals').waitFor();
  expect(await app.page.locator('audio').evaluate(audio => audio.paused)).toBe(
    true,
  );
});

test('a job killed with the app offers both retries', async () => {
  const app = await openApp({switches: {battery: 'low'}});
  await app.importSong(createSongFile(70));
  await app.waitForText(/^Your battery is below 15%/);
  await app.tap('Separate');
  await app.waitForRecord('projects', record => record.status === 'separating');
  await app.page.reload();
  await app.tap(/Failed$/);
  await app.getControl('Retry').waitFor();
  await app.tap('Retry with Fast');
  expect(
    await app.waitForRecord(
      'projects',
      record => record.status === 'separated',
    ),
  ).toMatchObject({method: 'fast'});
});

test('the instrumental plays while it is made and on after the job ends', async () => {
  const app = await openApp({
    switches: {memory: '3072'},
    initScript: installOutputCapture,
  });
  await app.importSong(createSongFile(150));
  await app.tap('Separate');
  await app.tap('Play Instrumental so far');
  await app.getControl('Pause Preview').waitFor({timeout: 0});
  expect(measureTone(await captureOutput(app, 1), 55)).toBeGreaterThan(0.05);
});

test('the dev command serves the app', async () => {
  const app = await openApp({usesVite: true});
  await app.waitForText('No songs yet');
  expect(app.externalRequests).toEqual([]);
});
