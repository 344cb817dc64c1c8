import {StyleSheet} from 'react-native';
import {sizes} from '../../../../constants/tokens';

export default StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
