export const ProjectStatus = Object.freeze({
  IMPORTED: 'imported',
  QUEUED: 'queued',
  SEPARATING: 'separating',
  SEPARATED: 'separated',
  FAILED: 'failed',
  CANCELLED: 'cancelled',
});

export const SEPARATION_ERROR_CODES = [
  'decode',
  'memory',
  'storage',
  'interrupted',
];
