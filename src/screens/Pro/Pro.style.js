import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/tokens';

export default StyleSheet.create({
  hero: {alignItems: 'center', paddingVertical: spacing.md, gap: spacing.sm},
});
