import Slider from '@react-native-community/slider';
import {colors} from '../../../../constants/tokens';
import styles from './style';

// The range must start at 0: the library treats a value of 0 as its minimum.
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
