import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {listFileUris, readRecords} from '../automation/storedRecords.js';

const getProjectUris = ({id, sourceUri, instrumentalUri, vocalsUri}) =>
  [`projects/${id}/song.json`, sourceUri, instrumentalUri, vocalsUri].filter(
    Boolean,
  );

const assertFilesMatchRecords = dataDirectory => {
  const projects = readRecords(dataDirectory, 'projects');
  const expectedUris = [
    ...projects.flatMap(getProjectUris),
    ...readRecords(dataDirectory, 'takes').map(take => take.audioUri),
    ...readRecords(dataDirectory, 'exports').map(item => item.fileUri),
  ];
  // Retry resumes from an interrupted job's partial stems.
  const isResumable = uri =>
    uri.endsWith('.wav') &&
    projects.some(
      ({id, errorCode}) =>
        errorCode === 'interrupted' && uri.startsWith(`projects/${id}/job-`),
    );
  const actualUris = ['projects', 'tmp'].flatMap(uri =>
    listFileUris(dataDirectory, uri),
  );
  assert.deepEqual(
    actualUris.filter(uri => !isResumable(uri)).sort(),
    expectedUris.sort(),
  );
};

const assertEarlierWorkIsUnchanged = (dataDirectory, baseDirectory) => {
  const readWork = directory => {
    const [project] = readRecords(directory, 'projects');
    const [take] = readRecords(directory, 'takes');
    const uris = [...getProjectUris(project), take.audioUri];
    return {
      project,
      take,
      files: uris.map(uri => fs.readFileSync(path.join(directory, uri))),
    };
  };
  assert.deepEqual(
    readWork(dataDirectory),
    readWork(baseDirectory),
    'An earlier project or take changed',
  );
};

export const assertLibraryIsIntact = async (app, baseDirectory) => {
  await app.getControl(/(Queued|Separating)$/).waitFor({state: 'hidden'});
  await app.tap(/^Kept/);
  await app.tap(/^Take 1/);
  await app.page.getByLabel('Waveform of your voice').waitFor();
  assertEarlierWorkIsUnchanged(app.dataDirectory, baseDirectory);
  assertFilesMatchRecords(app.dataDirectory);
};
