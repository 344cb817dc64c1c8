import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {createRowLayout} from '../utils/rowLayout';

const ANCHOR_FRACTION = 0.4;
// After the user scrolls by hand, the list stays where they put it this long.
const MANUAL_SCROLL_HOLD_MS = 3000;

/**
 * FlatList props that keep a row at the anchor; a null `followedIndex` leaves
 * the list alone. Unmeasured rows count with an estimate, so a seek across
 * thousands of lines is one jump.
 */
export const useListFollower = ({
  rowCount,
  followedIndex,
  estimatedRowHeight,
}) => {
  const listRef = useRef(null);
  const lastDragTimeRef = useRef(0);
  const lastOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [layoutVersion, setLayoutVersion] = useState(0);
  const rowLayout = useMemo(
    () => createRowLayout(estimatedRowHeight),
    [estimatedRowHeight],
  );
  const isFollowing = followedIndex !== null && followedIndex < rowCount;
  const paddingTop = isFollowing ? viewportHeight * ANCHOR_FRACTION : 0;

  const recordRowHeight = useCallback(
    (index, height) => {
      if (height > 0 && rowLayout.setHeight(index, height)) {
        setLayoutVersion(version => version + 1);
      }
    },
    [rowLayout],
  );

  useEffect(() => {
    if (
      !isFollowing ||
      Date.now() - lastDragTimeRef.current < MANUAL_SCROLL_HOLD_MS
    ) {
      return;
    }
    const offset =
      rowLayout.getOffset(followedIndex) +
      rowLayout.getHeight(followedIndex) / 2;
    const isNear =
      Math.abs(offset - lastOffsetRef.current) < 2 * viewportHeight;
    lastOffsetRef.current = offset;
    listRef.current.scrollToOffset({
      offset,
      animated: isNear && !isMotionReduced,
    });
  }, [
    followedIndex,
    isFollowing,
    isMotionReduced,
    layoutVersion,
    rowLayout,
    viewportHeight,
  ]);

  const listProps = {
    ref: listRef,
    contentContainerStyle: isFollowing && {
      paddingTop,
      paddingBottom: viewportHeight - paddingTop,
    },
    getItemLayout: (_, index) => ({
      index,
      length: rowLayout.getHeight(index),
      offset: paddingTop + rowLayout.getOffset(index),
    }),
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onScrollBeginDrag: () => {
      lastDragTimeRef.current = Date.now();
    },
  };
  return {listProps, recordRowHeight};
};
