import {execFileSync} from 'node:child_process';

/** FFprobe's description of a file's audio stream, with the container's tags. */
export const readMediaInfo = filePath => {
  const args = [
    '-v',
    'error',
    '-show_streams',
    '-show_format',
    '-of',
    'json',
    filePath,
  ];
  const {streams, format} = JSON.parse(execFileSync('ffprobe', args));
  return {...streams[0], tags: format.tags};
};

export const getTagArgs = tags =>
  Object.entries(tags).flatMap(([key, value]) => [
    '-metadata',
    `${key}=${value}`,
  ]);
