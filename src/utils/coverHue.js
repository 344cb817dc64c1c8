export const getCoverIndex = (projectId, coverCount) =>
  Array.from(projectId).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 65521,
    0,
  ) % coverCount;

export const getCoverLetter = title =>
  (
    /[\p{L}\p{N}]/u.exec(title)?.[0] ??
    Array.from(title)[0] ??
    ''
  ).toUpperCase();
