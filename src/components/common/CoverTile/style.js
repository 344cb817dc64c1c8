import {StyleSheet} from 'react-native';
import {radii} from '../../../constants/tokens';

export default StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.cover,
  },
});
