import {Pressable} from 'react-native';
import styles from './style';

/** The role, label and pressed and disabled looks that every control shares. */
const Touchable = ({
  label,
  role = 'button',
  isChecked,
  isDisabled,
  isBusy,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    aria-checked={isChecked}
    aria-busy={isBusy}
    disabled={Boolean(isDisabled || isBusy)}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

export default Touchable;
