import {hasStringFields} from '../../persistedState';
import {createRecordSlice} from '../../recordSlice';

const slice = createRecordSlice('takes');

export const {
  addRecord: addTake,
  updateRecord: updateTake,
  removeRecord: removeTake,
} = slice.actions;

export const createTake = ({id, audioUri, number}, project) => ({
  id,
  projectId: project.id,
  audioUri,
  number,
  createdAt: new Date().toISOString(),
  // Null until the recording is finished.
  durationMs: null,
  voiceGain: 1,
  musicGain: 1,
  preset: 'none',
  offsetMs: 0,
  trimStartMs: 0,
  trimEndMs: 0,
  autoTrim: false,
  leadMs: 0,
  alignmentMs: 0,
  isAligned: false,
  semitones: project.semitones,
  tempo: project.tempo,
});

export const isValidTake = record =>
  hasStringFields(record, ['projectId', 'audioUri', 'createdAt', 'preset']) &&
  [record.leadMs, record.offsetMs, record.semitones, record.tempo].every(
    Number.isFinite,
  );

export default slice.reducer;
