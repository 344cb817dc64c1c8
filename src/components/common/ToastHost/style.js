import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: 2,
    borderRadius: radii.card,
    borderLeftWidth: 4,
    backgroundColor: colors.slabRaised,
  },
});
