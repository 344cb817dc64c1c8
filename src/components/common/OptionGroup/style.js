import {StyleSheet} from 'react-native';
import {colors} from '../../../constants/tokens';

export default StyleSheet.create({
  group: {padding: 0, gap: 0},
  divided: {borderTopWidth: 1, borderTopColor: colors.slabRaised},
});
