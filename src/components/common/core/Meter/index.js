import {View} from 'react-native';
import {colors} from '../../../../constants/tokens';
import {clamp} from '../../../../utils/clamp';
import styles from './style';

const Meter = ({
  label,
  fraction,
  height = 4,
  color = 'tangerine',
  trackColor = 'groove',
  style,
}) => {
  const percent = clamp(fraction || 0, 0, 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[
        styles.track,
        {height, backgroundColor: colors[trackColor]},
        style,
      ]}>
      <View
        style={{width: `${percent}%`, height, backgroundColor: colors[color]}}
      />
    </View>
  );
};

export default Meter;
