import {useEffect, useRef, useState} from 'react';
import {useLiveTransport} from './useLiveTransport';
import {useJobProgress} from './useSeparationJob';
import {useStemTrack} from './useTracks';

/**
 * Plays the instrumental while it is being made. It waits when it catches up
 * with the job, and goes on into the finished stem. Null with nothing to play.
 */
export const useSeparationPreview = project => {
  const job = useJobProgress(project.id);
  const [isStarved, setIsStarved] = useState(false);
  const finishedStem = useStemTrack(
    {stemUri: project.instrumentalUri},
    project.status === 'separated',
  );
  const finishedTrack =
    finishedStem.isPreparing || project.status !== 'separated'
      ? null
      : finishedStem.track;
  const music = job
    ? job.isCancelling
      ? null
      : job.previewTrack
    : finishedTrack;

  const transport = useLiveTransport(
    {music},
    {
      durationMs: project.durationMs,
      // A read fails when the job ends and its file is renamed or removed.
      onHalt: ({hasEnded, error}) =>
        setIsStarved(Boolean(hasEnded || error) && !finishedTrack),
      reportsErrors: Boolean(finishedTrack),
    },
  );

  const {play, pause, seek} = transport;
  const lastMusicRef = useRef(music);
  useEffect(() => {
    if (isStarved && music && music !== lastMusicRef.current) {
      setIsStarved(false);
      play();
    }
    lastMusicRef.current = music;
  }, [isStarved, music, play]);

  const isAbandoned = !job && project.status !== 'separated';
  const isCancelling = job?.isCancelling;
  useEffect(() => {
    if (isAbandoned || isCancelling) {
      setIsStarved(false);
      pause();
      seek(0);
    }
  }, [isAbandoned, isCancelling, pause, seek]);

  const isPlaying = transport.isPlaying || isStarved;
  if (!isPlaying && !job?.previewTrack) {
    return null;
  }
  return {
    ...transport,
    isPlaying,
    isWaiting: isStarved,
    seek: positionMs => seek(Math.min(positionMs, music?.durationMs ?? 0)),
    pause: () => {
      setIsStarved(false);
      return pause();
    },
  };
};
