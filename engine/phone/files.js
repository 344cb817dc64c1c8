import RNFS from 'react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import NativeEngine from './specs/NativeUnsungEngine.js';

// react-native-fs has no error code for a missing path on Android.
const resolveMissingAs = (path, value) => async error => {
  if (await RNFS.exists(path)) {
    throw error;
  }
  return value;
};

const listDirectory = async path => {
  const entries = await RNFS.readDir(path).catch(resolveMissingAs(path, []));
  return entries.map(entry => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
    sizeBytes: entry.size,
    // `mtime` is null for an entry that was removed during the listing.
    modifiedAtMs: entry.mtime?.getTime() ?? 0,
  }));
};

export const phoneFiles = {
  exists: path => RNFS.exists(path),
  getSize: async path => (await RNFS.stat(path)).size,
  listDirectory,
  makeDirectory: path => RNFS.mkdir(path),
  remove: path => RNFS.unlink(path).catch(resolveMissingAs(path, undefined)),
  move: (sourcePath, destinationPath) =>
    RNFS.moveFile(sourcePath, destinationPath),
  // A Kotlin or Objective-C module cannot exchange an ArrayBuffer, so bytes
  // cross as base64. react-native-quick-base64 converts them in C++.
  readBytes: async (path, position, length) =>
    toByteArray(await NativeEngine.readBytes(path, position, length)),
  writeBytes: (path, position, bytes) =>
    NativeEngine.writeBytes(path, position, fromByteArray(bytes)),
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
};
