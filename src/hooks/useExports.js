import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {describeExportFile} from '../services/fileService';
import {selectExports} from '../stores/selectors';
import {
  createExport,
  deleteExport,
  deliverExport,
} from '../stores/workflows/exports';
import {useKeepAwake} from './useDevice';
import {useNotify} from './useNotify';

export const useExports = projectId =>
  useSelector(state => selectExports(state, projectId));

export const useExportActions = () => {
  const dispatch = useDispatch();
  const {files} = useServices();
  const {showError, showSuccess} = useNotify();
  return {
    share: item =>
      files
        .shareFile(describeExportFile(item))
        .catch(error => showError("Couldn't share the file", error)),
    saveCopy: item =>
      files.saveFile(describeExportFile(item)).then(
        isSaved => isSaved && showSuccess('Saved'),
        error => showError("Couldn't save the file", error),
      ),
    remove: item =>
      dispatch(deleteExport(item)).catch(error =>
        showError("Couldn't delete the export", error),
      ),
  };
};

export const useExportJob = () => {
  const dispatch = useDispatch();
  const {showError} = useNotify();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    mutationFn: request => {
      abortControllerRef.current = new AbortController();
      setProgress(0);
      return dispatch(
        createExport(request, {
          signal: abortControllerRef.current.signal,
          onProgress: setProgress,
        }),
      );
    },
    onSuccess: item => {
      dispatch(deliverExport(item)).catch(error =>
        showError("Couldn't share the file", error),
      );
    },
  });
  useKeepAwake(mutation.isLoading);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    start: mutation.mutate,
    cancel: () => abortControllerRef.current?.abort(),
    isRendering: mutation.isLoading,
    progress,
    error: mutation.error?.code === 'cancelled' ? null : mutation.error,
  };
};
