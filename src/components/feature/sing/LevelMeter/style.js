import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../../../../constants/tokens';

export default StyleSheet.create({
  track: {
    width: 10,
    height: sizes.touchTarget,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.groove,
  },
});
