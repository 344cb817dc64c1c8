import {EXPORT_FORMATS} from '../utils/exportRules';
import {formatLrc} from '../utils/lrc';
import {
  assertLyricsSize,
  MAX_LYRICS_BYTES,
  parseLyricsFile,
} from '../utils/lyricsFile';

/** Resolves the parsed lyrics, or null when the picker is dismissed. */
export const pickLyrics = async ({engine, files}) => {
  const pickedFile = await files.pickLyricsFile();
  if (!pickedFile) {
    return null;
  }
  assertLyricsSize(pickedFile.sizeBytes);
  const bytes = await engine.consumeStagedFile({
    stagedUri: await files.stageFile(pickedFile),
    maxBytes: MAX_LYRICS_BYTES + 1,
  });
  return parseLyricsFile(bytes);
};

export const shareLyrics = async ({engine, files}, {title, artist}, lyrics) => {
  const fileUri = await engine.writeSharedText({
    name: {title, extension: 'lrc'},
    text: formatLrc({...lyrics, title, artist}),
  });
  // As text/plain, Android apps expect inline text or rename the file to .txt.
  await files.shareFile({fileUri, mimeType: 'application/octet-stream'});
};

export const describeExportFile = ({fileUri, format}) => ({
  fileUri,
  mimeType: EXPORT_FORMATS[format].mimeType,
});
