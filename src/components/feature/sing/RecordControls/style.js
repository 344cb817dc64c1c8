import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  meter: {flex: 1, alignSelf: 'center'},
  side: {flex: 1, alignItems: 'center', gap: spacing.xs},
});
