import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  panel: {gap: spacing.md},
});
