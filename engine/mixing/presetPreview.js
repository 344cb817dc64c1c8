// A preset's preview is rendered in segments as playback reaches them, so it is
// heard as soon on a two-hour take as on a short one.
import {getTrackInputArgs} from '../media/ffmpeg.js';
import {
  BYTES_PER_SAMPLE,
  CHANNEL_COUNT,
  convertMsToSamples,
  readPcm,
  SAMPLE_RATE,
} from '../media/pcm.js';
import {renderTrack} from './trackRenderer.js';

// A preset can exceed full scale, so its 16-bit preview is stored 12 dB down.
export const PREVIEW_GAIN = 4;

// The warm-up outlasts the longest reverb, and both lengths are whole periods of
// the chorus, so segments join as if they were one render.
const SEGMENT_SAMPLE_COUNT = 15 * SAMPLE_RATE;
const WARM_UP_SAMPLE_COUNT = 5 * SAMPLE_RATE;

const renderSegment = (
  context,
  {voicePath, dryTrack, presetGraph},
  segmentStart,
) => {
  const warmUpCount = Math.min(WARM_UP_SAMPLE_COUNT, segmentStart);
  const input = {
    ...dryTrack,
    dataOffset: (segmentStart - warmUpCount) * BYTES_PER_SAMPLE,
  };
  const inputSeconds = (warmUpCount + SEGMENT_SAMPLE_COUNT) / SAMPLE_RATE;
  return renderTrack(context, {
    sourcePath: voicePath,
    segmentStart,
    inputArgs: ['-t', String(inputSeconds), ...getTrackInputArgs(input)],
    filterGraph: `${presetGraph},volume=${
      1 / PREVIEW_GAIN
    },atrim=start_sample=${warmUpCount}`,
  });
};

/** Like `readPcm`, of `source.dryTrack` through `source.presetGraph`. */
export const readPresetPcm = async (
  context,
  source,
  startSample,
  sampleCount,
) => {
  const pcm = new Int16Array(sampleCount * CHANNEL_COUNT);
  const endSample = Math.min(
    startSample + sampleCount,
    convertMsToSamples(source.dryTrack.durationMs),
  );
  let position = Math.max(startSample, 0);
  while (position < endSample) {
    const offset = position % SEGMENT_SAMPLE_COUNT;
    const partCount = Math.min(
      SEGMENT_SAMPLE_COUNT - offset,
      endSample - position,
    );
    const segment = await renderSegment(context, source, position - offset);
    const part = await readPcm(
      context.runtime.files,
      segment,
      offset,
      partCount,
    );
    pcm.set(part, (position - startSample) * CHANNEL_COUNT);
    position += partCount;
  }
  return pcm;
};
