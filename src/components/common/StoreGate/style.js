import {StyleSheet} from 'react-native';
import {colors} from '../../../constants/tokens';

export default StyleSheet.create({
  loading: {flex: 1, backgroundColor: colors.stage},
});
