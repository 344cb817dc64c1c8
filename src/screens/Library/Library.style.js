import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/tokens';

export default StyleSheet.create({
  heading: {alignItems: 'baseline'},
  list: {paddingTop: spacing.xs, gap: spacing.sm},
  noMatch: {marginTop: spacing.xxxl},
});
