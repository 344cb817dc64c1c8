import {setUpPhone} from './setUpPhone.js';

jest.useFakeTimers();
const phone = setUpPhone('ios');

test.each([
  [2.8, 3072],
  [3.6, 4096],
  [4, 4096],
  [7.3, 8192],
])(
  'a reported %d GB is %i MB of installed RAM',
  async (reportedGb, expected) => {
    phone.deviceInfo.getTotalMemory.mockResolvedValue(reportedGb * 1024 ** 3);
    expect(await phone.services.device.getTotalMemoryMb()).toBe(expected);
  },
);

test.each([
  [0.1, 'unplugged', {level: 0.1, isCharging: false}],
  [0.1, 'charging', {level: 0.1, isCharging: true}],
  [1, 'full', {level: 1, isCharging: true}],
  [-1, 'unknown', {level: null, isCharging: false}],
])(
  'battery level %d, %s is %j',
  async (batteryLevel, batteryState, expected) => {
    phone.deviceInfo.getPowerState.mockResolvedValue({
      batteryLevel,
      batteryState,
    });
    expect(await phone.services.device.getBatteryState()).toEqual(expected);
  },
);

test.each([
  ['Headphones', true, true],
  ['USBAudio', false, true],
  ['Speaker', false, false],
])(
  'hasHeadphones for the output %s',
  async (category, isDetected, expected) => {
    phone.deviceInfo.isHeadphonesConnected.mockResolvedValue(isDetected);
    phone.audioApi.AudioManager.getDevicesInfo.mockResolvedValue({
      currentOutputs: [{category}],
    });
    expect(await phone.services.device.hasHeadphones()).toBe(expected);
  },
);

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('a checked microphone status of %s is %s', async (status, expected) => {
  phone.permissions.check.mockResolvedValue(status);
  expect(await phone.services.device.getMicrophonePermission()).toBe(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('a requested microphone status of %s is %s', async (status, expected) => {
  phone.permissions.request.mockResolvedValue(status);
  const {device} = phone.services;
  expect(await device.requestMicrophonePermission()).toBe(expected);
});

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('setKeepAwake(%s) calls %s', (isEnabled, method) => {
  phone.services.device.setKeepAwake(isEnabled);
  expect(phone.nativeModules.ReactNativeKCKeepAwake[method]).toHaveBeenCalled();
});

describe('subscribeToConnectivity', () => {
  const getFirstState = isConnected => {
    phone.nativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
      isConnected,
    });
    return new Promise(phone.services.device.subscribeToConnectivity);
  };

  test.each([
    [true, true],
    [false, false],
    [null, false],
  ])('reports isConnected %s as %s', async (isConnected, expected) => {
    expect(await getFirstState(isConnected)).toBe(expected);
  });

  test('makes no request', async () => {
    const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
    await getFirstState(true);
    expect(fetch).not.toHaveBeenCalled();
  });
});
