import {View} from 'react-native';
import {clamp} from '../../../utils/clamp';
import RoundButton from '../core/RoundButton';
import Typography from '../core/Typography';
import styles from './style';

const Stepper = ({
  title,
  detail,
  value,
  valueText,
  step,
  longPressStep = step,
  minimum,
  maximum,
  decreaseLabel,
  increaseLabel,
  onChange,
}) => {
  const getButtonProps = direction => ({
    fill: 'slabRaised',
    size: 36,
    onPress: () => onChange(clamp(value + direction * step, minimum, maximum)),
    onLongPress: () =>
      onChange(clamp(value + direction * longPressStep, minimum, maximum)),
  });
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Typography variant="rowTitle">{title}</Typography>
        {detail && (
          <Typography variant="meta" color="inkQuiet">
            {detail}
          </Typography>
        )}
      </View>
      <RoundButton
        glyph="minus"
        label={decreaseLabel}
        isDisabled={value <= minimum}
        {...getButtonProps(-1)}
      />
      <Typography
        variant="rowTitle"
        color="peach"
        aria-live="polite"
        isNumeric
        isCentered
        style={styles.value}>
        {valueText}
      </Typography>
      <RoundButton
        glyph="plus"
        label={increaseLabel}
        isDisabled={value >= maximum}
        {...getButtonProps(1)}
      />
    </View>
  );
};

export default Stepper;
