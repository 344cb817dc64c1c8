import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {findUnguardedGlobals} from './bundleGlobals.js';
import {MISSING_MEMBER_PATTERN, isKnownGlobal} from './knownGlobals.js';
import {
  ROOT_DIRECTORY,
  readSource,
  runProgram,
  runReactNativeScript,
} from './repository.js';

const PLATFORMS = ['android', 'ios'];
const BUILD_TIMEOUT_MS = 15 * 60 * 1000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[os.platform()],
  'hermesc',
);

let outputDirectory;
const getOutputPath = (platform, extension) =>
  path.join(outputDirectory, `${platform}.${extension}`);

// The same steps and options as the Gradle and Xcode release builds.
const buildBundle = async platform => {
  await runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${getOutputPath(platform, 'js')}`,
    `--sourcemap-output=${getOutputPath(platform, 'map')}`,
  ]);
  await runProgram(HERMESC_PATH, [
    ...['-O', '-w', '-emit-binary', '-out', getOutputPath(platform, 'hbc')],
    getOutputPath(platform, 'js'),
  ]);
};

beforeAll(async () => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'unsung-bundles-'));
  await Promise.all(PLATFORMS.map(buildBundle));
}, BUILD_TIMEOUT_MS);
afterAll(() => fs.rmSync(outputDirectory, {recursive: true}));

describe.each(PLATFORMS)('the %s release bundle', platform => {
  let sourceMap;
  let appSourcePaths;
  beforeAll(() => {
    sourceMap = JSON.parse(readSource(getOutputPath(platform, 'map')));
    appSourcePaths = sourceMap.sources
      .filter(source => source.startsWith(ROOT_DIRECTORY))
      .map(source => path.relative(ROOT_DIRECTORY, source))
      .filter(source => !source.startsWith('node_modules'));
  });

  test('compiles to Hermes bytecode', () => {
    const bytecode = fs.readFileSync(getOutputPath(platform, 'hbc'));
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('holds the app and nothing from dev/, test/ or bench/', () => {
    const topLevelNames = appSourcePaths.map(
      source => source.split(path.sep)[0],
    );
    expect(new Set(topLevelNames)).toEqual(
      new Set(['app.json', 'engine', 'index.js', 'platform', 'src']),
    );
  });

  test('uses no global that Hermes and React Native lack', () => {
    const code = readSource(getOutputPath(platform, 'js'));
    const globals = findUnguardedGlobals(code, sourceMap);
    expect(globals).toContainEqual(expect.objectContaining({name: 'Promise'}));
    expect(globals.filter(reference => !isKnownGlobal(reference))).toEqual([]);
  });

  test("uses no missing built-in method in the app's own code", () => {
    expect(
      appSourcePaths.filter(source =>
        MISSING_MEMBER_PATTERN.test(readSource(source)),
      ),
    ).toEqual([]);
  });
});
