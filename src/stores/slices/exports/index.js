import uuid from 'react-native-uuid';
import {hasStringFields} from '../../persistedState';
import {createRecordSlice} from '../../recordSlice';

const slice = createRecordSlice('exports');

export const {addRecord: addExport, removeRecord: removeExport} = slice.actions;

// The id names the export's directory, so a lost record can be rebuilt from it.
export const createExportId = ({sourceKind, format, quality}) =>
  [sourceKind, format, quality, uuid.v4()].join('_');

export const createExportItem = ({
  id,
  projectId,
  takeId = null,
  fileUri,
  sizeBytes,
}) => {
  const [sourceKind, format, quality] = id.split('_');
  return {
    id,
    projectId,
    takeId,
    sourceKind,
    format,
    quality,
    fileUri,
    sizeBytes,
    createdAt: new Date().toISOString(),
  };
};

export const isValidExport = record =>
  hasStringFields(record, [
    'projectId',
    'sourceKind',
    'format',
    'quality',
    'fileUri',
    'createdAt',
  ]);

export default slice.reducer;
