import {StyleSheet} from 'react-native';
import {radii} from '../../../../constants/tokens';

export default StyleSheet.create({
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  dot: {width: 12, height: 12, borderRadius: radii.pill},
});
