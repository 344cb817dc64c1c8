import {Platform} from 'react-native';
import {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
  createSound,
} from 'react-native-nitro-sound';
import {RECORDER_CLIENT} from './audioSession.js';

const STALL_TIMEOUT_MS = 3000;

const FORMATS = {
  android: {
    fileExtension: 'aac',
    settings: {
      AudioSourceAndroid: AudioSourceAndroidType.MIC,
      OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
      AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
      AudioSamplingRate: 44100,
      AudioChannels: 1,
      AudioEncodingBitRate: 192000,
    },
  },
  // Without settings, the patched library records 44.1 kHz 16-bit mono PCM.
  ios: {fileExtension: 'caf', settings: undefined},
};

/**
 * react-native-nitro-sound reports no error during a recording, so a file that
 * stops growing is the only sign of a lost microphone or a full disk.
 */
const watchFileGrowth = (getSize, onStall) => {
  let isWatching = true;
  let previousSize = 0;
  let timer;
  const checkSize = async () => {
    const size = await getSize().catch(() => 0);
    if (!isWatching) {
      return;
    }
    if (size > previousSize) {
      previousSize = size;
      timer = setTimeout(checkSize, STALL_TIMEOUT_MS);
    } else {
      onStall();
    }
  };
  timer = setTimeout(checkSize, STALL_TIMEOUT_MS);
  return () => {
    isWatching = false;
    clearTimeout(timer);
  };
};

export const createRecorder = ({audioSession, files, resolvePath}) => {
  const sound = createSound();
  const {fileExtension, settings} = Platform.select(FORMATS);
  let stopWatching;

  const start = async (uri, {onProgress, onFailure}) => {
    const path = resolvePath(uri);
    const isMeteringEnabled = true;
    sound.addRecordBackListener(({currentPosition, currentMetering}) =>
      onProgress({recordedMs: currentPosition, levelDb: currentMetering}),
    );
    await audioSession.acquire(RECORDER_CLIENT, () =>
      sound.startRecorder(path, settings, isMeteringEnabled),
    );
    stopWatching = watchFileGrowth(() => files.getSize(path), onFailure);
  };

  const stop = async () => {
    stopWatching?.();
    sound.removeRecordBackListener();
    try {
      await sound.stopRecorder();
    } finally {
      audioSession.release(RECORDER_CLIENT);
    }
  };

  return {fileExtension, start, stop};
};
