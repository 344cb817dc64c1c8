import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  notice: {padding: spacing.md},
  withAccessory: {paddingVertical: 0},
  row: {gap: spacing.md},
  message: {flex: 1},
});
