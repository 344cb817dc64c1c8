import uuid from 'react-native-uuid';
import {getInitialMix} from '../../utils/takeRules';
import {MIN_KEPT_MS} from '../../utils/trim';
import {selectProject, selectTake, selectTakes} from '../selectors';
import {addTake, createTake, removeTake, updateTake} from '../slices/takes';
import {saveChange} from './records';

export const registerTake =
  ({projectId, takeId, audioUri}) =>
  (dispatch, getState) => {
    const numbers = selectTakes(getState(), projectId).map(take => take.number);
    const take = createTake(
      {id: takeId, audioUri, number: Math.max(0, ...numbers) + 1},
      selectProject(getState(), projectId),
    );
    dispatch(addTake(take));
    return take;
  };

/** Stores the take before it is sung, so that a kill keeps its key and tempo. */
export const beginTake =
  projectId =>
  async (dispatch, getState, {engine, recorder, saveRecords}) => {
    const takeId = uuid.v4();
    const audioUri = await engine.createTakeUri({
      projectId,
      takeId,
      fileExtension: recorder.fileExtension,
    });
    const take = dispatch(registerTake({projectId, takeId, audioUri}));
    await saveRecords();
    return take;
  };

export const deleteTake =
  takeId =>
  async (dispatch, getState, {engine}) => {
    await engine.deleteTake(selectTake(getState(), takeId).audioUri);
    await dispatch(saveChange(removeTake(takeId)));
  };

/**
 * Measures, aligns and levels a recorded take. Resolves false when it was too
 * short to keep.
 */
export const finishTake =
  takeId =>
  async (dispatch, getState, {engine}) => {
    const {projectId, audioUri, leadMs, tempo} = selectTake(getState(), takeId);
    const project = selectProject(getState(), projectId);
    const recordedMs = await engine.measureRecordingMs(audioUri);
    const durationMs = Math.round(
      Math.min(recordedMs + leadMs, project.durationMs / tempo),
    );
    if (recordedMs === 0 || durationMs < MIN_KEPT_MS) {
      await dispatch(deleteTake(takeId));
      return false;
    }

    // The take is kept even when the comparison fails, on a full disk say.
    const match = await engine
      .matchTake({audioUri, vocalsUri: project.vocalsUri, leadMs, tempo})
      .catch(() => ({delayMs: null, levelRatio: null}));
    await dispatch(
      saveChange(
        updateTake({
          id: takeId,
          durationMs,
          trimEndMs: durationMs,
          ...getInitialMix(match),
        }),
      ),
    );
    return true;
  };
