import {
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import {NativePlaybackAndroid} from '../engine/phone/index.js';

export const subscribeToAudioInterruptions = listener => {
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({type}) => {
      if (type === 'began') {
        listener();
      }
    }),
    // react-native-audio-api reports route changes only on iOS.
    AudioManager.addSystemEventListener('routeChange', ({reason}) => {
      if (reason === 'OldDeviceUnavailable') {
        listener();
      }
    }),
    NativePlaybackAndroid?.onAudioBecomingNoisy(() => listener()),
    PlaybackNotificationManager.addEventListener(
      'playbackNotificationPause',
      () => listener(),
    ),
  ];
  return () => subscriptions.forEach(subscription => subscription?.remove());
};
