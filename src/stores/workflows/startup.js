import {updateJob} from '../slices/jobs';
import {setOnline} from '../slices/network';
import {updateSettings} from '../slices/settings';
import {refreshEntitlement} from './entitlement';
import {pauseAllAudio} from './playback';
import {markInterruptedJobs, reconcileWithDisk} from './recovery';
import {runQueue} from './separation';

export const startApp =
  () =>
  async (dispatch, getState, {device, engine}) => {
    dispatch(
      updateSettings({lastDeviceRamMb: await device.getTotalMemoryMb()}),
    );
    dispatch(markInterruptedJobs());
    // The records are usable without it, and the next start tries again.
    await dispatch(reconcileWithDisk()).catch(() => {});

    engine.subscribeToProgress(event => dispatch(updateJob(event)));
    device.subscribeToAudioInterruptions(() => dispatch(pauseAllAudio()));
    device.subscribeToConnectivity(isOnline => {
      dispatch(setOnline(isOnline));
      dispatch(refreshEntitlement());
    });
    dispatch(runQueue());
  };
