// The app can be killed between a file operation and the write of its record, so
// each start compares the two. A song, take or export without a record gets one;
// its files are never removed for lacking it.
import {ProjectStatus} from '../../constants/statuses';
import {
  selectExports,
  selectProject,
  selectProjects,
  selectTake,
  selectTakes,
} from '../selectors';
import {addExport, createExportItem, removeExport} from '../slices/exports';
import {updateProject} from '../slices/projects';
import {removeTake} from '../slices/takes';
import {registerProject, removeProjectRecords} from './projects';
import {recordStems} from './separation';
import {finishTake, registerTake} from './takes';

export const markInterruptedJobs = () => (dispatch, getState) =>
  selectProjects(getState())
    .filter(project => project.status === ProjectStatus.SEPARATING)
    .forEach(({id}) =>
      dispatch(
        updateProject({
          id,
          status: ProjectStatus.FAILED,
          errorCode: 'interrupted',
        }),
      ),
    );

const reconcileStems =
  ({projectId, stems}) =>
  async (dispatch, getState, {engine}) => {
    const project = selectProject(getState(), projectId);
    if (project.errorCode === 'interrupted') {
      await engine.cleanUpInterruptedJob(projectId, project.method);
    }
    if (stems && stems.instrumentalUri !== project.instrumentalUri) {
      dispatch(recordStems(projectId, stems));
    }
  };

const reconcileTakes =
  ({projectId, takes: takeFiles}) =>
  async (dispatch, getState) => {
    selectTakes(getState(), projectId)
      .filter(take => !takeFiles.some(file => file.takeId === take.id))
      .forEach(take => dispatch(removeTake(take.id)));
    takeFiles
      .filter(file => !selectTake(getState(), file.takeId))
      .forEach(file => dispatch(registerTake({...file, projectId})));

    const unfinishedTakes = selectTakes(getState(), projectId).filter(
      take => take.durationMs === null,
    );
    for (const take of unfinishedTakes) {
      // A take that cannot be read now stays on disk for the next start.
      await dispatch(finishTake(take.id)).catch(() => {});
    }
  };

const reconcileExports =
  ({projectId, exportIds}) =>
  async (dispatch, getState, {engine}) => {
    const recordIds = selectExports(getState(), projectId).map(item => item.id);
    recordIds
      .filter(id => !exportIds.includes(id))
      .forEach(id => dispatch(removeExport(id)));
    for (const exportId of exportIds.filter(id => !recordIds.includes(id))) {
      const file = await engine.describeExport({projectId, exportId});
      dispatch(addExport(createExportItem({...file, id: exportId, projectId})));
    }
  };

const reconcileProject =
  stored =>
  async (dispatch, getState, {engine}) => {
    const {projectId} = stored;
    if (!selectProject(getState(), projectId)) {
      await dispatch(
        registerProject(projectId, await engine.readSongInfo(projectId)),
      );
    }
    await dispatch(reconcileStems(stored));
    await dispatch(reconcileTakes(stored));
    await dispatch(reconcileExports(stored));
  };

export const reconcileWithDisk =
  () =>
  async (dispatch, getState, {engine, saveRecords}) => {
    await engine.removeTemporaryFiles();
    const storedProjects = await engine.listStoredProjects();
    const storedIds = new Set(storedProjects.map(stored => stored.projectId));

    for (const {id} of selectProjects(getState())) {
      if (!storedIds.has(id)) {
        await dispatch(removeProjectRecords(id));
      }
    }
    for (const stored of storedProjects) {
      // One unreadable project must not keep the others from being recovered.
      await dispatch(reconcileProject(stored)).catch(() => {});
    }
    await saveRecords();
  };
