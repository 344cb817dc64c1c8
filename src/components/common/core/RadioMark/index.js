import {View} from 'react-native';
import {colors} from '../../../../constants/tokens';
import styles from './style';

const RadioMark = ({isChecked, color = isChecked ? 'tangerine' : 'edge'}) => (
  <View style={[styles.ring, {borderColor: colors[color]}]}>
    {isChecked && (
      <View style={[styles.dot, {backgroundColor: colors[color]}]} />
    )}
  </View>
);

export default RadioMark;
