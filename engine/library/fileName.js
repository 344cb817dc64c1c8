// File systems allow 255 bytes, and a character takes up to 4.
const MAX_TITLE_LENGTH = 50;
const RESERVED_CHARACTERS =
  /[\p{Cc}\p{Cs}/\\:*?"<>|\u202A-\u202E\u2066-\u2069]/gu;

/** A name that Android, iOS, macOS and Windows all accept. */
export const createFileName = ({title, label, extension}) => {
  const cleaned = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s.-]+/, '');
  const baseName =
    Array.from(cleaned).slice(0, MAX_TITLE_LENGTH).join('').trim() || 'Song';
  return `${baseName}${label ? ` (${label})` : ''}.${extension}`;
};

/** Numbers the label, as in "Title (Karaoke 2).mp3", until the name is new. */
export const createUniqueFileName = (parts, existingNames) => {
  let name = createFileName(parts);
  for (let number = 2; existingNames.includes(name); number += 1) {
    name = createFileName({...parts, label: `${parts.label} ${number}`});
  }
  return name;
};
