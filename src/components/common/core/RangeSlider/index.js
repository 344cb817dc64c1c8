import Slider from '@react-native-community/slider';
import {colors} from '../../../../constants/tokens';
import styles from './style';

const RangeSlider = ({label, valueText, ...sliderProps}) => (
  <Slider
    accessibilityLabel={label}
    accessibilityValue={{text: valueText}}
    minimumTrackTintColor={colors.tangerine}
    maximumTrackTintColor={colors.groove}
    thumbTintColor={colors.peach}
    tapToSeek
    style={styles.slider}
    {...sliderProps}
  />
);

export default RangeSlider;
