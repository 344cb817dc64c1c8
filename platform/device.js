import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import {AudioManager} from 'react-native-audio-api';
import DeviceInfo from 'react-native-device-info';
import {
  PERMISSIONS,
  RESULTS,
  check,
  openSettings,
  request,
} from 'react-native-permissions';
import {subscribeToAudioInterruptions} from './audioInterruptions.js';

const BYTES_PER_GB = 1024 ** 3;
const MB_PER_GB = 1024;

// The system omits reserved memory: a 4 GB phone reports about 3.7 GB.
const getTotalMemoryMb = async () =>
  Math.ceil((await DeviceInfo.getTotalMemory()) / BYTES_PER_GB) * MB_PER_GB;

const getBatteryState = async () => {
  const {batteryLevel, batteryState} = await DeviceInfo.getPowerState();
  return {
    level: batteryLevel >= 0 ? batteryLevel : null,
    isCharging: batteryState === 'charging' || batteryState === 'full',
  };
};

const hasUsbAudioOutput = async () => {
  const {currentOutputs} = await AudioManager.getDevicesInfo();
  return currentOutputs.some(({category}) => category === 'USBAudio');
};

// react-native-device-info does not detect USB headphones on iOS.
const hasHeadphones = async () =>
  (await DeviceInfo.isHeadphonesConnected()) ||
  (Platform.OS === 'ios' && hasUsbAudioOutput());

export const createDevice = () => {
  // By default NetInfo on iOS polls a Google address once it has a listener.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const microphonePermission = Platform.select({
    android: PERMISSIONS.ANDROID.RECORD_AUDIO,
    ios: PERMISSIONS.IOS.MICROPHONE,
  });

  return {
    appVersion: DeviceInfo.getVersion(),
    getTotalMemoryMb,
    getBatteryState,
    hasHeadphones,
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected === true),
      ),
    subscribeToAudioInterruptions,
    getMicrophonePermission: async () => {
      const status = await check(microphonePermission);
      // DENIED means that the prompt can still be shown; a refusal is BLOCKED.
      if (status === RESULTS.DENIED) {
        return 'undetermined';
      }
      return status === RESULTS.GRANTED ? 'granted' : 'denied';
    },
    requestMicrophonePermission: async () => {
      const status = await request(microphonePermission);
      return status === RESULTS.GRANTED ? 'granted' : 'denied';
    },
    openSystemSettings: () => openSettings('application'),
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  };
};
