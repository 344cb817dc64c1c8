import {AppRegistry, Platform} from 'react-native';
import {
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import appConfig from '../app.json';
import {NativePlaybackAndroid} from '../engine/phone/index.js';

export const RECORDER_CLIENT = 'recorder';

const HEADLESS_TASK_KEY = 'playback';
// A seek or a change of track releases the session and acquires it again; the
// delay keeps the notification from flickering.
const RELEASE_DELAY_MS = 1000;

const PLAYBACK_OPTIONS = {iosCategory: 'playback', iosMode: 'default'};
// A2DP keeps Bluetooth headphones at full quality and records with the phone's
// microphone; HFP would reduce both to call quality.
const RECORDING_OPTIONS = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
};

// Android runs timers in the background only during a headless task.
// `NativePlaybackAndroid` starts and finishes this one.
const runHeadlessTask = () => new Promise(() => {});
AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => runHeadlessTask);

const showNotification = async () => {
  await PlaybackNotificationManager.show({
    title: appConfig.displayName,
    state: 'playing',
  });
  // Only pause is offered. Android starts with no control, iOS with all.
  const controls = Platform.select({
    android: {pause: true},
    ios: {
      nextTrack: false,
      previousTrack: false,
      seekTo: false,
      skipBackward: false,
      skipForward: false,
    },
  });
  await Promise.all(
    Object.entries(controls).map(([name, isEnabled]) =>
      PlaybackNotificationManager.enableControl(name, isEnabled),
    ),
  );
};

const beginPlayback = async sessionOptions => {
  NativePlaybackAndroid?.beginPlayback(HEADLESS_TASK_KEY);
  // On Android these two take the audio focus and start a foreground service.
  AudioManager.observeAudioInterruptions(true);
  await showNotification();
  AudioManager.setAudioSessionOptions(sessionOptions);
  await AudioManager.setAudioSessionActivity(true);
};

// The iOS session stays active, like that of a paused music player.
const endPlayback = () => {
  PlaybackNotificationManager.hide();
  AudioManager.observeAudioInterruptions(false);
  NativePlaybackAndroid?.endPlayback();
};

/**
 * The one owner of the iOS audio session and of Android's audio focus. A
 * `client` is any key; it holds the session while it plays or records.
 */
export const createAudioSession = () => {
  const clients = new Set();
  let releaseTimer;

  const release = client => {
    if (clients.delete(client) && clients.size === 0) {
      releaseTimer = setTimeout(endPlayback, RELEASE_DELAY_MS);
    }
  };

  /** Runs `startAudio` in the active session; a failure releases `client`. */
  const acquire = async (client, startAudio) => {
    clearTimeout(releaseTimer);
    clients.add(client);
    try {
      await beginPlayback(
        clients.has(RECORDER_CLIENT) ? RECORDING_OPTIONS : PLAYBACK_OPTIONS,
      );
      return await startAudio();
    } catch (error) {
      release(client);
      throw error;
    }
  };

  return {acquire, release};
};
