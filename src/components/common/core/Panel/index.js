import {View} from 'react-native';
import styles from './style';

const Panel = ({isLit, style, ...viewProps}) => (
  <View style={[styles.panel, isLit && styles.lit, style]} {...viewProps} />
);

export default Panel;
