import {measureRecordingMs} from '../media/probe.js';
import {
  measureDirectoryBytes,
  removeAtomically,
  resolveUri,
  TEMPORARY_URI,
} from './dataFiles.js';
import {deleteExport, describeExport, writeSharedText} from './exportFiles.js';
import {
  createTakeUri,
  getProjectPath,
  importSong,
  listStoredProjects,
  measureProjectBytes,
  readSongInfo,
} from './projectFiles.js';
import {getProjectUri} from './projectLayout.js';
import {CACHE_URI} from './renderCache.js';

// The longest header among the recorders' formats, that of CAF.
const MAX_HEADER_BYTES = 4096;

export const createLibraryOperations = ({runtime, cache}) => {
  const {files} = runtime;
  const resolve = uri => resolveUri(runtime, uri);

  return {
    importSong: request => importSong(runtime, request),
    readSongInfo: projectId => readSongInfo(runtime, projectId),
    listStoredProjects: () => listStoredProjects(runtime),
    createTakeUri: request => createTakeUri(runtime, request),
    describeExport: ids => describeExport(runtime, ids),
    writeSharedText: request => writeSharedText(runtime, request),

    /** 0 for a recording that stopped before it held any audio. */
    measureRecordingMs: async uri => {
      const path = resolve(uri);
      const hasAudio =
        (await files.exists(path)) &&
        (await files.getSize(path)) > MAX_HEADER_BYTES;
      return hasAudio ? measureRecordingMs(runtime, path) : 0;
    },

    consumeStagedFile: async ({stagedUri, maxBytes}) => {
      try {
        return await files.readBytes(resolve(stagedUri), 0, maxBytes);
      } finally {
        await files.remove(resolve(stagedUri));
      }
    },

    getStorageUsage: async () => ({
      projectBytes: await measureProjectBytes(runtime),
      cacheBytes: await measureDirectoryBytes(runtime, resolve(CACHE_URI)),
    }),

    deleteProject: async projectId => {
      await cache.removeDerivedFrom(`${getProjectUri(projectId)}/`);
      await removeAtomically(runtime, getProjectPath(runtime, projectId));
    },
    deleteTake: async audioUri => {
      await cache.removeDerivedFrom(audioUri);
      await files.remove(resolve(audioUri));
    },
    deleteExport: ids => deleteExport(runtime, ids),
    clearCache: cache.clear,
    removeTemporaryFiles: () => files.remove(resolve(TEMPORARY_URI)),
  };
};
