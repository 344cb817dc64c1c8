import {HQ_MIN_MEMORY_MB, LOW_BATTERY_LEVEL} from '../constants/limits.js';
import {ProjectStatus} from '../constants/statuses.js';

export const hasPendingJob = project =>
  [ProjectStatus.QUEUED, ProjectStatus.SEPARATING].includes(project?.status);

export const hasMemoryForHq = memoryMb => memoryMb >= HQ_MIN_MEMORY_MB;

export const resolveMethod = (methodPref, memoryMb) => {
  if (methodPref !== 'auto') {
    return methodPref;
  }
  return hasMemoryForHq(memoryMb) ? 'hq' : 'fast';
};

export const isBatteryLow = ({level, isCharging}) =>
  level !== null && level < LOW_BATTERY_LEVEL && !isCharging;

/** A phone short of memory often kills the app, which reads as interrupted. */
export const shouldOfferFast = ({errorCode, method}) =>
  errorCode === 'memory' || (errorCode === 'interrupted' && method === 'hq');
