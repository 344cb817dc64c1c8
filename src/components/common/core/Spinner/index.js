import {ActivityIndicator} from 'react-native';
import {colors} from '../../../../constants/tokens';

const Spinner = ({label = 'Loading', style}) => (
  <ActivityIndicator aria-label={label} color={colors.sand} style={style} />
);

export default Spinner;
