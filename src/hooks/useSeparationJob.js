import {useDispatch, useSelector} from 'react-redux';
import {selectJob} from '../stores/selectors';
import {
  cancelSeparation,
  requestSeparation,
} from '../stores/workflows/separation';
import {useNotify} from './useNotify';

/** The project's running job, or null. Re-renders on each progress tick. */
export const useJobProgress = projectId =>
  useSelector(state => selectJob(state, projectId));

export const useSeparationJob = projectId => {
  const dispatch = useDispatch();
  const {showError} = useNotify();
  return {
    start: method => dispatch(requestSeparation(projectId, method)),
    cancel: () =>
      dispatch(cancelSeparation(projectId)).catch(error =>
        showError("Couldn't cancel", error),
      ),
  };
};
