import {View} from 'react-native';
import styles from './style';

/** The picture of a switch; the row around it is the control. */
const SwitchMark = ({isChecked}) => (
  <View style={[styles.track, isChecked && styles.checkedTrack]}>
    <View style={styles.thumb} />
  </View>
);

export default SwitchMark;
