import {getStemName} from '../library/projectLayout.js';
import {BYTES_PER_SAMPLE, CHANNEL_COUNT, getPcmBytes} from '../media/pcm.js';
import {createWavHeader, WAV_HEADER_BYTES} from '../media/wavHeader.js';

export const STEMS = ['instrumental', 'vocals'];

/**
 * Writes both stems in `directory`. Samples are final once written, so the
 * files' own length is the checkpoint of an interrupted job.
 */
export const createStemWriter = ({files}, directory) => {
  const forEachStem = callback =>
    Promise.all(
      STEMS.map(stem => callback(`${directory}/${getStemName(stem)}`, stem)),
    );

  const writeHeaders = sampleCount =>
    forEachStem(path =>
      files.writeBytes(path, 0, createWavHeader(sampleCount)),
    );

  /** Creates missing files and resolves the number of samples in both. */
  const open = async () => {
    await files.makeDirectory(directory);
    await writeHeaders(0);
    const sizes = await forEachStem(path => files.getSize(path));
    return Math.floor(
      (Math.min(...sizes) - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE,
    );
  };

  /** Writes samples `start` to `end` of `stems`, which begin at `position`. */
  const write = (stems, {position, start, end}) =>
    forEachStem((path, stem) =>
      files.writeBytes(
        path,
        WAV_HEADER_BYTES + (position + start) * BYTES_PER_SAMPLE,
        getPcmBytes(
          stems[stem].subarray(start * CHANNEL_COUNT, end * CHANNEL_COUNT),
        ),
      ),
    );

  return {open, write, writeHeaders};
};
