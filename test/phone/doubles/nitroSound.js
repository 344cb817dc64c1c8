const createAsyncMock = () => jest.fn().mockResolvedValue('');

/** The hybrid object of react-native-nitro-sound: one listener per event. */
export const createNitroSound = () => {
  const listeners = {};
  return {
    listeners,
    startPlayer: createAsyncMock(),
    pausePlayer: createAsyncMock(),
    resumePlayer: createAsyncMock(),
    seekToPlayer: createAsyncMock(),
    stopPlayer: createAsyncMock(),
    startRecorder: createAsyncMock(),
    stopRecorder: createAsyncMock(),
    addPlayBackListener: listener => {
      listeners.onPlayback = listener;
    },
    addPlaybackEndListener: listener => {
      listeners.onPlaybackEnd = listener;
    },
    addRecordBackListener: listener => {
      listeners.onRecording = listener;
    },
    removeRecordBackListener: () => {
      delete listeners.onRecording;
    },
  };
};
