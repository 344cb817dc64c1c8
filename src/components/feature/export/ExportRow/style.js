import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/tokens';

export default StyleSheet.create({
  tile: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cover,
    backgroundColor: colors.slabLit,
  },
});
