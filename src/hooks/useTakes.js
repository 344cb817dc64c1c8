import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {selectFinishedTakes, selectTake} from '../stores/selectors';
import {updateTake} from '../stores/slices/takes';
import {deleteTake} from '../stores/workflows/takes';
import {getVoiceDelayMs} from '../utils/takeRules';
import {computeAutoTrim} from '../utils/trim';
import {useNotify} from './useNotify';
import {useSaveChange} from './useSaveChange';

export const useTakes = projectId =>
  useSelector(state => selectFinishedTakes(state, projectId));

export const useDeleteTake = () => {
  const dispatch = useDispatch();
  const {showError} = useNotify();
  return takeId =>
    dispatch(deleteTake(takeId)).catch(error =>
      showError("Couldn't delete the take", error),
    );
};

/** A take with the unsaved changes made in Mix, and its recording's analysis. */
export const useTakeDraft = takeId => {
  const {engine} = useServices();
  const saveChange = useSaveChange();
  const savedTake = useSelector(state => selectTake(state, takeId));
  const [take, setTake] = useState(savedTake);
  const {
    data: analysis,
    error,
    refetch,
  } = useQuery({
    queryKey: ['analyzeVoice', take.audioUri],
    queryFn: ({signal}) => engine.analyzeVoice(take.audioUri, {signal}),
  });

  // Auto-trim follows the voice when its offset moves.
  const withAutoTrim = draft => {
    if (!draft.autoTrim || !analysis) {
      return draft;
    }
    const {audibleRange} = analysis;
    return {
      ...draft,
      ...computeAutoTrim({
        audibleRange,
        voiceDelayMs: getVoiceDelayMs(draft),
        durationMs: draft.durationMs,
      }),
    };
  };

  return {
    take,
    analysis,
    analysisError: error,
    retryAnalysis: () => refetch(),
    hasChanges: !shallowEqual(take, savedTake),
    change: changes => setTake(draft => withAutoTrim({...draft, ...changes})),
    save: () => saveChange(updateTake(take)),
  };
};
