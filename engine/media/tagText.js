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

// Every letter of those code pages is a high byte, while accented Latin letters
// rarely come three in a row. The second form is UTF-8 read as Latin-1.
const MISLABELLED_PATTERN = /[\u0080-\u00FF]{3}|[\u00C2-\u00C5][\u0080-\u00BF]/;

const isLatin1 = text => !/[\u0100-\uFFFF]/.test(text);

const detectEncodingLabel = async text => {
  // Loaded only when needed: unpacking its models takes seconds without a JIT.
  const {detect} = await import('jschardet');
  const {encoding} = detect(latin1fromString(text), {
    detectEncodings: Object.keys(ENCODING_LABELS),
  });
  return ENCODING_LABELS[encoding];
};

/**
 * Decodes one file's tags, given as strings of bytes. Old taggers wrote the
 * system's code page and marked it as Latin-1.
 */
export const decodeTags = async byteStrings => {
  const texts = byteStrings.map(decodeUtf8);
  const latin1Text = texts.filter(isLatin1).join(' ');
  const label =
    MISLABELLED_PATTERN.test(latin1Text) &&
    (await detectEncodingLabel(latin1Text));
  const decoder = new TextDecoder(label || 'windows-1252');
  return texts.map(text =>
    isLatin1(text) ? decoder.decode(latin1fromString(text)) : text,
  );
};
