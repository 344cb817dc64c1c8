import assert from 'node:assert/strict';
import {readRecords} from '../automation/storedRecords.js';

const MAX_LOST_RECORDING_MS = 1000;

const tapAll = async (app, names) => {
  for (const name of names) {
    await app.tap(name);
  }
};

/** "Kept" has stems and a take; the other two songs are only imported. */
export const createBaseLibrary = async app => {
  await app.importSong(app.createSongFile('Kept', 20));
  await app.separate();
  await app.tap('Sing');
  await app.record(2);
  await tapAll(app, ['Stop recording', 'Play mix', 'Back', 'Back']);
  for (const [name, seconds] of [
    ['Long', 120],
    ['Queued', 5],
  ]) {
    await app.importSong(app.createSongFile(name, seconds));
    await app.tap('Back');
  }
};

const recordTwoSeconds = async app => {
  await tapAll(app, [/^Kept/, 'Sing']);
  await app.record(2);
};

const assertTakeLength = ({dataDirectory}, sungMs) => {
  const take = readRecords(dataDirectory, 'takes').find(
    record => record.number === 2,
  );
  assert(
    take?.durationMs > sungMs - MAX_LOST_RECORDING_MS,
    `${take?.durationMs} of ${sungMs} ms were recovered`,
  );
};

export const SCENARIOS = [
  {
    name: 'import',
    maxDelayMs: 500,
    start: app => app.pickFile('Import song', app.createSongFile('New', 15)),
  },
  {
    name: 'separation',
    maxDelayMs: 3000,
    start: app =>
      tapAll(app, [/^Long/, 'Separate', 'Back', /^Queued/, 'Separate', 'Back']),
    assertOutcome: ({dataDirectory}) => {
      const getOutcome = title => {
        const project = readRecords(dataDirectory, 'projects').find(
          record => record.title === title,
        );
        return project.errorCode ?? project.status;
      };
      assert.match(getOutcome('Long'), /^(interrupted|separated)$/);
      assert.match(getOutcome('Queued'), /^(interrupted|separated)$/);
      assert.notDeepEqual(['Long', 'Queued'].map(getOutcome), [
        'interrupted',
        'interrupted',
      ]);
    },
  },
  {
    name: 'recording',
    maxDelayMs: 2000,
    start: recordTwoSeconds,
    assertOutcome: (app, delayMs) => assertTakeLength(app, 2000 + delayMs),
  },
  {
    name: 'saving a take',
    maxDelayMs: 700,
    start: app => recordTwoSeconds(app).then(() => app.tap('Stop recording')),
    assertOutcome: app => assertTakeLength(app, 2000),
  },
  {
    name: 'export',
    maxDelayMs: 900,
    start: app => tapAll(app, [/^Kept/, 'Export', 'Export MP3']),
  },
  {
    name: 'delete',
    maxDelayMs: 20,
    start: app => tapAll(app, ['Settings', 'Delete Long', 'Delete']),
  },
];
