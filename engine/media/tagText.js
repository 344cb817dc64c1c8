import {TextDecoder} from '@exodus/bytes/encoding.js';
import {latin1fromString} from '@exodus/bytes/single-byte.js';

// jschardet's names and their WHATWG labels. Other Latin code pages are left
// out: on a few words it confuses them with Windows-1252 and garbles good tags.
const ENCODING_LABELS = {
  'Windows-1252': 'windows-1252',
  'utf-8': 'utf-8',
  'Windows-1251': 'windows-1251',
  'KOI8-R': 'koi8-r',
  'Windows-1253': 'windows-1253',
  'Windows-1255': 'windows-1255',
  'Windows-1256': 'windows-1256',
  CP874: 'windows-874',
  GB18030: 'gb18030',
  Big5: 'big5',
  CP932: 'shift_jis',
  CP949: 'euc-kr',
};

const decodeUtf8 = byteString => {
  const text = new TextDecoder().decode(latin1fromString(byteString));
  // ID3v1 and RIFF tags reach us in the bytes that they were written in.
  return text.includes('\uFFFD') ? byteString : text;
};

const mayBeLegacyText = text =>
  /[\u0080-\u00FF]/.test(text) && !/[\u0100-\uFFFF]/.test(text);

/**
 * Decodes one file's tags, given as strings of bytes. Old taggers wrote the
 * system's code page and marked it as Latin-1.
 */
export const decodeTags = async byteStrings => {
  const texts = byteStrings.map(decodeUtf8);
  const legacyTexts = texts.filter(mayBeLegacyText);
  if (legacyTexts.length === 0) {
    return texts;
  }
  // Loaded on demand: its language models take 1 MB.
  const {detect} = await import('jschardet');
  const {encoding} = detect(latin1fromString(legacyTexts.join(' ')), {
    detectEncodings: Object.keys(ENCODING_LABELS),
  });
  const decoder = new TextDecoder(ENCODING_LABELS[encoding] ?? 'windows-1252');
  return texts.map(text =>
    mayBeLegacyText(text) ? decoder.decode(latin1fromString(text)) : text,
  );
};
