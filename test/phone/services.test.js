import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {WAV_HEADER_BYTES} from '../../engine/media/wavHeader.js';
import {createServices, setUpPhone} from './setUpPhone.js';

const PROJECT_ID = '11111111-1111-4111-8111-111111111111';
// Long enough for more than one chunk.
const SONG_SECONDS = 14;
const WAV_BYTES = WAV_HEADER_BYTES + SONG_SECONDS * 44100 * 4;

const phone = setUpPhone('android');

test('a release has no billing or ad provider', () => {
  expect(phone.services).not.toHaveProperty('billing');
  expect(phone.services).not.toHaveProperty('ads');
});

test('there is no lyrics provider without LYRICS_ENDPOINT', () => {
  expect(phone.services.lyricsProvider).toBeUndefined();
});

test('LYRICS_ENDPOINT enables the lyrics provider', () => {
  phone.buildConfig.LYRICS_ENDPOINT = 'https://lyrics.invalid';
  expect(createServices().lyricsProvider).toHaveProperty('search');
});

describe('the engine on the phone runtime', () => {
  beforeEach(async () => {
    execFileSync('ffmpeg', [
      ...['-v', 'error', '-f', 'lavfi', '-i', `sine=duration=${SONG_SECONDS}`],
      `${phone.dataDirectory}/staged.flac`,
    ]);
    await phone.services.engine.importSong({
      projectId: PROJECT_ID,
      stagedUri: 'staged.flac',
      fileName: 'Song.flac',
    });
  });
  afterEach(() => phone.services.engine.release());

  test('separates a song into stems of its full length', async () => {
    const {instrumentalUri, vocalsUri} = await phone.services.engine.separate(
      PROJECT_ID,
      'fast',
    );
    const sizes = [instrumentalUri, vocalsUri].map(
      uri => fs.statSync(`${phone.dataDirectory}/${uri}`).size,
    );
    expect(sizes).toEqual([WAV_BYTES, WAV_BYTES]);
  });

  test.each([
    ['write failed: ENOSPC (No space left on device)', 'storage'],
    ['Failed to allocate a 2352016 byte allocation', 'memory'],
    ['Input/output error', 'interrupted'],
  ])('reports the native failure "%s" as %s', async (message, code) => {
    const {writeBytes} = phone.nativeModules.UnsungEngine;
    writeBytes.mockRejectedValue(new Error(message));
    const job = phone.services.engine.separate(PROJECT_ID, 'fast');
    await expect(job).rejects.toMatchObject({code});
  });
});
