import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useDispatch} from 'react-redux';
import {startRecording} from '../stores/workflows/recording';
import {clamp} from '../utils/clamp';
import {useBacking} from './useBacking';
import {
  useAppStateChange,
  useKeepAwake,
  useMicrophonePermission,
} from './useDevice';
import {useNotify} from './useNotify';

const COUNT_IN_START = 3;
const COUNT_IN_STEP_MS = 800;
const METER_FLOOR_DB = -55;

/**
 * Records a take over the backing. `phase` goes through idle, counting, starting,
 * recording and saving. Whatever stops the backing or the microphone saves the take.
 */
export const useTakeRecorder = (project, {loopRange, onSaved}) => {
  const dispatch = useDispatch();
  const {showError, showInfo} = useNotify();
  const microphone = useMicrophonePermission();
  const [phase, setPhase] = useState('idle');
  const [count, setCount] = useState(COUNT_IN_START);
  const level = useSharedValue(0);
  // A promise, so that a stop can arrive while the microphone is still starting.
  const sessionRef = useRef(null);

  const endSession = async action => {
    const pendingSession = sessionRef.current;
    sessionRef.current = null;
    const session = await pendingSession?.catch(() => null);
    return session?.[action]().catch(error =>
      showError("Couldn't save the take", error),
    );
  };

  const stop = async () => {
    if (!sessionRef.current) {
      setPhase(current => (current === 'counting' ? 'idle' : current));
      return;
    }
    setPhase('saving');
    const takeId = await endSession('save');
    level.set(0);
    setPhase('idle');
    if (takeId) {
      onSaved(takeId);
    } else if (takeId === null) {
      showInfo('That take was too short to keep');
    }
  };

  const backing = useBacking(project, {
    loopRange,
    onHalt: () => sessionRef.current && stop(),
  });

  const startCountIn = async () => {
    await backing.pause();
    backing.seek(0);
    setCount(COUNT_IN_START);
    setPhase('counting');
  };

  const record = useEffectEvent(async () => {
    setPhase('starting');
    sessionRef.current = dispatch(
      startRecording({
        projectId: project.id,
        backing,
        onLevel: levelDb =>
          level.set(clamp(1 - levelDb / METER_FLOOR_DB, 0, 1)),
        onFailure: stop,
      }),
    );
    try {
      await sessionRef.current;
      setPhase(current => (current === 'starting' ? 'recording' : current));
    } catch (error) {
      sessionRef.current = null;
      setPhase('idle');
      showError("Couldn't start recording", error);
    }
  });

  useEffect(() => {
    if (phase !== 'counting') {
      return undefined;
    }
    const timer = setTimeout(
      () => (count > 1 ? setCount(count - 1) : record()),
      COUNT_IN_STEP_MS,
    );
    return () => clearTimeout(timer);
  }, [phase, count]);

  const saveOnUnmount = useEffectEvent(() => {
    endSession('save');
  });
  useEffect(() => () => saveOnUnmount(), []);
  useAppStateChange('background', stop);
  useKeepAwake(phase !== 'idle');

  return {
    phase,
    count,
    level,
    backing,
    microphone,
    stop,
    start: async () => (await microphone.request()) && startCountIn(),
    restart: async () => {
      setPhase('starting');
      await endSession('discard');
      await startCountIn();
    },
  };
};
