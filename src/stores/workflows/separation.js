import {ProjectStatus, SEPARATION_ERROR_CODES} from '../../constants/statuses';
import {hasPendingJob, resolveMethod} from '../../utils/separationRules';
import {
  selectActiveJob,
  selectJob,
  selectNextQueuedProject,
  selectPlayback,
  selectProject,
  selectSettings,
} from '../selectors';
import {endJobs, startJob, updateJob} from '../slices/jobs';
import {updateProject} from '../slices/projects';
import {stopProjectPlayback} from './playback';
import {saveChange} from './records';

export const recordStems = (projectId, {method, instrumentalUri, vocalsUri}) =>
  updateProject({
    id: projectId,
    status: ProjectStatus.SEPARATED,
    progress: 1,
    errorCode: null,
    method,
    stemsMethod: method,
    instrumentalUri,
    vocalsUri,
  });

// Cancelling a second separation leaves the song as the first one made it.
const recordCancellation = ({id, stemsMethod}) =>
  updateProject(
    stemsMethod
      ? {id, status: ProjectStatus.SEPARATED, progress: 1, method: stemsMethod}
      : {id, status: ProjectStatus.CANCELLED},
  );

const recordFailure = ({id}, {code}) =>
  updateProject({
    id,
    status: ProjectStatus.FAILED,
    errorCode: SEPARATION_ERROR_CODES.includes(code) ? code : 'storage',
  });

const runJob =
  project =>
  async (dispatch, getState, {engine}) => {
    const {id, method} = project;
    try {
      // Stored before any file is written, so that a kill reads as interrupted.
      await dispatch(
        saveChange(updateProject({id, status: ProjectStatus.SEPARATING})),
      );
      if (selectActiveJob(getState()).isCancelling) {
        return;
      }
      const result = await engine.separate(id, method);
      if (selectPlayback(getState()).source?.kind !== 'original') {
        dispatch(stopProjectPlayback(id));
      }
      dispatch(updateProject({id, durationMs: result.durationMs}));
      dispatch(recordStems(id, result));
    } catch (error) {
      dispatch(
        error.code === 'cancelled'
          ? recordCancellation(project)
          : recordFailure(project, error),
      );
    }
  };

/** Runs queued projects in order, unless it is doing so already. */
export const runQueue =
  () =>
  async (dispatch, getState, {acquireWakeLock}) => {
    let project = selectNextQueuedProject(getState());
    if (!project || selectActiveJob(getState())) {
      return;
    }
    const releaseWakeLock = acquireWakeLock();
    while (project) {
      dispatch(startJob(project.id));
      await dispatch(runJob(project));
      project = selectNextQueuedProject(getState());
    }
    dispatch(endJobs());
    releaseWakeLock();
  };

/** Queues a job; `method` defaults to the one that Settings selects. */
export const requestSeparation =
  (projectId, method) => (dispatch, getState) => {
    if (hasPendingJob(selectProject(getState(), projectId))) {
      return;
    }
    const {methodPref, lastDeviceRamMb} = selectSettings(getState());
    dispatch(
      updateProject({
        id: projectId,
        status: ProjectStatus.QUEUED,
        progress: 0,
        errorCode: null,
        method: method ?? resolveMethod(methodPref, lastDeviceRamMb),
        queuedAt: new Date().toISOString(),
      }),
    );
    dispatch(runQueue());
  };

/** Resolves when the project's job has stopped and left no stem file. */
export const cancelSeparation =
  projectId =>
  async (dispatch, getState, {engine}) => {
    if (selectJob(getState(), projectId)) {
      dispatch(updateJob({isCancelling: true}));
      await engine.cancel();
    }
    // Still pending: the job had not reached the engine yet.
    const project = selectProject(getState(), projectId);
    if (hasPendingJob(project)) {
      dispatch(recordCancellation(project));
      await engine.discardPartialStems(projectId);
    }
  };
