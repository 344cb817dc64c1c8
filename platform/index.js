import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import LinearGradient from 'react-native-linear-gradient';
import {createEngine, createLiveMixer} from '../engine/index.js';
import {createPhoneRuntime} from '../engine/phone/index.js';
import {createLyricsProvider} from '../src/api/lyrics/index.js';
import {createAudioContext} from './audioContext.js';
import {createAudioSession} from './audioSession.js';
import {createDevice} from './device.js';
import {createFilePicker} from './filePicker.js';
import {createFileSharing} from './fileSharing.js';
import {createPlayer} from './player.js';
import {createRecorder} from './recorder.js';

/** The services of `<App>` on a phone; docs/interfaces.md is their contract. */
export const createPhoneServices = () => {
  const runtime = createPhoneRuntime();
  const engine = createEngine(runtime);
  const {files} = runtime;
  const resolvePath = uri => `${runtime.dataDirectory}/${uri}`;
  const audioSession = createAudioSession();
  const device = createDevice();
  const endpoint = Config.LYRICS_ENDPOINT;

  return {
    engine,
    createLiveMixer: () =>
      createLiveMixer({
        createAudioContext: () => createAudioContext(audioSession),
        engine,
      }),
    storage: AsyncStorage,
    files: {
      ...createFilePicker({files, resolvePath}),
      ...createFileSharing({resolvePath}),
    },
    device,
    player: createPlayer({audioSession, resolvePath}),
    recorder: createRecorder({audioSession, files, resolvePath}),
    components: {
      Gradient: LinearGradient,
      SheetTextInput: BottomSheetTextInput,
    },
    lyricsProvider: endpoint
      ? createLyricsProvider({endpoint, appVersion: device.appVersion})
      : undefined,
  };
};
