import entitlement from './slices/entitlement';
import exportItems, {isValidExport} from './slices/exports';
import jobs from './slices/jobs';
import lyrics from './slices/lyrics';
import network from './slices/network';
import playback from './slices/playback';
import projects, {isValidProject} from './slices/projects';
import settings from './slices/settings';
import takes, {isValidTake} from './slices/takes';

export const PERSISTED_SLICES = {
  projects: {reducer: projects, isValidRecord: isValidProject},
  takes: {reducer: takes, isValidRecord: isValidTake},
  exports: {reducer: exportItems, isValidRecord: isValidExport},
  settings: {reducer: settings},
  entitlement: {reducer: entitlement},
};

// Lyrics are stored by their workflow, a key per project: together they could
// pass Android's limit of 2 MB for one value.
export const MEMORY_REDUCERS = {jobs, lyrics, network, playback};
