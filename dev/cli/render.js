import fs from 'node:fs/promises';
import path from 'node:path';
import {createEngineContext} from '../../engine/context.js';
import {measureRecordingMs} from '../../engine/media/probe.js';
import {renderMix} from '../../engine/mixing/renderMix.js';
import {assertInRange} from '../../engine/validation.js';
import {computeAutoTrim} from '../../src/utils/trim.js';
import {
  assertNotOverwritten,
  resolvePathArgument,
  withWorkDirectory,
} from './arguments.js';
import {probeFile} from './inspect.js';

const MAX_OFFSET_MS = 10000;

const reportProgress = fraction =>
  process.stderr.write(`rendered ${Math.round(fraction * 100)}%\n`);

/** As in the app, a voice shorter than the music ends the mix. */
const findMixRange = async (context, mix, {voiceDurationMs, isAutoTrimmed}) => {
  const {voicePath, voiceDelayMs} = mix;
  const durationMs = Math.min(
    voiceDurationMs + Math.max(voiceDelayMs, 0),
    mix.musicDurationMs / mix.tempo,
  );
  if (!isAutoTrimmed) {
    return {endMs: durationMs};
  }
  const {audibleRange} = await context.voice.analyze(voicePath);
  const trim = computeAutoTrim({audibleRange, voiceDelayMs, durationMs});
  return {startMs: trim.trimStartMs, endMs: trim.trimEndMs};
};

const renderToFile = async (context, values, signal) => {
  const {runtime} = context;
  const musicPath = resolvePathArgument('--music', values.music);
  const outputPath = resolvePathArgument('--out', values.out);
  const voicePath = values.voice && path.resolve(values.voice);
  const voiceDelayMs = Number(values['offset-ms']);
  assertInRange('--offset-ms', voiceDelayMs, -MAX_OFFSET_MS, MAX_OFFSET_MS);
  await assertNotOverwritten([musicPath, voicePath].filter(Boolean), [
    outputPath,
  ]);

  const [{title, artist, durationMs}, voiceDurationMs] = await Promise.all([
    probeFile(runtime, musicPath),
    voicePath && measureRecordingMs(runtime, voicePath),
  ]);
  const mix = {
    musicPath,
    musicDurationMs: durationMs,
    voicePath,
    voiceDelayMs,
    preset: values.preset,
    voiceGain: Number(values['voice-gain']),
    musicGain: Number(values['music-gain']),
    semitones: Number(values.semitones),
    tempo: Number(values.tempo),
    format: values.format,
    quality: values.quality,
    tags: {title, artist},
  };
  const range =
    voicePath &&
    (await findMixRange(context, mix, {
      voiceDurationMs,
      isAutoTrimmed: values['auto-trim'],
    }));

  return withWorkDirectory(path.dirname(outputPath), async workDirectory => {
    const workPath = path.join(workDirectory, 'render');
    const result = await renderMix(
      context,
      {...mix, ...range, outputPath: workPath},
      {signal, onProgress: reportProgress},
    );
    await fs.rename(workPath, outputPath);
    return result;
  });
};

export const renderCommand = {
  options: {
    music: {type: 'string'},
    format: {type: 'string'},
    quality: {type: 'string'},
    out: {type: 'string'},
    voice: {type: 'string'},
    preset: {type: 'string', default: 'none'},
    'voice-gain': {type: 'string', default: '1'},
    'music-gain': {type: 'string', default: '1'},
    'offset-ms': {type: 'string', default: '0'},
    'auto-trim': {type: 'boolean', default: false},
    semitones: {type: 'string', default: '0'},
    tempo: {type: 'string', default: '1'},
  },

  run: ({runtime, values, signal}) => {
    const context = createEngineContext(runtime);
    return renderToFile(context, values, signal).finally(context.meter.release);
  },
};
