import {useCallback} from 'react';
import {FlatList, View} from 'react-native';
import {useListFollower} from '../../../hooks/useListFollower';

const getLineKey = line => String(line.index);

/** A virtualised list of lyric lines that keeps `followedIndex` 40% down. */
const FollowingList = ({
  lines,
  followedIndex,
  estimatedRowHeight,
  renderLine,
  label,
}) => {
  const {listProps, recordRowHeight} = useListFollower({
    rowCount: lines.length,
    followedIndex,
    estimatedRowHeight,
  });
  const renderItem = useCallback(
    ({item, index}) => (
      <View
        onLayout={event =>
          recordRowHeight(index, event.nativeEvent.layout.height)
        }>
        {renderLine(item)}
      </View>
    ),
    [recordRowHeight, renderLine],
  );

  return (
    <FlatList
      aria-label={label}
      data={lines}
      keyExtractor={getLineKey}
      renderItem={renderItem}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
};

export default FollowingList;
