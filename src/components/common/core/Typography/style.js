import {StyleSheet} from 'react-native';
import {textStyles} from '../../../../constants/tokens';

export default StyleSheet.create({
  ...textStyles,
  start: {textAlign: 'left'},
  rightToLeft: {textAlign: 'right', writingDirection: 'rtl'},
  centered: {textAlign: 'center'},
  numeric: {fontVariant: ['tabular-nums']},
});
