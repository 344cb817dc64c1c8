import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  line: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  syncedLine: {minHeight: sizes.touchTarget, paddingVertical: spacing.sm},
  marked: {backgroundColor: colors.highlight},
  bar: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    width: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
  barLeft: {left: 0},
  barRight: {right: 0},
  dots: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: 6,
  },
  stageDots: {justifyContent: 'center'},
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
  stageDot: {backgroundColor: colors.inkDark},
});
