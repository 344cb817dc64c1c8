import {ProjectStatus} from '../../../constants/statuses';
import {hasStringFields} from '../../persistedState';
import {createRecordSlice} from '../../recordSlice';

const slice = createRecordSlice('projects');

export const {addRecord: addProject, updateRecord: updateProject} =
  slice.actions;

export const createProject = (
  id,
  {title, artist, durationMs, sourceUri, sourceFormat},
) => ({
  id,
  title,
  artist,
  durationMs,
  sourceUri,
  sourceFormat,
  createdAt: new Date().toISOString(),
  status: ProjectStatus.IMPORTED,
  progress: 0,
  // Of the latest job; `stemsMethod` is that of the stems in use.
  method: null,
  queuedAt: null,
  errorCode: null,
  stemsMethod: null,
  instrumentalUri: null,
  vocalsUri: null,
  semitones: 0,
  tempo: 1,
  guideGain: 0,
});

export const isValidProject = record =>
  hasStringFields(record, [
    'title',
    'artist',
    'sourceUri',
    'sourceFormat',
    'createdAt',
  ]) &&
  [record.durationMs, record.semitones, record.tempo].every(Number.isFinite) &&
  Object.values(ProjectStatus).includes(record.status);

export default slice.reducer;
