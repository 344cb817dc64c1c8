import {useCallback} from 'react';
import {useKeepAwake} from '../../../hooks/useDevice';
import {usePosition} from '../../../hooks/usePosition';
import {findActiveIndex} from '../../../utils/lyricTiming';
import FollowingList from '../FollowingList';
import CountInDots from './CountInDots';
import LyricLine from './LyricLine';

/**
 * Lyrics that follow a transport; `lines` carry playback times. `look` is page
 * or stage. A tap seeks, unless `onPressLine` is given.
 */
const LyricScroller = ({
  lines,
  isSynced,
  transport,
  look = 'page',
  markedRange,
  canPressLines = true,
  onPressLine,
}) => {
  useKeepAwake(transport.isPlaying);
  const activeIndex = usePosition(transport, positionMs =>
    isSynced ? findActiveIndex(lines, positionMs) : -1,
  );
  const {seek} = transport;
  const seekToLine = useCallback(
    line => seek(Math.max(line.timeMs, 0)),
    [seek],
  );

  const renderLine = line => (
    <LyricLine
      line={line}
      look={look}
      isSynced={isSynced}
      // Lines that share a stamp, such as a translation, light together.
      isActive={line.timeMs === lines[activeIndex]?.timeMs}
      isMarked={
        line.index >= markedRange?.firstIndex &&
        line.index <= markedRange?.lastIndex
      }
      onPress={isSynced && canPressLines && (onPressLine ?? seekToLine)}>
      {isSynced && line.index === activeIndex + 1 && (
        <CountInDots lines={lines} transport={transport} look={look} />
      )}
    </LyricLine>
  );

  return (
    <FollowingList
      label="Lyrics"
      lines={lines}
      followedIndex={isSynced ? Math.max(activeIndex, 0) : null}
      estimatedRowHeight={48}
      renderLine={renderLine}
    />
  );
};

export default LyricScroller;
