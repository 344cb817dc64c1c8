import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  row: {
    minHeight: 78,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  song: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
