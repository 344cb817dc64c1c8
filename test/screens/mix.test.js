import {readAudio} from '../../dev/automation/audioFiles.js';
import {
  convertToDb,
  createNoise,
  createTone,
  measureLargestStep,
  measurePeak,
  measureTone,
  mixSignals,
  scaleSignal,
  sliceSeconds,
} from '../../dev/automation/signals.js';
import {MUSIC_HZ, openSeededSong} from '../helpers/browserApp.js';
import {
  captureOutput,
  installOutputCapture,
} from '../../dev/automation/outputCapture.js';

const VOICE_HZ = 100;
const VOICE = createTone(20, VOICE_HZ, 0.2);

const openMix = signals =>
  openSeededSong([/^Take 1/], {
    voice: VOICE,
    ...signals,
    initScript: installOutputCapture,
  });

test('the live mix is within 0.5 dB of the export', async () => {
  const app = await openMix();
  await app.setFader('Voice', 1.2);
  await app.setFader('Music', 0.6);
  await app.tap('Warm', 'radio');
  await app.page.getByLabel('Preparing the preset').waitFor({state: 'hidden'});
  await app.tap('Play mix');
  const live = await captureOutput(app, 0.5);
  await app.tap('Export');
  await app.tap('WAV', 'radio');
  const exported = sliceSeconds(
    readAudio((await app.download('Export WAV')).filePath)[0],
    1,
    2,
  );
  for (const frequency of [VOICE_HZ, MUSIC_HZ]) {
    expect(convertToDb(measureTone(live, frequency))).toBeCloseTo(
      convertToDb(measureTone(exported, frequency)),
      0,
    );
  }
});

test('the live mix is held to -1 dBFS while both faders go to 150%', async () => {
  const app = await openMix({
    music: createNoise(20, 0.99),
    voice: createTone(20, VOICE_HZ, 0.99),
  });
  await app.tap('Play mix');
  const live = await captureOutput(app, 2, async () => {
    await app.setFader('Voice', 1.5);
    await app.setFader('Music', 1.5);
  });
  expect(convertToDb(measurePeak(live))).toBeLessThanOrEqual(-1);
  expect(convertToDb(measurePeak(live))).toBeGreaterThan(-1.5);
});

test('faders and presets change live without a click', async () => {
  const app = await openMix();
  await app.tap('Play mix');
  const live = await captureOutput(app, 2, async () => {
    await app.setFader('Music', 1.5);
    await app.tap('Warm', 'radio');
    await app.setFader('Music', 0);
  });
  // The tones themselves move by up to 0.018 a sample.
  expect(measureLargestStep(live)).toBeLessThan(0.022);
  expect(measureTone(live.subarray(-20000), MUSIC_HZ)).toBeLessThan(0.001);
});

test('voice and music stay sample-locked through a seek', async () => {
  // The take cancels the music's noise only while every sample lines up.
  const noise = createNoise(20, 0.245);
  const app = await openMix({
    music: mixSignals(noise, createTone(20, MUSIC_HZ, 0.01)),
    voice: scaleSignal(noise, -1),
  });
  await app.setFader('Voice', 1);
  await app.tap('Play mix');
  const live = await captureOutput(app, 2, () =>
    app.page.getByLabel('Waveform of your voice').click(),
  );
  expect(measurePeak(live)).toBeLessThan(0.011);
});

test('a reopened take has its saved mix', async () => {
  const app = await openMix({voice: VOICE.slice().fill(0, 0, 3 * 44100)});
  await app.setFader('Music', 0.4);
  await app.tap('Dream', 'radio');
  await app.tapSlider('Voice offset', 0.999);
  await app.tap('Auto-trim silence', 'switch');
  await app.tap('Save');
  await app.waitForText('Mix saved');
  await app.page.reload();
  await app.tap(/^Harbour/);
  await app.tap(/^Take 1/);
  for (const text of ['40%', '+300 ms', '0:03.3']) {
    await app.waitForText(text);
  }
  expect(await app.getControl('Dream', 'radio').isChecked()).toBe(true);
});

test('dragging a handle trims the take', async () => {
  const app = await openMix();
  await app
    .getControl('Trim end', 'slider')
    .dragTo(app.page.getByLabel('Waveform of your voice'), {
      steps: 10,
      force: true,
    });
  await app.tap('Save');
  const take = await app.waitForRecord(
    'takes',
    record => record.trimEndMs < 20000,
  );
  expect(take.trimEndMs).toBeCloseTo(10000, -3);
});

test('a take can be deleted from Project', async () => {
  const app = await openSeededSong(['Play Take 1', 'Delete Take 1', 'Delete'], {
    voice: VOICE,
  });
  await app.waitForText('Your takes will appear here');
  expect(app.listFiles('projects/song/takes')).toEqual([]);
});
