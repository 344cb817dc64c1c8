import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  section: {marginTop: spacing.sm, gap: spacing.sm},
});
