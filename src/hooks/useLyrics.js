import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectLyrics} from '../stores/selectors';
import {loadLyrics, saveLyrics} from '../stores/workflows/lyrics';
import {getPlaybackLines} from '../utils/lyricTiming';
import {useSaveChange} from './useSaveChange';

/** `lyrics` is undefined until loaded, and null for a song without any. */
export const useLyrics = (projectId, tempo = 1) => {
  const dispatch = useDispatch();
  const saveChange = useSaveChange();
  const lyrics = useSelector(state => selectLyrics(state, projectId));
  const {isError, refetch} = useQuery({
    queryKey: ['lyrics', projectId],
    queryFn: () => dispatch(loadLyrics(projectId)),
    enabled: lyrics === undefined,
  });
  const playbackLines = useMemo(
    () => (lyrics ? getPlaybackLines(lyrics, tempo) : []),
    [lyrics, tempo],
  );

  return {
    lyrics,
    playbackLines,
    hasLoadFailed: isError,
    reload: () => refetch(),
    save: changes => saveChange(saveLyrics(projectId, changes)),
  };
};
