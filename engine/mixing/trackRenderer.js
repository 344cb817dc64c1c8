import {getUri} from '../library/dataFiles.js';
import {RAW_PCM_ARGS, runFfmpeg} from '../media/ffmpeg.js';
import {describeTrack} from '../media/pcm.js';

const hashText = text =>
  Array.from(text)
    .reduce(
      (hash, character) => (hash * 131 + character.charCodeAt(0)) % 2 ** 44,
      0,
    )
    .toString(36);

/**
 * Renders a source through `filterGraph` into a cached PCM track. The graph is
 * part of the key, so a release that changes a preset never plays a stale one.
 */
export const renderTrack = async (
  {runtime, cache},
  {sourcePath, inputArgs, filterGraph, segmentStart = null},
  options,
) => {
  const path = await cache.getOrRender(
    {
      sourceUri: getUri(runtime, sourcePath),
      variant: hashText(`${filterGraph} ${segmentStart}`),
      isPinned: segmentStart === null,
    },
    outputPath =>
      runFfmpeg(
        runtime,
        [...inputArgs, '-filter_complex', filterGraph, ...RAW_PCM_ARGS],
        outputPath,
        options,
      ),
  );
  return describeTrack(runtime.files, path, 0);
};
