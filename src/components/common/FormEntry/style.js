import {StyleSheet} from 'react-native';
import {colors, radii, spacing, textStyles} from '../../../constants/tokens';

export default StyleSheet.create({
  entry: {gap: spacing.xs},
  expanded: {flex: 1},
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.ink,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.slabRaised,
  },
  multiline: {
    flex: 1,
    paddingVertical: spacing.md,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
  invalid: {borderColor: colors.alarm},
});
