import {Children, cloneElement} from 'react';
import {View} from 'react-native';
import styles from './style';

/** Buttons side by side at one height; `weights` sets their relative widths. */
const ButtonRow = ({children, weights = []}) => (
  <View style={styles.row}>
    {Children.toArray(children).map((child, index) =>
      cloneElement(child, {style: {flex: weights[index] ?? 1}}),
    )}
  </View>
);

export default ButtonRow;
