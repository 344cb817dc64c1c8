import {utf8toString} from '@exodus/bytes/utf8.js';
import {probeSong} from '../media/probe.js';
import {
  measureDirectoryBytes,
  readFile,
  resolveUri,
  withTemporaryPath,
  writeNewTextFile,
} from './dataFiles.js';
import {
  EXPORTS_NAME,
  findLatestStems,
  getProjectUri,
  getSourceName,
  PROJECTS_URI,
  SONG_INFO_NAME,
  TAKES_NAME,
} from './projectLayout.js';

const SONG_INFO_VERSION = 1;

export const getProjectPath = (runtime, projectId) =>
  resolveUri(runtime, getProjectUri(projectId));

export const listNames = async (runtime, directory) =>
  (await runtime.files.listDirectory(directory)).map(entry => entry.name);

const readStoredSong = async (runtime, directory) => {
  try {
    return JSON.parse(
      utf8toString(await readFile(runtime, `${directory}/${SONG_INFO_NAME}`)),
    ).song;
  } catch {
    // All of it but the name of the picked file can be read from the song again.
    const names = await listNames(runtime, directory);
    const sourceName = names.find(name => name.startsWith(getSourceName('')));
    return probeSong(runtime, `${directory}/${sourceName}`, 'Recovered song');
  }
};

const addSourceUri = (projectId, song) => ({
  ...song,
  sourceUri: `${getProjectUri(projectId)}/${getSourceName(song.sourceFormat)}`,
});

/** What Import read from the song, with its `sourceUri`. */
export const readSongInfo = async (runtime, projectId) => {
  const directory = getProjectPath(runtime, projectId);
  return addSourceUri(projectId, await readStoredSong(runtime, directory));
};

/**
 * Turns a staged copy into a project directory, which appears whole or not at
 * all. The staged file is consumed either way.
 */
export const importSong = async (runtime, {projectId, stagedUri, fileName}) => {
  const {files} = runtime;
  const stagedPath = resolveUri(runtime, stagedUri);
  try {
    const song = await probeSong(runtime, stagedPath, fileName);
    await withTemporaryPath(runtime, async directory => {
      await files.makeDirectory(directory);
      await files.move(
        stagedPath,
        `${directory}/${getSourceName(song.sourceFormat)}`,
      );
      await writeNewTextFile(
        runtime,
        `${directory}/${SONG_INFO_NAME}`,
        JSON.stringify({version: SONG_INFO_VERSION, song}),
      );
      await files.makeDirectory(resolveUri(runtime, PROJECTS_URI));
      await files.move(directory, getProjectPath(runtime, projectId));
    });
    return addSourceUri(projectId, song);
  } finally {
    await files.remove(stagedPath);
  }
};

const listProjectIds = async runtime => {
  const directory = resolveUri(runtime, PROJECTS_URI);
  const entries = await runtime.files.listDirectory(directory);
  return entries.filter(entry => entry.isDirectory).map(entry => entry.name);
};

const describeStoredProject = async (runtime, projectId) => {
  const directory = getProjectPath(runtime, projectId);
  const names = await listNames(runtime, directory);
  const listChildren = name =>
    names.includes(name) ? listNames(runtime, `${directory}/${name}`) : [];
  return {
    projectId,
    stems: findLatestStems(projectId, names),
    takes: (await listChildren(TAKES_NAME)).map(name => ({
      takeId: name.split('.')[0],
      audioUri: `${getProjectUri(projectId)}/${TAKES_NAME}/${name}`,
    })),
    exportIds: await listChildren(EXPORTS_NAME),
  };
};

/** What is really on disk, for the app to compare with its records. */
export const listStoredProjects = async runtime => {
  const projectIds = await listProjectIds(runtime);
  return Promise.all(projectIds.map(id => describeStoredProject(runtime, id)));
};

export const measureProjectBytes = async runtime => {
  const projectIds = await listProjectIds(runtime);
  const entries = await Promise.all(
    projectIds.map(async id => [
      id,
      await measureDirectoryBytes(runtime, getProjectPath(runtime, id)),
    ]),
  );
  return Object.fromEntries(entries);
};

export const createTakeUri = async (
  runtime,
  {projectId, takeId, fileExtension},
) => {
  const directoryUri = `${getProjectUri(projectId)}/${TAKES_NAME}`;
  await runtime.files.makeDirectory(resolveUri(runtime, directoryUri));
  return `${directoryUri}/${takeId}.${fileExtension}`;
};
