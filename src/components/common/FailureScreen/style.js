import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  screen: {flex: 1, padding: spacing.lg, backgroundColor: colors.stage},
});
