import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {keepScreenAwake} from '../stores/workflows/playback';
import {isBatteryLow} from '../utils/separationRules';

// Android sends no event when Bluetooth headphones connect.
const DEVICE_POLL_MS = 2000;

export const useKeepAwake = isEnabled => {
  const dispatch = useDispatch();
  useEffect(
    () => (isEnabled ? dispatch(keepScreenAwake()) : undefined),
    [dispatch, isEnabled],
  );
};

/** Calls `callback` each time the app enters `targetState`. */
export const useAppStateChange = (targetState, callback) => {
  const handleChange = useEffectEvent(
    state => state === targetState && callback(),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      handleChange(state),
    );
    return () => subscription.remove();
  }, []);
};

const useDeviceState = getterName => {
  const {device} = useServices();
  return useQuery({
    queryKey: ['device', getterName],
    queryFn: () => device[getterName](),
    refetchInterval: DEVICE_POLL_MS,
    enabled: useIsFocused(),
  }).data;
};

export const useIsBatteryLow = () => {
  const batteryState = useDeviceState('getBatteryState');
  return Boolean(batteryState) && isBatteryLow(batteryState);
};

export const useLacksHeadphones = () =>
  useDeviceState('hasHeadphones') === false;

export const useMicrophonePermission = () => {
  const {device} = useServices();
  const [permission, setPermission] = useState('undetermined');

  // Android reports a refusal only to a request, so a check cannot undo one.
  const refresh = async () => {
    const status = await device.getMicrophonePermission();
    setPermission(current => (status === 'undetermined' ? current : status));
  };
  useAppStateChange('active', refresh);
  useEffect(() => {
    device.getMicrophonePermission().then(setPermission);
  }, [device]);

  const request = async () => {
    const status = await device.requestMicrophonePermission();
    setPermission(status);
    return status === 'granted';
  };
  return {
    isDenied: permission === 'denied',
    request,
    openSettings: () => device.openSystemSettings(),
  };
};
