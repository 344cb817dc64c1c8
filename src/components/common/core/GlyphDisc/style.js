import {StyleSheet} from 'react-native';
import {radii} from '../../../../constants/tokens';

export default StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
