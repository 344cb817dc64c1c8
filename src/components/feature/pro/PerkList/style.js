import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  panel: {paddingVertical: spacing.sm, gap: 0},
  row: {minHeight: sizes.touchTarget, gap: spacing.md},
  name: {flex: 1},
});
