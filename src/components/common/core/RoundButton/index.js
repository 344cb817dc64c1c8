import GlyphDisc from '../GlyphDisc';
import Touchable from '../Touchable';
import styles from './style';

const RoundButton = ({
  label,
  onPress,
  onLongPress,
  isDisabled,
  ...discProps
}) => (
  <Touchable
    label={label}
    onPress={onPress}
    onLongPress={onLongPress}
    isDisabled={isDisabled}
    style={styles.target}>
    <GlyphDisc {...discProps} />
  </Touchable>
);

export default RoundButton;
