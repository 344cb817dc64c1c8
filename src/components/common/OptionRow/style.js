import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
});
