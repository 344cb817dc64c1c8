import {PLATFORMS, setUpPhone} from './setUpPhone.js';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const RECORDER_CALLBACKS = {onProgress: jest.fn(), onFailure: jest.fn()};
const HELD_STATE = {hasAudioFocus: true, isNotificationShown: true};
const RELEASED_STATE = {hasAudioFocus: false, isNotificationShown: false};

describe.each(PLATFORMS)('on %s', platform => {
  const phone = setUpPhone(platform);
  const getSettledState = () => {
    jest.runOnlyPendingTimers();
    return phone.audioApi.state;
  };

  test('launching the app does not interrupt other audio', () => {
    phone.services.device.subscribeToAudioInterruptions(jest.fn());
    expect(getSettledState()).toMatchObject({
      ...RELEASED_STATE,
      isSessionActive: false,
    });
  });

  test('changing the track keeps the session', async () => {
    await phone.services.player.play('a.wav');
    await phone.services.player.play('b.wav');
    expect(getSettledState()).toMatchObject(HELD_STATE);
  });

  test.each(['pause', 'stop'])('%s releases the session', async method => {
    await phone.services.player.play('a.wav');
    await phone.services.player[method]();
    expect(getSettledState()).toMatchObject(RELEASED_STATE);
  });

  test('the end of the file releases the session', async () => {
    await phone.services.player.play('a.wav');
    phone.sound.listeners.onPlaybackEnd();
    expect(getSettledState()).toMatchObject(RELEASED_STATE);
  });

  test('resume acquires the session again', async () => {
    await phone.services.player.play('a.wav');
    await phone.services.player.pause();
    jest.runOnlyPendingTimers();
    await phone.services.player.resume();
    expect(getSettledState()).toMatchObject(HELD_STATE);
  });

  test('a failure to start releases the session', async () => {
    phone.sound.startPlayer.mockRejectedValue(new Error('Missing file'));
    await expect(phone.services.player.play('a.wav')).rejects.toThrow(
      'Missing',
    );
    expect(getSettledState()).toMatchObject(RELEASED_STATE);
  });
});

describe('the headless task on Android', () => {
  const phone = setUpPhone('android');

  test('playback starts a task that is registered', async () => {
    const warn = jest.spyOn(console, 'warn');
    await phone.services.player.play('a.wav');
    const {beginPlayback} = phone.nativeModules.UnsungPlaybackAndroid;
    const [taskKey] = beginPlayback.mock.lastCall;
    require('react-native').AppRegistry.startHeadlessTask(1, taskKey, {});
    expect(warn).not.toHaveBeenCalled();
  });

  test('the task ends after playback', async () => {
    await phone.services.player.play('a.wav');
    await phone.services.player.stop();
    jest.runOnlyPendingTimers();
    const {endPlayback} = phone.nativeModules.UnsungPlaybackAndroid;
    expect(endPlayback).toHaveBeenCalledTimes(1);
  });
});

describe("the live mixer's context on iOS", () => {
  const phone = setUpPhone('ios');
  let audioSession;
  let recorder;
  const createContext = () =>
    require('../../platform/audioContext.js').createAudioContext(audioSession);

  beforeEach(() => {
    const {createAudioSession} = require('../../platform/audioSession.js');
    const {createRecorder} = require('../../platform/recorder.js');
    audioSession = createAudioSession();
    recorder = createRecorder({audioSession, resolvePath: uri => uri});
  });

  test('runs at 44.1 kHz', async () => {
    expect((await createContext()).sampleRate).toBe(44100);
  });

  test('keeps the recording category with A2DP during a take', async () => {
    await recorder.start('take.caf', RECORDER_CALLBACKS);
    await createContext();
    expect(phone.audioApi.state.sessionOptions).toMatchObject({
      iosCategory: 'playAndRecord',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    });
  });

  test('has an active playback session after a take', async () => {
    await recorder.start('take.caf', RECORDER_CALLBACKS);
    await recorder.stop();
    await createContext();
    expect(phone.audioApi.state).toMatchObject({
      isSessionActive: true,
      sessionOptions: {iosCategory: 'playback'},
    });
  });

  test('holds the session until the last context is closed', async () => {
    const contexts = [await createContext(), await createContext()];
    await contexts[0].close();
    jest.runOnlyPendingTimers();
    expect(phone.audioApi.state).toMatchObject(HELD_STATE);
    await contexts[1].close();
    jest.runOnlyPendingTimers();
    expect(phone.audioApi.state).toMatchObject(RELEASED_STATE);
  });
});
