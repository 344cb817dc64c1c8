import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/tokens';

export default StyleSheet.create({
  entry: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: 2},
});
