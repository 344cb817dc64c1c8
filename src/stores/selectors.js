import {createSelector} from '@reduxjs/toolkit';
import {ProjectStatus} from '../constants/statuses';
import {isProActive} from '../utils/entitlementRules';

// ISO dates order as plain strings; localeCompare is slow on Hermes.
const compareDates = (first, second) =>
  Number(first > second) - Number(first < second);

const sortNewestFirst = records =>
  records.sort((first, second) =>
    compareDates(second.createdAt, first.createdAt),
  );

export const selectProject = (state, projectId) =>
  state.projects.byId[projectId];
export const selectTake = (state, takeId) => state.takes.byId[takeId];
export const selectLyrics = (state, projectId) => state.lyrics[projectId];
export const selectSettings = state => state.settings;
export const selectEntitlement = state => state.entitlement;
export const selectPlayback = state => state.playback;
export const selectIsOnline = state => state.network.isOnline;
export const selectActiveJob = state => state.jobs.active;

export const selectJob = (state, projectId) =>
  state.jobs.active?.projectId === projectId ? state.jobs.active : null;

export const selectProjects = createSelector(
  [state => state.projects.byId],
  byId => sortNewestFirst(Object.values(byId)),
);

export const selectNextQueuedProject = state =>
  Object.values(state.projects.byId)
    .filter(project => project.status === ProjectStatus.QUEUED)
    .sort((first, second) => compareDates(first.queuedAt, second.queuedAt))[0];

const createProjectRecordsSelector = sliceName =>
  createSelector(
    [state => state[sliceName].byId, (state, projectId) => projectId],
    (byId, projectId) =>
      sortNewestFirst(
        Object.values(byId).filter(record => record.projectId === projectId),
      ),
  );

export const selectExports = createProjectRecordsSelector('exports');
export const selectTakes = createProjectRecordsSelector('takes');

export const selectFinishedTakes = createSelector([selectTakes], takes =>
  takes.filter(take => take.durationMs !== null),
);

export const selectIsPro = state => isProActive(state.entitlement, Date.now());

export const selectCanShowAds = state =>
  selectIsOnline(state) &&
  !selectIsPro(state) &&
  !selectActiveJob(state) &&
  !state.playback.isRecording;
