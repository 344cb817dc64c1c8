import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  scrim: {
    flex: 1,
    padding: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: 326,
    maxWidth: '100%',
    padding: spacing.xxl,
    gap: spacing.md,
    borderRadius: radii.dialog,
    backgroundColor: colors.slabDeep,
  },
  message: {marginBottom: spacing.sm},
});
