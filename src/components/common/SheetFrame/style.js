import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.slabDeep,
  },
  handle: {width: 40, height: 4, backgroundColor: colors.edge},
  content: {
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    gap: spacing.md,
  },
  fullHeight: {flex: 1},
});
