import {View} from 'react-native';
import styles from './style';

const Row = ({isSpread, style, ...viewProps}) => (
  <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />
);

export default Row;
