import {useDispatch} from 'react-redux';
import {saveChange} from '../stores/workflows/records';
import {useNotify} from './useNotify';

/** Returns a function that stores an action or thunk and resolves its success. */
export const useSaveChange = () => {
  const dispatch = useDispatch();
  const {showError} = useNotify();
  return async action => {
    try {
      await dispatch(saveChange(action));
      return true;
    } catch (error) {
      showError("Couldn't save", error);
      return false;
    }
  };
};
