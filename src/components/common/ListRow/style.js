import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  card: {padding: 0, gap: 0, flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    minHeight: 70,
    padding: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1, gap: 2},
  actions: {flexDirection: 'row', paddingRight: spacing.sm},
});
