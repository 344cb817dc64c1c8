import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  reversed: {flexDirection: 'row-reverse', paddingRight: spacing.sm},
  track: {flex: 1, paddingBottom: spacing.sm},
  times: {marginTop: -spacing.sm, pointerEvents: 'none'},
});
