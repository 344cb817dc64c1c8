import {View} from 'react-native';
import Glyph from '../core/Glyph';
import RadioMark from '../core/RadioMark';
import Spinner from '../core/Spinner';
import SwitchMark from '../core/SwitchMark';
import Touchable from '../core/Touchable';
import Typography from '../core/Typography';
import styles from './style';

const Chevron = () => <Glyph name="forward" size={18} color="inkQuiet" />;
const MARKS = {button: Chevron, radio: RadioMark, switch: SwitchMark};

/** `role` is button, radio or switch. */
const OptionRow = ({
  glyph,
  title,
  detail,
  role = 'button',
  accessory,
  style,
  ...touchableProps
}) => {
  const Mark = touchableProps.isBusy ? Spinner : MARKS[role];
  return (
    <Touchable
      role={role}
      label={detail ? `${title}, ${detail}` : title}
      style={[styles.row, style]}
      {...touchableProps}>
      {glyph && <Glyph name={glyph} />}
      <View style={styles.texts}>
        <Typography>{title}</Typography>
        {Boolean(detail) && (
          <Typography variant="meta" color="inkQuiet">
            {detail}
          </Typography>
        )}
      </View>
      {accessory}
      <Mark isChecked={touchableProps.isChecked} />
    </Touchable>
  );
};

export default OptionRow;
