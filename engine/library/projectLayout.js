// The names of a project's files; docs/storage.md describes them.
export const PROJECTS_URI = 'projects';
export const SONG_INFO_NAME = 'song.json';
export const TAKES_NAME = 'takes';
export const EXPORTS_NAME = 'exports';
export const JOB_PREFIX = 'job-';
export const STEMS_PREFIX = 'stems-';

export const getProjectUri = projectId => `${PROJECTS_URI}/${projectId}`;

export const getSourceName = sourceFormat => `source.${sourceFormat}`;

export const getJobName = method => `${JOB_PREFIX}${method}`;

export const getStemName = stem => `${stem}.wav`;

export const createStemsName = (generation, method) =>
  `${STEMS_PREFIX}${generation}-${method}`;

/** The newest complete stems among a project's entry names, or null. */
export const findLatestStems = (projectId, entryNames) => {
  const [latest] = entryNames
    .filter(name => name.startsWith(STEMS_PREFIX))
    .map(name => {
      const [, generation, method] = name.split('-');
      const directoryUri = `${getProjectUri(projectId)}/${name}`;
      return {
        generation: Number(generation),
        method,
        instrumentalUri: `${directoryUri}/${getStemName('instrumental')}`,
        vocalsUri: `${directoryUri}/${getStemName('vocals')}`,
      };
    })
    .sort((first, second) => second.generation - first.generation);
  return latest ?? null;
};
