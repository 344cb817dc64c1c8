import {useState} from 'react';
import {getLoopRange} from '../utils/lyricTiming';

const NO_LOOP = {step: 'off', lineRange: null};

/** Picks a run of lines with two taps. `step` is off, first, last or looping. */
export const useLineLoop = (lines, durationMs) => {
  const [{step, lineRange}, setState] = useState(NO_LOOP);

  const pickLine = ({index}) => {
    const otherIndex = step === 'last' ? lineRange.firstIndex : index;
    setState({
      step: step === 'last' ? 'looping' : 'last',
      lineRange: {
        firstIndex: Math.min(index, otherIndex),
        lastIndex: Math.max(index, otherIndex),
      },
    });
  };

  return {
    step,
    lineRange,
    timeRange:
      step === 'looping'
        ? getLoopRange(lines, lineRange, durationMs)
        : undefined,
    isPicking: step === 'first' || step === 'last',
    begin: () => setState({step: 'first', lineRange: null}),
    clear: () => setState(NO_LOOP),
    pickLine,
  };
};
