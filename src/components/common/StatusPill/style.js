import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../constants/tokens';

export default StyleSheet.create({
  pill: {
    minHeight: 24,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.slabRaised,
  },
  dot: {width: 6, height: 6, borderRadius: radii.pill},
});
