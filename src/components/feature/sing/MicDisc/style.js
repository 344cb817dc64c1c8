import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/tokens';

export default StyleSheet.create({
  button: {padding: 10},
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.peachHalo,
  },
  countDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
});
