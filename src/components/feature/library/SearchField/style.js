import {StyleSheet} from 'react-native';
import {
  colors,
  radii,
  sizes,
  spacing,
  textStyles,
} from '../../../../constants/tokens';

export default StyleSheet.create({
  field: {
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.slabRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.ink,
  },
});
