import fs from 'node:fs';
import appConfig from '../../app.json';
import {GRAPH_BUILDERS} from '../../models/graphs.js';
import packageJson from '../../package.json';
import {ROOT_DIRECTORY, findCaptures, readSource} from './repository.js';

const MODEL_NAMES = Object.keys(GRAPH_BUILDERS).sort();
const ONNX_DIRECTORY = 'node_modules/onnxruntime-react-native';
const ONNX_VERSION = packageJson.dependencies['onnxruntime-react-native'];

describe('the Android project', () => {
  const manifest = readSource('android/app/src/main/AndroidManifest.xml');

  test('starts the registered component', () => {
    expect(
      readSource(
        'android/app/src/main/java/app/unsung/karaoke/MainActivity.kt',
      ),
    ).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
  });

  test('bundles every graph', () => {
    const buildScript = readSource('android/app/build.gradle');
    expect(findCaptures(buildScript, /"(\w+)\.onnx"/g).sort()).toEqual(
      MODEL_NAMES,
    );
  });

  test('requests only the permissions that the app uses', () => {
    expect(findCaptures(manifest, /permission\.(\w+)" \/>/g)).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'RECORD_AUDIO',
    ]);
  });

  test('disables cloud backup', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('pins ONNX Runtime to the version of its binding', () => {
    expect(readSource(`${ONNX_DIRECTORY}/android/build.gradle`)).toContain(
      `onnxruntime-android:${ONNX_VERSION}@aar`,
    );
  });
});

describe('the iOS project', () => {
  const project = readSource('ios/Unsung.xcodeproj/project.pbxproj');

  test('starts the registered component', () => {
    expect(readSource('ios/Unsung/AppDelegate.swift')).toContain(
      `withModuleName: "${appConfig.name}"`,
    );
  });

  test('bundles every graph', () => {
    const names = findCaptures(project, /(\w+)\.onnx in Resources \*\/,/g);
    expect(names.sort()).toEqual(MODEL_NAMES);
  });

  test('registers every font', () => {
    const infoPlist = readSource('ios/Unsung/Info.plist');
    const fontNames = fs
      .readdirSync(`${ROOT_DIRECTORY}/assets/fonts`)
      .filter(name => name.endsWith('.ttf'));
    expect(findCaptures(infoPlist, />fonts\/(.+)</g)).toEqual(fontNames);
  });

  test('has the version of package.json', () => {
    const versions = findCaptures(project, /MARKETING_VERSION = (.+);/g);
    expect(new Set(versions)).toEqual(new Set([packageJson.version]));
  });

  test('pins ONNX Runtime to the version of its binding', () => {
    expect(
      readSource(`${ONNX_DIRECTORY}/onnxruntime-react-native.podspec`),
    ).toContain(`"onnxruntime-c", "${ONNX_VERSION}"`);
  });
});
