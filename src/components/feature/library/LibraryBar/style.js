import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  bar: {
    minHeight: sizes.topBar,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wordmark: {flex: 1},
});
