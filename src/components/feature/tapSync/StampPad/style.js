import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  pad: {
    height: 200,
    padding: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  shortPad: {height: 120},
  pressed: {transform: [{scale: 0.97}]},
});
