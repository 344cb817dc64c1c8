import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.stage},
  scrollContent: {paddingHorizontal: spacing.lg, gap: spacing.md},
  fixedContent: {flex: 1, paddingHorizontal: spacing.lg, gap: spacing.sm},
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
  },
});
