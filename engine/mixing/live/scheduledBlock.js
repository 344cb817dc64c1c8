import {WINDOW_MS} from '../../media/envelope.js';
import {LIMITER_CEILING, planLimiterGains} from '../limiter.js';
import {BLOCK_WINDOW_COUNT} from './trackBlock.js';

export const WINDOW_SECONDS = WINDOW_MS / 1000;
export const CROSSFADE_SECONDS = 0.04;

const CROSSFADE_TIME_CONSTANT = 0.004;

/**
 * One block of every track (`parts`, each `{buffer, peaks}`), due at `startTime`.
 *
 * A track's gain is one curve: its fader times the limiter. New fader values get
 * new gain nodes, crossfaded with the old ones, because react-native-audio-api
 * cannot replace a curve in progress. Both sides of the crossfade are limited,
 * so their sum is too.
 */
export const createScheduledBlock = (context, {parts, startTime, output}) => {
  const endTime = startTime + BLOCK_WINDOW_COUNT * WINDOW_SECONDS;
  const sources = parts.map(({buffer}) => {
    const source = context.createBufferSource();
    source.buffer = buffer;
    return source;
  });
  let branches = [];

  const disconnectBranch = ({trackNodes, fadeNode}) => {
    trackNodes.forEach((node, index) => sources[index].disconnect(node));
    fadeNode.disconnect();
  };

  const disconnect = () => branches.splice(0).forEach(disconnectBranch);

  const isAudibleAt = time => startTime < time + CROSSFADE_SECONDS;

  const fadeOut = time => {
    const isSilent = branch => branch.silentTime < context.currentTime;
    branches.filter(isSilent).forEach(disconnectBranch);
    branches = branches.filter(branch => !isSilent(branch));

    const current = branches.at(-1);
    if (current) {
      current.fadeNode.gain.setTargetAtTime(0, time, CROSSFADE_TIME_CONSTANT);
      current.silentTime = time + CROSSFADE_SECONDS;
    }
  };

  const planLimiter = (trackGains, previousGain) => {
    const peaks = parts[0].peaks.map((_, windowIndex) =>
      parts.reduce(
        (sum, part, index) => sum + part.peaks[windowIndex] * trackGains[index],
        0,
      ),
    );
    return planLimiterGains(
      peaks,
      Math.min(previousGain, LIMITER_CEILING / peaks[0]),
    );
  };

  /**
   * Applies `trackGains` from `time`, a window boundary. `limiterGain` is where
   * the previous block's limiter ended; returns where this one's ends.
   */
  const applyGains = ({trackGains, limiterGain, time, isCrossfaded}) => {
    const limiterGains = planLimiter(trackGains, limiterGain);
    const curveTime = Math.max(time, startTime);
    const curve = limiterGains.subarray(
      Math.round((curveTime - startTime) / WINDOW_SECONDS),
    );
    if (curve.length >= 2) {
      if (isCrossfaded) {
        fadeOut(time);
      } else {
        disconnect();
      }
      const fadeNode = context.createGain();
      if (isCrossfaded) {
        fadeNode.gain.value = 0;
        fadeNode.gain.setTargetAtTime(1, time, CROSSFADE_TIME_CONSTANT);
      }
      const trackNodes = sources.map((source, index) => {
        const node = context.createGain();
        const values = curve.map(gain => gain * trackGains[index]);
        node.gain.value = values[0];
        node.gain.setValueCurveAtTime(values, curveTime, endTime - curveTime);
        source.connect(node);
        node.connect(fadeNode);
        return node;
      });
      fadeNode.connect(output);
      branches.push({trackNodes, fadeNode, silentTime: Infinity});
    }
    return limiterGains[BLOCK_WINDOW_COUNT];
  };

  return {
    endTime,
    applyGains,
    isAudibleAt,
    stop: time => (isAudibleAt(time) ? fadeOut(time) : disconnect()),
    // A late block skips its beginning, so the clock never slips.
    start: time =>
      sources.forEach(source => source.start(time, time - startTime)),
    disconnect,
  };
};
