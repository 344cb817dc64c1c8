import {useEffect, useState} from 'react';
import {ProjectStatus} from '../constants/statuses';
import {useLiveTransport} from './useLiveTransport';
import {useJobProgress} from './useSeparationJob';
import {useStemTrack} from './useTracks';

/**
 * The transport of the instrumental while it is being made, or null with nothing
 * to play. It waits when it catches up, and goes on into the finished stem.
 */
export const useSeparationPreview = project => {
  const job = useJobProgress(project.id);
  const isFinished = project.status === ProjectStatus.SEPARATED;
  const isAbandoned = job ? job.isCancelling : !isFinished;
  const stem = useStemTrack({stemUri: project.instrumentalUri}, isFinished);
  const isStemReady = isFinished && stem.track?.uri === project.instrumentalUri;

  // The last partial track keeps playing until the finished one is described.
  const [music, setMusic] = useState(null);
  const latestTrack = isStemReady ? stem.track : job?.previewTrack;
  if (latestTrack && latestTrack !== music) {
    setMusic(latestTrack);
  }

  const [exhaustedTrack, setExhaustedTrack] = useState(null);
  const transport = useLiveTransport(
    {music},
    {
      durationMs: project.durationMs,
      // A read fails when the job ends and its file is renamed or removed.
      onHalt: ({hasEnded, error}) =>
        setExhaustedTrack((hasEnded || error) && !isStemReady ? music : null),
      reportsErrors: isStemReady,
    },
  );

  const {play, pause, seek} = transport;
  useEffect(() => {
    if (isAbandoned) {
      setExhaustedTrack(null);
      pause();
      seek(0);
    } else if (exhaustedTrack && music !== exhaustedTrack) {
      setExhaustedTrack(null);
      play();
    }
  }, [isAbandoned, exhaustedTrack, music, play, pause, seek]);

  const isWaiting = exhaustedTrack !== null;
  const isPlaying = transport.isPlaying || isWaiting;
  if (isAbandoned || !(isPlaying || job?.previewTrack)) {
    return null;
  }
  return {
    ...transport,
    isPlaying,
    isWaiting,
    seek: positionMs => seek(Math.min(positionMs, music.durationMs)),
    pause: () => {
      setExhaustedTrack(null);
      return pause();
    },
  };
};
