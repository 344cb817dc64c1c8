import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  hero: {gap: spacing.lg, marginBottom: spacing.xs},
  texts: {flex: 1, gap: spacing.xs},
});
