import {createLeadEstimator} from '../../utils/leadEstimator';
import {updatePlayback} from '../slices/playback';
import {updateTake} from '../slices/takes';
import {stopPlayer} from './playback';
import {beginTake, deleteTake, finishTake} from './takes';

/**
 * Starts the microphone and then the `backing` transport, so that no note is
 * missed. Resolves `{save, discard}`; `save` resolves the take's id, or null when
 * it was too short to keep.
 */
export const startRecording =
  ({projectId, backing, onLevel, onFailure}) =>
  async (dispatch, getState, {recorder}) => {
    await dispatch(stopPlayer());
    const take = await dispatch(beginTake(projectId));
    const estimateLeadMs = createLeadEstimator();

    const handleProgress = ({recordedMs, levelDb}) => {
      onLevel(levelDb);
      const leadMs = estimateLeadMs(backing.getPositionMs(), recordedMs);
      if (leadMs !== null) {
        dispatch(updateTake({id: take.id, leadMs}));
      }
    };

    await backing.seek(0);
    try {
      await recorder.start(take.audioUri, {
        onProgress: handleProgress,
        onFailure,
      });
    } catch (error) {
      await dispatch(deleteTake(take.id));
      throw error;
    }
    dispatch(updatePlayback({isRecording: true}));
    await backing.play();

    const stop = async () => {
      // The file needs no closing write, so it is usable even if this fails.
      await recorder.stop().catch(() => {});
      await backing.pause();
      dispatch(updatePlayback({isRecording: false}));
    };
    return {
      save: async () => {
        await stop();
        return (await dispatch(finishTake(take.id))) ? take.id : null;
      },
      discard: async () => {
        await stop();
        await dispatch(deleteTake(take.id));
      },
    };
  };
