import fs from 'node:fs';
import {writeAudio} from '../../dev/automation/audioFiles.js';
import {createSong} from '../../dev/automation/signals.js';
import {createTimeEstimator} from '../../engine/separation/timeEstimator.js';
import {createPath, createWorkspace, hashFile} from '../helpers/workspace.js';

const SHORT_SONG = writeAudio(createPath('short.wav'), createSong(1));
const FOUR_CHUNK_SONG = writeAudio(createPath('long.wav'), createSong(32));
const IMPORTED_FILES = ['projects/song/song.json', 'projects/song/source.wav'];

const importInto = async filePath => {
  const workspace = createWorkspace();
  await workspace.importFile(filePath);
  return workspace;
};

const expectFailureToLeaveNoStem = async ({engine, listFiles}, code) => {
  await expect(engine.separate('song', 'fast')).rejects.toMatchObject({code});
  expect(listFiles()).toEqual(IMPORTED_FILES);
};

test('progress rises to 1, chunk by chunk', async () => {
  const {engine} = await importInto(FOUR_CHUNK_SONG);
  const percentages = [];
  engine.subscribeToProgress(event =>
    percentages.push(Math.round(event.progress * 100)),
  );
  await engine.separate('song', 'fast');
  expect(percentages).toEqual([32, 63, 95, 100]);
});

test('the time estimate comes from the measured speed', () => {
  const estimateRemainingMs = createTimeEstimator({
    durationMs: 100000,
    concurrency: 1,
  });
  expect(estimateRemainingMs(40000, 5000)).toBeNull();
  expect(estimateRemainingMs(50000, 7000)).toBe(10000);
});

test('cancel leaves no stem file', async () => {
  const workspace = await importInto(FOUR_CHUNK_SONG);
  workspace.engine.subscribeToProgress(workspace.engine.cancel);
  await expectFailureToLeaveNoStem(workspace, 'cancelled');
});

test('a job needs three times the decoded size free', async () => {
  const workspace = await importInto(SHORT_SONG);
  workspace.runtime.files.getFreeBytes = async () => 3 * 176400 - 1;
  await expectFailureToLeaveNoStem(workspace, 'storage');
  workspace.runtime.files.getFreeBytes = async () => 3 * 176400;
  await expect(
    workspace.engine.separate('song', 'fast'),
  ).resolves.toMatchObject({durationMs: 1000});
});

test('a disk that fills mid-job fails with storage', async () => {
  const workspace = await importInto(FOUR_CHUNK_SONG);
  workspace.engine.subscribeToProgress(() => {
    workspace.runtime.files.writeBytes = () =>
      Promise.reject(new Error('ENOSPC: no space left on device, write'));
  });
  await expectFailureToLeaveNoStem(workspace, 'storage');
});

test('a failed allocation fails with memory', async () => {
  const workspace = await importInto(SHORT_SONG);
  const run = () =>
    Promise.reject(
      'Failed to allocate memory for requested buffer of size 52428800',
    );
  workspace.runtime.loadModel = async () => ({run, release: jest.fn()});
  await expectFailureToLeaveNoStem(workspace, 'memory');
});

test('a source that no longer decodes fails with decode', async () => {
  const workspace = await importInto(SHORT_SONG);
  fs.writeFileSync(workspace.resolve('projects/song/source.wav'), 'damaged');
  await expectFailureToLeaveNoStem(workspace, 'decode');
});

test('a retry resumes at the last finished chunk and gives identical stems', async () => {
  const hashStems = async ({engine, resolve}) => {
    const {instrumentalUri, vocalsUri} = await engine.separate('song', 'fast');
    return [instrumentalUri, vocalsUri].map(resolve).map(hashFile);
  };
  const interrupted = await importInto(FOUR_CHUNK_SONG);
  interrupted.engine.subscribeToProgress(
    ({progress}) => progress > 0.9 && interrupted.engine.release(),
  );
  await interrupted.engine.separate('song', 'fast').catch(() => {});
  // A kill can cut a write anywhere, even inside a sample.
  fs.truncateSync(
    interrupted.resolve('projects/song/job-fast/vocals.wav'),
    4000001,
  );

  const resumed = createWorkspace(interrupted.dataDirectory);
  const onProgress = jest.fn();
  resumed.engine.subscribeToProgress(onProgress);
  expect(await hashStems(resumed)).toEqual(
    await hashStems(await importInto(FOUR_CHUNK_SONG)),
  );
  expect(onProgress).toHaveBeenCalledTimes(3);
});

test('old stems stay until the new ones are complete', async () => {
  const {engine, listFiles} = await importInto(SHORT_SONG);
  const first = await engine.separate('song', 'fast');
  let filesDuringJob;
  engine.subscribeToProgress(() => {
    filesDuringJob = listFiles();
  });
  const second = await engine.separate('song', 'hq');
  expect(filesDuringJob).toEqual(
    expect.arrayContaining([first.instrumentalUri, first.vocalsUri]),
  );
  expect(listFiles()).toEqual([
    ...IMPORTED_FILES,
    second.instrumentalUri,
    second.vocalsUri,
  ]);
});
