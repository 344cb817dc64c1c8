import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden', borderRadius: radii.sheet},
  empty: {
    flex: 1,
    padding: spacing.lg,
    justifyContent: 'center',
    gap: spacing.md,
  },
  button: {alignSelf: 'center', paddingHorizontal: spacing.xxl},
});
