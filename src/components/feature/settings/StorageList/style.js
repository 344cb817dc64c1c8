import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  row: {
    minHeight: 60,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    gap: spacing.md,
  },
  texts: {flex: 1},
});
