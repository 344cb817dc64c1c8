import uuid from 'react-native-uuid';
import {parseLyrics} from '../../utils/lrc';
import {removeProject} from '../recordSlice';
import {addProject, createProject} from '../slices/projects';
import {getLyricsKey, loadLyrics, saveLyrics} from './lyrics';
import {stopProjectPlayback} from './playback';
import {saveChange} from './records';
import {cancelSeparation} from './separation';

export const registerProject = (projectId, song) => async dispatch => {
  const embedded = parseLyrics(song.embeddedLyrics ?? '');
  await dispatch(saveChange(addProject(createProject(projectId, song))));
  // Lyrics that the user stored outrank the tags when a project is recovered.
  if (embedded.lines.length > 0 && !(await dispatch(loadLyrics(projectId)))) {
    // The song is imported even when its lyrics tag is too large to store.
    await dispatch(
      saveLyrics(projectId, {...embedded, source: 'manual'}),
    ).catch(() => {});
  }
};

/** Resolves the id of the new project. */
export const importSong =
  pickedFile =>
  async (dispatch, getState, {engine, files}) => {
    const projectId = uuid.v4();
    const song = await engine.importSong({
      projectId,
      stagedUri: await files.stageFile(pickedFile),
      fileName: pickedFile.fileName,
    });
    await dispatch(registerProject(projectId, song));
    return projectId;
  };

export const removeProjectRecords =
  projectId =>
  async (dispatch, getState, {recordStorage}) => {
    await recordStorage.remove(getLyricsKey(projectId));
    await dispatch(saveChange(removeProject(projectId)));
  };

// Files go first: a start that finds a record without them finishes the delete.
export const deleteProject =
  projectId =>
  async (dispatch, getState, {engine}) => {
    await dispatch(cancelSeparation(projectId));
    await dispatch(stopProjectPlayback(projectId));
    await engine.deleteProject(projectId);
    await dispatch(removeProjectRecords(projectId));
  };
