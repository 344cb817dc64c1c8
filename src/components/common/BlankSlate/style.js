import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/tokens';

export default StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  title: {marginTop: spacing.xxl},
  message: {marginTop: spacing.sm, maxWidth: 300},
  actions: {width: '80%', marginTop: spacing.xxl},
});
