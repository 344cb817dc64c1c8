import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import packageJson from '../../package.json';
import {createNativeEngine} from '../phone/doubles/nativeEngine.js';
import {
  ROOT_DIRECTORY,
  findCaptures,
  readSource,
  runReactNativeScript,
} from './repository.js';

const KOTLIN_DIRECTORY = 'engine/android/src/main/java/app/unsung/engine';
const EMITTER_PATTERN = /\b(emitOn\w+)/g;

const removeWhitespace = text => text.replace(/\s/g, '');

describe('autolinking', () => {
  let dependencies;
  beforeAll(async () => {
    const output = await runReactNativeScript('cli.js', ['config']);
    dependencies = JSON.parse(output).dependencies;
  });

  const nativePackageNames = Object.keys(packageJson.dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs.existsSync(path.join(ROOT_DIRECTORY, 'node_modules', name, 'android')),
  );

  test.each(['unsung-engine', ...nativePackageNames])('links %s', name => {
    expect(dependencies[name].platforms).toMatchObject({
      android: {sourceDir: expect.any(String)},
      ios: {podspecPath: expect.any(String)},
    });
  });
});

describe('the interfaces that codegen derives from the specs', () => {
  let outputDirectory;
  beforeAll(async () => {
    outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'unsung-codegen-'));
    for (const platform of ['android', 'ios']) {
      await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
      ]);
    }
  });
  afterAll(() => fs.rmSync(outputDirectory, {recursive: true}));

  const readGeneratedFile = fileName => {
    const relativePath = fs
      .readdirSync(outputDirectory, {recursive: true})
      .find(entry => path.basename(entry) === fileName);
    return readSource(path.join(outputDirectory, relativePath));
  };

  const getExpectedKotlinSignatures = javaSource => {
    const toKotlinType = type => type.replace('double', 'Double');
    const methods = javaSource.matchAll(/abstract (\w+) (\w+)\((.*)\);/g);
    return [...methods].map(([, returnType, name, javaParameters]) => {
      const parameters = javaParameters.replace(
        /(\w+) (\w+)/g,
        (match, type, parameter) => `${parameter}: ${toKotlinType(type)}`,
      );
      const result =
        returnType === 'void' ? ' {' : `: ${toKotlinType(returnType)}`;
      return `override fun ${name}(${parameters})${result}`;
    });
  };

  describe.each(['UnsungEngine', 'UnsungPlaybackAndroid'])('%s', name => {
    const readSpec = () => readGeneratedFile(`Native${name}Spec.java`);
    const source = readSource(`${KOTLIN_DIRECTORY}/${name}Module.kt`);

    test('Kotlin implements every method', () => {
      expect.hasAssertions();
      for (const signature of getExpectedKotlinSignatures(readSpec())) {
        expect(source).toContain(signature);
      }
    });

    test('Kotlin emits every event', () => {
      expect(findCaptures(source, EMITTER_PATTERN)).toEqual(
        findCaptures(readSpec(), EMITTER_PATTERN),
      );
    });
  });

  describe('UnsungEngine on iOS', () => {
    const readSpec = () => readGeneratedFile('UnsungEngineSpec.h');
    const source = readSource('engine/ios/UnsungEngine.mm');

    test('Objective-C implements every method', () => {
      expect.hasAssertions();
      const protocols = findCaptures(readSpec(), /@protocol(.*?)@end/gs).join();
      for (const signature of findCaptures(protocols, /^(- [^;]+);/gm)) {
        expect(removeWhitespace(source)).toContain(
          `${removeWhitespace(signature)}{`,
        );
      }
    });

    test('Objective-C emits every event', () => {
      expect(findCaptures(source, EMITTER_PATTERN)).toEqual(
        findCaptures(readSpec(), EMITTER_PATTERN),
      );
    });

    test('the class is registered under the name of the spec', () => {
      const [className] = findCaptures(source, /@implementation (\w+)/g);
      expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
        `@"UnsungEngine": @"${className}"`,
      );
    });
  });

  test("the phone tests' double has exactly the members of the spec", () => {
    const spec = readGeneratedFile('NativeUnsungEngineSpec.java');
    const expectedNames = [
      ...findCaptures(spec, /abstract \w+ (\w+)\(/g),
      ...findCaptures(spec, /invoke\("(\w+)"/g),
    ];
    expect(Object.keys(createNativeEngine(outputDirectory)).sort()).toEqual(
      expectedNames.sort(),
    );
  });
});

// Codegen passes objects as untyped maps, so no compiler checks their keys.
test.each([
  [`${KOTLIN_DIRECTORY}/UnsungEngineModule.kt`, /\.put\w+\("(\w+)"/g],
  ['engine/ios/UnsungEngine.mm', /@"(\w+)" :/g],
])('%s uses the object keys of the spec', (sourcePath, keyPattern) => {
  const spec = readSource('engine/phone/specs/NativeUnsungEngine.js');
  const objectTypes = findCaptures(spec, /\{(\w+: .*)\}/g).join();
  expect(findCaptures(readSource(sourcePath), keyPattern)).toEqual(
    findCaptures(objectTypes, /(\w+):/g),
  );
});
