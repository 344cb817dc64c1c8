export const ErrorCode = Object.freeze({
  DECODE: 'decode',
  MEMORY: 'memory',
  STORAGE: 'storage',
  INTERRUPTED: 'interrupted',
  CANCELLED: 'cancelled',
  INVALID_ARGUMENT: 'invalidArgument',
});

export class EngineError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'EngineError';
    this.code = code;
  }
}

// FFmpeg, ONNX Runtime, Node, Android and iOS report these failures only as
// text, each in its own words.
const STORAGE_PATTERN =
  /ENOSPC|EDQUOT|EFBIG|EROFS|no space left|enough space|out of space|quota exceeded|file too large|read-only file system|directory could not be created/i;
const MEMORY_PATTERN =
  /ENOMEM|out ?of ?memory|bad_alloc|bad allocation|(failed to|cannot) allocate|allocation failed/i;

/** Classifies a failure message; returns `fallbackCode` when it is unknown. */
export const classifyFailure = (message, fallbackCode) => {
  if (STORAGE_PATTERN.test(message)) {
    return ErrorCode.STORAGE;
  }
  if (MEMORY_PATTERN.test(message)) {
    return ErrorCode.MEMORY;
  }
  return fallbackCode;
};

/** Converts any thrown value; ONNX Runtime rejects with strings on phones. */
export const toEngineError = error => {
  if (error instanceof EngineError) {
    return error;
  }
  const message = error?.message ?? String(error);
  const code = classifyFailure(
    `${error?.code} ${message}`,
    ErrorCode.INTERRUPTED,
  );
  return new EngineError(code, message);
};

/** React Native's AbortSignal has no `throwIfAborted`. */
export const throwIfAborted = signal => {
  if (signal?.aborted) {
    throw new EngineError(ErrorCode.CANCELLED, 'The operation was cancelled');
  }
};
