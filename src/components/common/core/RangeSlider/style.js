import {StyleSheet} from 'react-native';
import {sizes} from '../../../../constants/tokens';

export default StyleSheet.create({
  slider: {height: sizes.touchTarget},
});
