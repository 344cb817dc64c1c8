import {getUri, resolveUri} from '../library/dataFiles.js';
import {storeExport} from '../library/exportFiles.js';
import {describeTrack} from '../media/pcm.js';
import {WAV_HEADER_BYTES} from '../media/wavHeader.js';
import {isOriginalKeyAndTempo, renderBacking} from './backing.js';
import {readTrackBlock} from './live/trackBlock.js';
import {renderMix} from './renderMix.js';
import {matchTake} from './takeMatching.js';

/** The app passes URIs; everything beneath these operations works on paths. */
export const createMixingOperations = context => {
  const {runtime, voice} = context;
  const resolve = uri => resolveUri(runtime, uri);
  const describeStem = uri =>
    describeTrack(runtime.files, resolve(uri), WAV_HEADER_BYTES);
  const toAppTrack = ({path, ...track}) => ({
    ...track,
    uri: getUri(runtime, path),
  });

  return {
    prepareStemTrack: async ({stemUri, ...setup}, options) => {
      const stem = await describeStem(stemUri);
      if (isOriginalKeyAndTempo(setup)) {
        return toAppTrack(stem);
      }
      const source = {sourcePath: stem.path, durationMs: stem.durationMs};
      return toAppTrack(
        await renderBacking(context, {...setup, ...source}, options),
      );
    },

    prepareVoiceTrack: async ({audioUri, preset}, options) =>
      toAppTrack(
        await voice.prepareTrack(
          {voicePath: resolve(audioUri), preset},
          options,
        ),
      ),

    analyzeVoice: (audioUri, options) =>
      voice.analyze(resolve(audioUri), options),

    matchTake: async ({audioUri, vocalsUri, leadMs, tempo}, options) => {
      const voiceTrack = await voice.prepareDryTrack(
        resolve(audioUri),
        options,
      );
      const vocalsTrack = await describeStem(vocalsUri);
      return matchTake(
        context,
        {voiceTrack, vocalsTrack, leadMs, tempo},
        options,
      );
    },

    readTrackBlock: ({track, startSample}) =>
      readTrackBlock(
        context,
        {...track, path: resolve(track.uri)},
        startSample,
      ),

    renderExport: async ({stemUri, voiceUri, ...request}, options) => {
      const stem = await describeStem(stemUri);
      return storeExport(runtime, request, outputPath =>
        renderMix(
          context,
          {
            ...request,
            musicPath: stem.path,
            musicDurationMs: stem.durationMs,
            voicePath: voiceUri && resolve(voiceUri),
            outputPath,
          },
          options,
        ),
      );
    },
  };
};
