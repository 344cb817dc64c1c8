import {createEventSource} from './eventSource.js';

/** react-native-audio-api; `state` holds what it has told the system. */
export const createAudioApi = () => {
  const state = {
    hasAudioFocus: false,
    isNotificationShown: false,
    isSessionActive: false,
    sessionOptions: null,
  };
  const events = {
    interruption: createEventSource(),
    playbackNotificationPause: createEventSource(),
    routeChange: createEventSource(),
  };
  const subscribe = (name, listener) => events[name].subscribe(listener);

  class AudioContext {
    constructor({sampleRate}) {
      this.sampleRate = sampleRate;
    }

    async close() {}
  }

  return {
    state,
    events,
    AudioContext,
    AudioManager: {
      addSystemEventListener: subscribe,
      getDevicesInfo: jest.fn(async () => ({
        currentOutputs: [{category: 'Speaker'}],
      })),
      observeAudioInterruptions: isEnabled => {
        state.hasAudioFocus = isEnabled;
      },
      setAudioSessionOptions: options => {
        state.sessionOptions = options;
      },
      setAudioSessionActivity: jest.fn(async isActive => {
        state.isSessionActive = isActive;
      }),
    },
    PlaybackNotificationManager: {
      addEventListener: subscribe,
      enableControl: async () => {
        // Natively this is the same call as `show`.
        state.isNotificationShown = true;
      },
      show: async () => {
        state.isNotificationShown = true;
      },
      hide: async () => {
        state.isNotificationShown = false;
      },
    },
  };
};
