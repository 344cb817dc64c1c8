import fs from 'node:fs';
import {formatBytes} from '../../src/utils/byteText.js';
import {openApp, seedLibrary} from '../helpers/browserApp.js';

test('storage shows the real size of a song, which can be deleted there', async () => {
  const app = await openApp({dataDirectory: await seedLibrary()});
  const sizeBytes = app
    .listFiles('projects')
    .reduce((sum, uri) => sum + fs.statSync(app.resolve(uri)).size, 0);
  await app.tap('Settings');
  await app.waitForText(formatBytes(sizeBytes));
  await app.tap('Delete Harbour');
  await app.tap('Delete');
  await app.waitForText('0 KB');
  expect(app.listFiles('projects')).toEqual([]);
});

test('High quality warns on a phone with little memory', async () => {
  const app = await openApp({switches: {memory: '3072'}});
  await app.tap('Settings');
  await app.tap(/^High quality/, 'radio');
  expect(await app.page.getByRole('alert').first().textContent()).toContain(
    'less than 4 GB',
  );
});

test.each([
  ['succeeds', ['Buy for $19.99'], 'Pro active'],
  ['succeeds', ['Restore'], 'Nothing to restore'],
  ['cancels', ['Buy for $19.99'], 'Purchase cancelled'],
  ['fails', [], "Couldn't load prices from the store."],
  ['absent', [], "Purchases aren't available in this version of Unsung."],
])(
  'with billing that %s, %j on Pro shows "%s"',
  async (billing, buttonNames, expectedText) => {
    const app = await openApp({switches: {billing}});
    for (const name of ['Pro', ...buttonNames]) {
      await app.tap(name);
    }
    expect(await app.getText(expectedText).textContent()).toBe(expectedText);
  },
);
