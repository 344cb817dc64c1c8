import {hasStringFields} from '../../persistedState';
import {createRecordSlice} from '../../recordSlice';

const slice = createRecordSlice('exports');

export const {addRecord: addExport, removeRecord: removeExport} = slice.actions;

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
