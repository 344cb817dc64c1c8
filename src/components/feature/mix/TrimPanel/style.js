import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  panel: {paddingBottom: spacing.xs, gap: spacing.xs},
  switchRow: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
