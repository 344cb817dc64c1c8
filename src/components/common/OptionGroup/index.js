import {Children} from 'react';
import {View} from 'react-native';
import Panel from '../core/Panel';
import styles from './style';

const OptionGroup = ({children, ...panelProps}) => (
  <Panel style={styles.group} {...panelProps}>
    {Children.toArray(children).map((child, index) => (
      <View key={child.key} style={index > 0 && styles.divided}>
        {child}
      </View>
    ))}
  </Panel>
);

export default OptionGroup;
