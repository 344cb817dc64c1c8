import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
});
