// Every session has one thread: Lark's operators are too small to split well,
// so separation runs several chunks at once instead. Without memory patterns
// the arena reuses freed blocks, which saves about 45 MB per session.
export const SESSION_OPTIONS = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  enableMemPattern: false,
  logSeverityLevel: 3,
};
