import fs from 'node:fs';
import {createAudioApi} from './audioApi.js';
import {createEventSource} from './eventSource.js';
import {createFileSystem} from './fileSystem.js';
import {createNativeEngine} from './nativeEngine.js';
import {createNitroSound} from './nitroSound.js';
import {createOrtApi} from './ortApi.js';
import {quickBase64} from './quickBase64.js';

const createMocks = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));

/**
 * Resets the module registry and replaces the native side of each library, so
 * that modules required afterwards run as on `platform`. The libraries' own
 * JavaScript runs too, except where `jest.doMock` replaces it.
 */
export const installDoubles = (platform, directory) => {
  const dataDirectory = `${directory}/library`;
  const cachesDirectory = `${directory}/app caches`;
  [dataDirectory, cachesDirectory].forEach(path => fs.mkdirSync(path));

  const noisyAudioEvents = createEventSource();
  const nativeModules = {
    Onnxruntime: {},
    QuickBase64: quickBase64,
    ReactNativeKCKeepAwake: createMocks('activate', 'deactivate'),
    RNCNetInfo: createMocks(
      'addListener',
      'configure',
      'getCurrentState',
      'removeListeners',
    ),
    RNDocumentPicker: createMocks(
      'isKnownType',
      'keepLocalCopy',
      'pick',
      'saveDocument',
      'writeDocuments',
    ),
    RNFSManager: createFileSystem(cachesDirectory),
    RNShare: {...createMocks('isBase64File', 'open'), getConstants: () => ({})},
    UnsungEngine: createNativeEngine(dataDirectory),
    ...(platform === 'android' && {
      UnsungPlaybackAndroid: {
        ...createMocks('beginPlayback', 'endPlayback'),
        onAudioBecomingNoisy: noisyAudioEvents.subscribe,
      },
    }),
  };
  const audioApi = createAudioApi();
  const buildConfig = {};
  const deviceInfo = {
    ...createMocks('getPowerState', 'getTotalMemory', 'isHeadphonesConnected'),
    getVersion: () => '1.2.3',
  };
  const permissions = {
    ...require('react-native-permissions/mock'),
    ...createMocks('check', 'request'),
  };
  const sound = createNitroSound();

  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Object.assign(NativeModules, nativeModules);
  Platform.OS = platform;
  Platform.select = values =>
    values[platform] ?? values.native ?? values.default;
  global.OrtApi = createOrtApi();
  jest.doMock('@gorhom/bottom-sheet', () => ({}));
  jest.doMock('@react-native-async-storage/async-storage', () => ({}));
  jest.doMock('react-native-audio-api', () => audioApi);
  jest.doMock('react-native-config', () => buildConfig);
  jest.doMock('react-native-device-info', () => deviceInfo);
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: {createHybridObject: () => sound},
  }));
  jest.doMock('react-native-permissions', () => permissions);

  return {
    audioApi,
    buildConfig,
    cachesDirectory,
    dataDirectory,
    deviceInfo,
    nativeModules,
    noisyAudioEvents,
    permissions,
    sound,
  };
};
