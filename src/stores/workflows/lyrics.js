import {searchLyrics} from '../../services/lyricsProvider';
import {CodedError} from '../../utils/codedError';
import {STORAGE_VERSION} from '../recordStorage';
import {selectIsOnline, selectLyrics, selectSettings} from '../selectors';
import {setLyrics} from '../slices/lyrics';

// Android stores a larger value but cannot read it back.
const MAX_STORED_BYTES = 2000000;

export const getLyricsKey = projectId => `lyrics:${projectId}`;

const parseStoredLyrics = text => {
  const {version, lyrics} = JSON.parse(text);
  const isValid = lyrics?.lines?.every(line => typeof line?.text === 'string');
  return {version, value: isValid ? lyrics : null, isDamaged: !isValid};
};

export const loadLyrics =
  projectId =>
  async (dispatch, getState, {recordStorage}) => {
    if (selectLyrics(getState(), projectId) === undefined) {
      const lyrics = await recordStorage.read(
        getLyricsKey(projectId),
        parseStoredLyrics,
      );
      dispatch(setLyrics({projectId, lyrics}));
    }
    return selectLyrics(getState(), projectId);
  };

export const saveLyrics =
  (projectId, changes) =>
  async (dispatch, getState, {recordStorage}) => {
    const lyrics = {
      offsetMs: 0,
      ...selectLyrics(getState(), projectId),
      ...changes,
      projectId,
      updatedAt: new Date().toISOString(),
    };
    const text = JSON.stringify({version: STORAGE_VERSION, lyrics});
    if (new TextEncoder().encode(text).length > MAX_STORED_BYTES) {
      throw new CodedError(
        'tooLarge',
        `Lyrics exceed ${MAX_STORED_BYTES} bytes`,
      );
    }
    dispatch(setLyrics({projectId, lyrics}));
    await recordStorage.write(getLyricsKey(projectId), text);
  };

/** The only caller of the provider, so the opt-in is enforced here. */
export const lookUpLyrics =
  query =>
  async (dispatch, getState, {lyricsProvider}) => {
    if (
      !selectSettings(getState()).lyricsLookupEnabled ||
      !selectIsOnline(getState())
    ) {
      throw new CodedError(
        'offline',
        'Lookup is disabled or the device is offline',
      );
    }
    return searchLyrics(lyricsProvider, query);
  };
