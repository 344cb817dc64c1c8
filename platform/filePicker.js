import {
  isKnownType,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';
import {EngineError, ErrorCode, classifyFailure} from '../engine/errors.js';
import {resolveDismissalAsNull} from './pickerDismissal.js';

const SONG_EXTENSIONS = ['mp3', 'm4a', 'wav', 'flac'];
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

// Android's document providers disagree on each format's MIME type.
const getSongTypes = () =>
  Platform.OS === 'android'
    ? [types.audio, 'application/x-flac']
    : SONG_EXTENSIONS.map(
        value => isKnownType({kind: 'extension', value}).UTType ?? types.audio,
      );

const pickFile = async type => {
  const documents = await pick({type}).catch(resolveDismissalAsNull);
  if (!documents) {
    return null;
  }
  const [{name, size, uri}] = documents;
  return {fileName: name ?? '', sizeBytes: size ?? null, pickerUri: uri};
};

export const createFilePicker = ({files, resolvePath}) => {
  // `keepLocalCopy` writes to `<caches>/<UUID>/<fileName>` and does not name
  // that directory when it fails.
  const removeCopyDirectories = async fileName => {
    const cacheEntries = await files.listDirectory(RNFS.CachesDirectoryPath);
    for (const {name, isDirectory} of cacheEntries) {
      if (isDirectory && UUID_PATTERN.test(name)) {
        const directory = `${RNFS.CachesDirectoryPath}/${name}`;
        const entries = await files.listDirectory(directory);
        if (entries.every(entry => entry.name === fileName)) {
          await files.remove(directory);
        }
      }
    }
  };

  const copyToCaches = async (pickerUri, fileName) => {
    const [copy] = await keepLocalCopy({
      files: [{uri: pickerUri, fileName}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    return decodeURIComponent(copy.localUri.replace('file://', ''));
  };

  const stageFile = async ({pickerUri}) => {
    const fileName = uuid.v4();
    const stagedUri = `tmp/${fileName}`;
    try {
      await files.makeDirectory(resolvePath('tmp'));
      const copyPath = await copyToCaches(pickerUri, fileName);
      await files.move(copyPath, resolvePath(stagedUri));
      return stagedUri;
    } catch ({message}) {
      throw new EngineError(
        classifyFailure(message, ErrorCode.DECODE),
        message,
      );
    } finally {
      await removeCopyDirectories(fileName);
    }
  };

  return {
    pickSong: () => pickFile(getSongTypes()),
    // Neither platform has a type for .lrc files.
    pickLyricsFile: () => pickFile([types.allFiles]),
    stageFile,
  };
};
