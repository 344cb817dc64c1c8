import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/tokens';

export default StyleSheet.create({
  balance: {paddingTop: spacing.md, paddingBottom: spacing.xs, gap: 0},
});
