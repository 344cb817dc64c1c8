import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  panel: {
    padding: spacing.lg,
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.slabRaised,
    backgroundColor: colors.slab,
  },
  lit: {borderColor: colors.copper, backgroundColor: colors.slabLit},
});
