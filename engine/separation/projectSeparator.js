import {
  EngineError,
  ErrorCode,
  throwIfAborted,
  toEngineError,
} from '../errors.js';
import {
  getUri,
  measureDirectoryBytes,
  removeMatchingEntries,
  resolveUri,
} from '../library/dataFiles.js';
import {
  getProjectPath,
  listNames,
  readSongInfo,
} from '../library/projectFiles.js';
import {
  createStemsName,
  findLatestStems,
  getJobName,
  getProjectUri,
  getStemName,
  JOB_PREFIX,
  STEMS_PREFIX,
} from '../library/projectLayout.js';
import {BYTES_PER_SAMPLE, convertMsToSamples} from '../media/pcm.js';
import {WAV_HEADER_BYTES} from '../media/wavHeader.js';
import {assertOneOf} from '../validation.js';
import {MODEL_NAMES, SCRATCH_NAME, separateFile} from './separateFile.js';
import {createTimeEstimator} from './timeEstimator.js';

// The decoded song and its two stems.
const DISK_USE_FACTOR = 3;

const assertFreeSpace = async (runtime, durationMs, jobDirectory) => {
  const requiredBytes =
    DISK_USE_FACTOR * convertMsToSamples(durationMs) * BYTES_PER_SAMPLE -
    (await measureDirectoryBytes(runtime, jobDirectory));
  const freeBytes = await runtime.files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new EngineError(
      ErrorCode.STORAGE,
      `Separation needs ${requiredBytes} bytes, but ${freeBytes} are free`,
    );
  }
};

/** Separates stored projects, one at a time. */
export const createProjectSeparator = (runtime, cache) => {
  const {files} = runtime;
  const progressListeners = new Set();
  let activeJob = null;

  const removeOtherEntries = (projectId, prefix, keptName) =>
    removeMatchingEntries(
      runtime,
      getProjectPath(runtime, projectId),
      name => name.startsWith(prefix) && name !== keptName,
    );

  const getJobPath = (projectId, method) =>
    `${getProjectPath(runtime, projectId)}/${getJobName(method)}`;

  const readLatestStems = async projectId =>
    findLatestStems(
      projectId,
      await listNames(runtime, getProjectPath(runtime, projectId)),
    );

  const removeReplacedStems = async projectId => {
    const stems = await readLatestStems(projectId);
    if (stems) {
      const name = createStemsName(stems.generation, stems.method);
      await removeOtherEntries(projectId, STEMS_PREFIX, name);
    }
    return stems;
  };

  // One rename publishes both stems; until then the earlier ones stay usable.
  const publishStems = async (projectId, method, jobDirectory) => {
    const generation =
      ((await readLatestStems(projectId))?.generation ?? 0) + 1;
    const name = createStemsName(generation, method);
    await files.move(
      jobDirectory,
      `${getProjectPath(runtime, projectId)}/${name}`,
    );
    await cache.removeDerivedFrom(
      `${getProjectUri(projectId)}/${STEMS_PREFIX}`,
    );
    return removeReplacedStems(projectId);
  };

  const createProgressReporter = (projectId, durationMs, jobDirectory) => {
    const estimateRemainingMs = createTimeEstimator({
      durationMs,
      concurrency: runtime.threadCount,
    });
    const uri = getUri(
      runtime,
      `${jobDirectory}/${getStemName('instrumental')}`,
    );
    return processedMs => {
      const event = {
        projectId,
        progress: Math.min(processedMs / durationMs, 1),
        remainingMs: estimateRemainingMs(processedMs, Date.now()),
        previewTrack: {
          uri,
          dataOffset: WAV_HEADER_BYTES,
          durationMs: processedMs,
          gain: 1,
        },
      };
      progressListeners.forEach(listener => listener(event));
    };
  };

  const runJob = async (projectId, method, signal) => {
    const jobDirectory = getJobPath(projectId, method);
    try {
      const song = await readSongInfo(runtime, projectId);
      await removeOtherEntries(projectId, JOB_PREFIX, getJobName(method));
      await assertFreeSpace(runtime, song.durationMs, jobDirectory);
      const durationMs = await separateFile(
        runtime,
        {
          sourcePath: resolveUri(runtime, song.sourceUri),
          outputDirectory: jobDirectory,
          method,
        },
        {
          signal,
          onProgress: createProgressReporter(
            projectId,
            song.durationMs,
            jobDirectory,
          ),
        },
      );
      throwIfAborted(signal);
      const stems = await publishStems(projectId, method, jobDirectory);
      return {...stems, durationMs: Math.round(durationMs)};
    } catch (cause) {
      const error = toEngineError(cause);
      // Only an interrupted job is worth resuming.
      if (error.code !== ErrorCode.INTERRUPTED && !activeJob.isSuspended) {
        await files.remove(jobDirectory);
      }
      throw error;
    }
  };

  const separate = (projectId, method) => {
    assertOneOf('method', method, Object.keys(MODEL_NAMES));
    if (activeJob) {
      const message = 'Another separation is running';
      throw new EngineError(ErrorCode.INTERRUPTED, message);
    }
    const abortController = new AbortController();
    const result = runJob(projectId, method, abortController.signal).finally(
      () => {
        activeJob = null;
      },
    );
    activeJob = {abortController, result};
    return result;
  };

  /** Resolves when the job has stopped and its files are gone. */
  const cancel = async () => {
    activeJob?.abortController.abort();
    await activeJob?.result.catch(() => {});
  };

  /** Stops the job but keeps its partial stems, as a kill would. */
  const suspend = () => {
    if (activeJob && !activeJob.abortController.signal.aborted) {
      activeJob.isSuspended = true;
    }
    return cancel();
  };

  /** After a kill: keeps the partial stems, from which Retry resumes. */
  const cleanUpInterruptedJob = async (projectId, method) => {
    await files.remove(`${getJobPath(projectId, method)}/${SCRATCH_NAME}`);
    await removeReplacedStems(projectId);
  };

  return {
    separate,
    cancel,
    suspend,
    cleanUpInterruptedJob,
    discardPartialStems: projectId =>
      removeOtherEntries(projectId, JOB_PREFIX, null),
    subscribeToProgress: listener => {
      progressListeners.add(listener);
      return () => progressListeners.delete(listener);
    },
  };
};
