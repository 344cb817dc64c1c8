import {getVoiceDelayMs} from '../utils/takeRules';
import {useLiveTransport} from './useLiveTransport';
import {useProject} from './useProjects';
import {useStemTrack, useVoiceTrack} from './useTracks';

/** Plays a take's mix against the key and tempo that it was sung to. */
export const useTakeTransport = (take, {isEnabled = true, onHalt} = {}) => {
  const project = useProject(take.projectId);
  const music = useStemTrack(
    {...take, stemUri: project.instrumentalUri},
    isEnabled,
  );
  const voice = useVoiceTrack(take, isEnabled);
  const transport = useLiveTransport(
    {
      music: voice.track && music.track,
      voice: voice.track,
      musicGain: take.musicGain,
      voiceGain: take.voiceGain,
      voiceDelayMs: getVoiceDelayMs(take),
      startMs: take.trimStartMs,
      endMs: take.trimEndMs,
    },
    {durationMs: take.durationMs, onHalt},
  );
  return {
    ...transport,
    isPreparingPreset: voice.isPreparing,
    error: music.error ?? voice.error,
    retry: () => Promise.all([music.retry(), voice.retry()]),
  };
};
