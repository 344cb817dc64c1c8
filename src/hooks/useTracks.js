import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {useNotify} from './useNotify';

/**
 * A track for the live mixer. The previous one stays until the next is rendered.
 * It is requested again on focus, because the cache may have dropped it.
 */
const usePreparedTrack = (operationName, request, isEnabled) => {
  const {engine} = useServices();
  const {showError} = useNotify();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState(0);
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: [operationName, request],
    queryFn: ({signal}) => {
      setProgress(0);
      return engine[operationName](request, {signal, onProgress: setProgress});
    },
    onError: cause => showError("Couldn't prepare the audio", cause),
    enabled: isEnabled && isFocused,
    keepPreviousData: true,
  });
  return {
    track: isEnabled ? data : undefined,
    isPreparing: isFetching,
    progress,
    error,
    retry: () => refetch(),
  };
};

export const useStemTrack = ({stemUri, semitones = 0, tempo = 1}, isEnabled) =>
  usePreparedTrack('prepareStemTrack', {stemUri, semitones, tempo}, isEnabled);

export const useVoiceTrack = ({audioUri, preset}, isEnabled) =>
  usePreparedTrack('prepareVoiceTrack', {audioUri, preset}, isEnabled);
