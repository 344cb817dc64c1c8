import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {importSong} from '../stores/workflows/projects';
import {useNotify} from './useNotify';

const STORAGE_ERROR_CODES = ['storage', 'saveFailed'];

export const useImportSong = onImported => {
  const dispatch = useDispatch();
  const {files} = useServices();
  const {showError} = useNotify();
  const [isImporting, setIsImporting] = useState(false);

  const startImport = async () => {
    try {
      const pickedFile = await files.pickSong();
      if (pickedFile) {
        setIsImporting(true);
        onImported(await dispatch(importSong(pickedFile)));
      }
    } catch (error) {
      const isStorageError = STORAGE_ERROR_CODES.includes(error.code);
      showError(
        isStorageError ? "Couldn't import the song" : "This file can't be read",
        error,
      );
    } finally {
      setIsImporting(false);
    }
  };
  return {startImport, isImporting};
};
