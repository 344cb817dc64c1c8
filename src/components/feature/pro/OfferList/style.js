import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  list: {marginHorizontal: -spacing.xs, gap: spacing.xs},
  placeholders: {gap: spacing.md},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.dialog + 4,
  },
  selectedRing: {borderColor: colors.ink},
  tile: {
    minHeight: 88,
    padding: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.dialog,
  },
  texts: {flex: 1},
});
