import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  bar: {
    minHeight: sizes.topBar,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: {minWidth: 72, alignItems: 'flex-start'},
  end: {alignItems: 'flex-end'},
  title: {flex: 1},
});
