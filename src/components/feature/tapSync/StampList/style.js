import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  line: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  nextLine: {paddingVertical: spacing.md},
  text: {flex: 1},
});
