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

const BUILD_TIMEOUT_MS = 15 * 60 * 1000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[os.platform()],
  'hermesc',
);

// The steps of the Gradle and Xcode release builds, without hermesc's slow
// optimizer.
const buildBundle = async (platform, getOutputPath) => {
  await runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${getOutputPath('js')}`,
    `--sourcemap-output=${getOutputPath('map')}`,
  ]);
  await runProgram(HERMESC_PATH, [
    ...['-O0', '-w', '-emit-binary', '-out', getOutputPath('hbc')],
    getOutputPath('js'),
  ]);
};

export const describeReleaseBundle = platform => {
  let outputDirectory;
  let sourceMap;
  let appSourcePaths;
  const getOutputPath = extension =>
    path.join(outputDirectory, `bundle.${extension}`);

  afterAll(() => fs.rmSync(outputDirectory, {recursive: true}));
  beforeAll(async () => {
    outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'unsung-bundle-'));
    await buildBundle(platform, getOutputPath);
    sourceMap = JSON.parse(readSource(getOutputPath('map')));
    appSourcePaths = sourceMap.sources
      .filter(source => source.startsWith(ROOT_DIRECTORY))
      .map(source => path.relative(ROOT_DIRECTORY, source))
      .filter(source => !source.startsWith('node_modules'));
  }, BUILD_TIMEOUT_MS);

  test('compiles to Hermes bytecode', () => {
    const bytecode = fs.readFileSync(getOutputPath('hbc'));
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
    const code = readSource(getOutputPath('js'));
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
};
