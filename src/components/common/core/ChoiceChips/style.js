import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  target: {flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.slabRaised,
  },
  selected: {borderColor: colors.peach, backgroundColor: colors.peach},
});
