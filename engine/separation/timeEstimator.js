/**
 * Returns `estimateRemainingMs(processedMs, nowMs)`, from the speed measured
 * since the first report; a resumed job does not start at zero. Parallel chunks
 * finish in bursts, so the speed is measured over whole bursts only.
 */
export const createTimeEstimator = ({durationMs, concurrency}) => {
  let firstReport = null;
  let reportCount = 0;
  let speed = null;

  return (processedMs, nowMs) => {
    firstReport ??= {processedMs, nowMs};
    if (reportCount > 0 && reportCount % concurrency === 0) {
      speed =
        (processedMs - firstReport.processedMs) / (nowMs - firstReport.nowMs);
    }
    reportCount += 1;
    return speed && Math.round(Math.max(durationMs - processedMs, 0) / speed);
  };
};
