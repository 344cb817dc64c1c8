import {EngineError, ErrorCode, throwIfAborted} from '../errors.js';
import {convertSamplesToMs, countSamples, slicePcm} from '../media/pcm.js';
import {
  CHUNK_SAMPLE_COUNT,
  OVERLAP_SAMPLE_COUNT,
  STRIDE_SAMPLE_COUNT,
} from './chunkLayout.js';
import {startMixtureDecoder} from './mixtureDecoder.js';
import {createSessionPool} from './sessionPool.js';
import {createStemWriter} from './stemWriter.js';

export const MODEL_NAMES = {fast: 'Lark', hq: 'Lark, 3 passes'};
export const SCRATCH_NAME = 'mixture.pcm';

/** Returns `getNextChunk()`, which keeps `concurrency` chunks in the model. */
const createChunkPipeline = ({decoder, model, firstIndex, concurrency}) => {
  const pendingChunks = [];
  let nextIndex = firstIndex;
  let isInputExhausted = false;

  const startChunks = async count => {
    while (!isInputExhausted && pendingChunks.length < count) {
      const position = nextIndex * STRIDE_SAMPLE_COUNT;
      const {pcm, isLast} = await decoder.read(position, CHUNK_SAMPLE_COUNT);
      if (pcm.length === 0) {
        throw new EngineError(ErrorCode.DECODE, 'No audio could be decoded');
      }
      const overlapMixture = slicePcm(pcm, 0, OVERLAP_SAMPLE_COUNT);
      const result = model.run({mixture: pcm});
      // A failure surfaces when this chunk's turn comes.
      result.catch(() => {});
      pendingChunks.push({position, isLast, overlapMixture, result});
      nextIndex += 1;
      isInputExhausted = isLast;
    }
  };

  return async signal => {
    // At first the decoder has a core to itself, so the first chunk comes sooner.
    await startChunks(Math.max(concurrency - 1, 1));
    const {result, ...chunk} = pendingChunks.shift();
    const stems = await result;
    throwIfAborted(signal);
    await startChunks(concurrency);
    return {...chunk, stems};
  };
};

/** Writes each chunk, crossfaded with the previous; resolves the song's length. */
const writeChunks = async (
  {getNextChunk, crossfade, writer},
  {onProgress, signal},
) => {
  let outgoingVocals = null;
  for (;;) {
    const {position, isLast, overlapMixture, stems} = await getNextChunk(
      signal,
    );
    if (outgoingVocals) {
      const overlap = await crossfade.run({
        mixture: overlapMixture,
        outgoingVocals,
        incomingVocals: slicePcm(stems.vocals, 0, OVERLAP_SAMPLE_COUNT),
      });
      await writer.write(overlap, {
        position,
        start: 0,
        end: OVERLAP_SAMPLE_COUNT,
      });
    }
    const start = position === 0 ? 0 : OVERLAP_SAMPLE_COUNT;
    const end = isLast ? countSamples(stems.vocals) : STRIDE_SAMPLE_COUNT;
    await writer.write(stems, {position, start, end});
    onProgress?.(convertSamplesToMs(position + end));
    if (isLast) {
      return position + end;
    }
    outgoingVocals = slicePcm(stems.vocals, STRIDE_SAMPLE_COUNT);
  }
};

/**
 * Separates a song into instrumental.wav and vocals.wav in `outputDirectory`,
 * continuing from any partial stems there. `onProgress(processedMs)` reports how
 * much of both is final. Resolves the length of the song in milliseconds.
 */
export const separateFile = async (
  runtime,
  {sourcePath, outputDirectory, method},
  options = {},
) => {
  const writer = createStemWriter(runtime, outputDirectory);
  // The last finished chunk runs again, because the next one needs its tail.
  const finishedCount = Math.floor((await writer.open()) / STRIDE_SAMPLE_COUNT);
  const firstIndex = Math.max(finishedCount - 1, 0);

  const scratchPath = `${outputDirectory}/${SCRATCH_NAME}`;
  await runtime.files.remove(scratchPath);
  const concurrency = runtime.threadCount;
  const model = createSessionPool(runtime, method, concurrency);
  const crossfade = createSessionPool(runtime, 'crossfade', 1);
  const decoder = startMixtureDecoder(runtime, sourcePath, scratchPath);
  try {
    const getNextChunk = createChunkPipeline({
      decoder,
      model,
      firstIndex,
      concurrency,
    });
    const sampleCount = await writeChunks(
      {getNextChunk, crossfade, writer},
      options,
    );
    await writer.writeHeaders(sampleCount);
    return convertSamplesToMs(sampleCount);
  } finally {
    await Promise.all([decoder.close(), model.release(), crossfade.release()]);
  }
};
