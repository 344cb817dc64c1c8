import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../../../constants/tokens';

export const THUMB_SIZE = 28;

export default StyleSheet.create({
  label: {flex: 1},
  surface: {height: sizes.touchTarget, justifyContent: 'center'},
  track: {
    height: 8,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.groove,
    pointerEvents: 'none',
  },
  fill: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.tangerine,
  },
  notch: {
    position: 'absolute',
    width: 2,
    height: 16,
    marginLeft: -1,
    backgroundColor: colors.inkQuiet,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
});
