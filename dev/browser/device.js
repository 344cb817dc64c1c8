import {getSwitch, setSwitch, subscribeToWindowEvents} from './switches.js';

const getMicrophonePermission = async () => {
  if (getSwitch('microphone') === 'denied') {
    return 'denied';
  }
  const {state} = await navigator.permissions.query({name: 'microphone'});
  return state === 'prompt' ? 'undetermined' : state;
};

const requestMicrophonePermission = async () => {
  const permission = await getMicrophonePermission();
  if (permission !== 'undetermined') {
    return permission;
  }
  const stream = await navigator.mediaDevices
    .getUserMedia({audio: true})
    .catch(() => null);
  stream?.getTracks().forEach(track => track.stop());
  return stream ? 'granted' : 'denied';
};

const subscribeToConnectivity = listener => {
  const report = () =>
    listener(navigator.onLine && getSwitch('network') === 'online');
  report();
  return subscribeToWindowEvents(
    ['online', 'offline', 'switch.network'],
    report,
  );
};

export const createBrowserDevice = () => {
  let pendingWakeLock = null;
  const setKeepAwake = isEnabled => {
    document.documentElement.dataset.keepAwake = isEnabled;
    pendingWakeLock?.then(wakeLock => wakeLock?.release());
    // A hidden tab is refused the lock.
    pendingWakeLock = isEnabled
      ? navigator.wakeLock.request().catch(() => null)
      : null;
  };

  return {
    appVersion: import.meta.env.APP_VERSION,
    getTotalMemoryMb: async () => Number(getSwitch('memory')),
    getBatteryState: async () => ({
      level: getSwitch('battery') === 'full' ? 1 : 0.1,
      isCharging: getSwitch('battery') === 'low, charging',
    }),
    hasHeadphones: async () => getSwitch('headphones') === 'connected',
    subscribeToConnectivity,
    subscribeToAudioInterruptions: listener =>
      subscribeToWindowEvents(['audiointerruption'], listener),
    getMicrophonePermission,
    requestMicrophonePermission,
    // Stands for a trip to the system settings that allows the microphone.
    openSystemSettings: async () => {
      setSwitch('microphone', 'browser');
      document.dispatchEvent(new Event('visibilitychange'));
    },
    setKeepAwake,
  };
};
