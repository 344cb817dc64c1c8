import {useMutation} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOnline} from '../stores/selectors';
import {lookUpLyrics} from '../stores/workflows/lyrics';
import {useSettings} from './useSettings';

export const useLyricsLookup = ({durationMs}, onFound) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const {lyricsLookupEnabled, isLookupAvailable} = useSettings();
  const isEnabled = lyricsLookupEnabled && isLookupAvailable;
  const mutation = useMutation({
    mutationFn: song => dispatch(lookUpLyrics({...song, durationMs})),
  });

  return {
    canSearch: isEnabled && isOnline,
    isBlockedOffline: isEnabled && !isOnline,
    // Passed here, `onFound` is dropped when the search is dismissed by `reset`.
    search: song => mutation.mutate(song, {onSuccess: onFound}),
    isSearching: mutation.isLoading,
    failureCode: mutation.error?.code,
    reset: mutation.reset,
  };
};
