import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  pill: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  main: {
    minHeight: 56,
    backgroundColor: colors.ember,
    borderWidth: 4,
    borderColor: colors.emberRim,
  },
  secondary: {
    borderWidth: 1,
    borderColor: colors.groove,
    backgroundColor: colors.slabRaised,
  },
  destructive: {backgroundColor: colors.alarm},
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
  gloss: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.emberLine,
    boxShadow: `inset 0 0 14px ${colors.emberGlow}`,
  },
});
