import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/tokens';

export default StyleSheet.create({
  track: {
    width: 48,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.groove,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.tangerine,
    backgroundColor: colors.tangerine,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
});
