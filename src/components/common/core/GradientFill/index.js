import {useServices} from '../../../../context/ServicesContext';
import styles from './style';

/** Fills its parent, behind the siblings that follow it. */
const GradientFill = ({gradient}) => {
  const {Gradient} = useServices().components;
  return <Gradient {...gradient} style={styles.fill} />;
};

export default GradientFill;
