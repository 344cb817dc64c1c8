import fs from 'node:fs';
import path from 'node:path';
import {writeAudio} from '../../dev/automation/audioFiles.js';
import {createVoice} from '../../dev/automation/signals.js';
import {openStore} from '../../src/stores/index.js';
import {loadLyrics} from '../../src/stores/workflows/lyrics.js';
import {deleteProject} from '../../src/stores/workflows/projects.js';
import fixture from '../fixtures/storageVersion1.json';
import {
  createFakeServices,
  createMemoryStorage,
} from '../helpers/fakeServices.js';
import {writeStem} from '../helpers/mixWorkspace.js';
import {waitUntil} from '../helpers/waitUntil.js';
import {createWorkspace} from '../helpers/workspace.js';

const readFixtureRecord = sliceName =>
  Object.values(
    JSON.parse(JSON.parse(fixture.storage[`persist:${sliceName}`]).byId),
  )[0];
const [PROJECT, TAKE, EXPORT] = ['projects', 'takes', 'exports'].map(
  readFixtureRecord,
);
const PROJECT_URI = `projects/${PROJECT.id}`;
const VOICE = createVoice(3);

/** The fixture's library on disk and in storage, ready for `start()`. */
const installFixture = () => {
  const workspace = createWorkspace();
  const createFile = (uri, contents = '') => {
    fs.mkdirSync(path.dirname(workspace.resolve(uri)), {recursive: true});
    fs.writeFileSync(workspace.resolve(uri), contents);
    return workspace.resolve(uri);
  };
  createFile(`${PROJECT_URI}/song.json`, fixture.songInfo);
  createFile(EXPORT.fileUri);
  [
    PROJECT.sourceUri,
    PROJECT.instrumentalUri,
    PROJECT.vocalsUri,
    TAKE.audioUri,
  ].forEach(uri => writeStem(createFile(uri), VOICE));

  const storage = createMemoryStorage(fixture.storage);
  const replaceRecord = (sliceName, record) => {
    const fields = JSON.parse(fixture.storage[`persist:${sliceName}`]);
    storage.values.set(
      `persist:${sliceName}`,
      JSON.stringify({...fields, byId: JSON.stringify({[record.id]: record})}),
    );
  };
  const start = async () => {
    const store = await openStore(
      createFakeServices({engine: workspace.engine, storage}),
    );
    return {
      ...store,
      getRecords: sliceName => Object.values(store.getState()[sliceName].byId),
    };
  };
  return {
    ...workspace,
    initialFiles: workspace.listFiles(),
    storage,
    createFile,
    replaceRecord,
    start,
  };
};

test('a library stored in format version 1 opens whole', async () => {
  const store = await installFixture().start();
  expect(['projects', 'takes', 'exports'].map(store.getRecords)).toEqual([
    [PROJECT],
    [TAKE],
    [EXPORT],
  ]);
  expect(store.getState()).toMatchObject({
    settings: {lyricsLookupEnabled: true},
    entitlement: {productType: 'lifetime'},
  });
  expect((await store.dispatch(loadLyrics(PROJECT.id))).lines).toHaveLength(4);
});

test('a killed job reads as failed and interrupted', async () => {
  const library = installFixture();
  library.replaceRecord('projects', {...PROJECT, status: 'separating'});
  expect((await library.start()).getRecords('projects')).toMatchObject([
    {status: 'failed', errorCode: 'interrupted'},
  ]);
});

test('a job that was queued at the kill runs', async () => {
  const library = installFixture();
  library.replaceRecord('projects', {
    ...PROJECT,
    status: 'queued',
    method: 'fast',
  });
  const store = await library.start();
  await waitUntil(() => store.getRecords('projects')[0].status === 'separated');
  expect(library.listFiles()).toContain(
    `${PROJECT_URI}/stems-2-fast/vocals.wav`,
  );
});

test('a temporary file is removed', async () => {
  const library = installFixture();
  library.createFile('tmp/partial');
  await library.start();
  expect(library.listFiles()).toEqual(library.initialFiles);
});

test.each(['aac', 'caf', 'wav'])(
  'a take in %s that a kill cut off is recovered',
  async extension => {
    const library = installFixture();
    const takePath = writeAudio(
      library.createFile(`${PROJECT_URI}/takes/cut.${extension}`),
      [VOICE],
    );
    fs.truncateSync(takePath, Math.floor((fs.statSync(takePath).size * 2) / 3));
    const takes = (await library.start()).getRecords('takes');
    expect(takes).toMatchObject([
      TAKE,
      {id: 'cut', number: 2, durationMs: expect.closeTo(2000, -2.7)},
    ]);
  },
);

test('a delete that a kill cut off is finished', async () => {
  const library = installFixture();
  await library.engine.deleteProject(PROJECT.id);
  const store = await library.start();
  expect(['projects', 'takes', 'exports'].flatMap(store.getRecords)).toEqual(
    [],
  );
});

test('deleting a project removes its files, lyrics, takes and exports', async () => {
  const library = installFixture();
  const store = await library.start();
  await library.engine.analyzeVoice(TAKE.audioUri);
  await store.dispatch(deleteProject(PROJECT.id));
  expect(library.listFiles()).toEqual([]);
  expect([...library.storage.values].join()).not.toContain(PROJECT.id);
});

describe.each(['projects', 'takes', 'exports'])('damaged %s', sliceName => {
  test('are copied aside and rebuilt from the files', async () => {
    const library = installFixture();
    library.storage.values.set(`persist:${sliceName}`, '{"byId":');
    const store = await library.start();
    expect(store.getRecords('projects')).toMatchObject([
      {title: PROJECT.title, status: 'separated'},
    ]);
    expect(store.getRecords('takes')).toMatchObject([
      {audioUri: TAKE.audioUri},
    ]);
    expect(store.getRecords('exports')).toMatchObject([
      {fileUri: EXPORT.fileUri, sourceKind: 'mix', quality: 'standard'},
    ]);
    expect(library.listFiles('projects')).toEqual(library.initialFiles);
    expect(library.storage.values.get(`damaged:persist:${sliceName}:8`)).toBe(
      '{"byId":',
    );
  });
});

test('a song whose record and song.json are both lost is recovered', async () => {
  const library = installFixture();
  library.storage.values.delete('persist:projects');
  library.createFile(`${PROJECT_URI}/song.json`, '{"cut');
  writeAudio(library.resolve(PROJECT.sourceUri), [VOICE]);
  expect((await library.start()).getRecords('projects')).toMatchObject([
    {title: 'Recovered song', sourceUri: PROJECT.sourceUri},
  ]);
});

test('a record with missing fields is rebuilt from the files', async () => {
  const library = installFixture();
  library.replaceRecord('projects', {id: PROJECT.id});
  expect((await library.start()).getRecords('projects')).toMatchObject([
    {title: PROJECT.title},
  ]);
});

test.each([
  [
    'a failed read',
    storage => storage.getItem.mockRejectedValueOnce(new Error('SQLITE_IOERR')),
  ],
  [
    'a newer format version',
    storage =>
      storage.values.set(
        'persist:takes',
        JSON.stringify({_persist: '{"version":2}'}),
      ),
  ],
])('%s stops the start and changes nothing', async (_, arrange) => {
  const library = installFixture();
  arrange(library.storage);
  await expect(library.start()).rejects.toThrow();
  expect(library.storage.setItem).not.toHaveBeenCalled();
  expect(library.listFiles()).toEqual(library.initialFiles);
});
