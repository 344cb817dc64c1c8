import {StyleSheet} from 'react-native';
import {radii} from '../../../../constants/tokens';

export default StyleSheet.create({
  track: {alignSelf: 'stretch', overflow: 'hidden', borderRadius: radii.pill},
});
