import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  cover: {alignItems: 'center', marginBottom: spacing.sm},
});
