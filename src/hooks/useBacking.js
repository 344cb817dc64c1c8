import {useLiveTransport} from './useLiveTransport';
import {useStemTrack} from './useTracks';

/** The transport of the instrumental and guide vocal, in the song's setup. */
export const useBacking = (
  project,
  {isEnabled = true, loopRange, onHalt} = {},
) => {
  const {semitones, tempo, guideGain} = project;
  const music = useStemTrack(
    {stemUri: project.instrumentalUri, semitones, tempo},
    isEnabled,
  );
  const guide = useStemTrack(
    {stemUri: project.vocalsUri, semitones, tempo},
    isEnabled && guideGain > 0,
  );
  const isPreparing = music.isPreparing || guide.isPreparing;

  const transport = useLiveTransport(
    {
      music: music.track,
      // Until both are rendered they may be in different keys.
      voice: isPreparing ? null : guide.track,
      voiceGain: guideGain,
      ...loopRange,
    },
    {
      durationMs: project.durationMs / tempo,
      onHalt: event =>
        event.hasEnded && loopRange ? transport.play() : onHalt?.(event),
    },
  );
  return {
    ...transport,
    isPreparing,
    progress: music.isPreparing ? music.progress : guide.progress,
    error: music.error,
    retry: music.retry,
  };
};
