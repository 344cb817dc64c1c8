import {readAudio} from '../../dev/automation/audioFiles.js';
import {measureRmsDb} from '../../dev/automation/signals.js';
import {createSongFile, openApp} from '../helpers/browserApp.js';
import {waitUntil} from '../helpers/waitUntil.js';

test('1. First launch', async () => {
  const app = await openApp();
  await app.waitForText('No songs yet');
  expect(app.externalRequests).toEqual([]);
});

test('2. Import', async () => {
  const app = await openApp();
  await app.importSong(createSongFile(3));
  await app.tap('Back');
  await app.getControl('Harbour, Band, 0:03, Imported').waitFor();
  expect(app.getRecords('projects')).toMatchObject([
    {title: 'Harbour', sourceFormat: 'mp3', status: 'imported'},
  ]);
});

test('3. Offline separation', async () => {
  const app = await openApp({switches: {network: 'offline'}});
  await app.importSong(createSongFile(12));
  await app.separate();
  const project = await app.waitForRecord(
    'projects',
    record => record.status === 'separated',
  );
  expect(project.progress).toBe(1);

  for (const [name, uri] of [
    ['Instrumental', project.instrumentalUri],
    ['Vocals', project.vocalsUri],
  ]) {
    await app.tap(`Play ${name}`);
    await app.page.locator(`audio[src$="${uri}"]`).waitFor({state: 'attached'});
    await waitUntil(async () => (await app.getPlayerMs()) > 300);
    expect(measureRmsDb(readAudio(app.resolve(uri))[0])).toBeGreaterThan(-50);
  }
  expect(app.externalRequests).toEqual([]);
});

test('4. Cancel', async () => {
  const app = await openApp();
  await app.importSong(createSongFile(240));
  await app.tap('Separate');
  await app.getControl('Play Instrumental so far').waitFor();
  await app.tap('Cancel');
  await app.waitForText('Cancelled');
  const {id, sourceUri} = await app.waitForRecord(
    'projects',
    record => record.status === 'cancelled',
  );
  expect(app.listFiles('projects')).toEqual([
    `projects/${id}/song.json`,
    sourceUri,
  ]);
});

test('5. Low-memory device', async () => {
  const app = await openApp({switches: {memory: '3072'}});
  await app.importSong(createSongFile(3));
  await app.separate();
  expect(
    await app.waitForRecord(
      'projects',
      record => record.status === 'separated',
    ),
  ).toMatchObject({method: 'fast'});
});
