import {Pressable} from 'react-native';
import {gradients} from '../../../../constants/tokens';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import GradientFill from '../../../common/core/GradientFill';
import Typography from '../../../common/core/Typography';
import styles from './style';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/** Acts on touch-down: the release comes about 100 ms after the beat. */
const StampPad = ({title, isDisabled, onTap}) => {
  const isShortScreen = useIsShortScreen();
  return (
    <Pressable
      role="button"
      aria-label={title}
      disabled={isDisabled}
      delayPressIn={0}
      onPressIn={onTap}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onTap}
      style={({pressed}) => [
        styles.pad,
        isShortScreen && styles.shortPad,
        pressed && styles.pressed,
      ]}>
      <GradientFill gradient={isDisabled ? gradients.honey : gradients.flare} />
      <Typography
        variant="display"
        color="inkDark"
        isCentered
        selectable={false}>
        {title}
      </Typography>
    </Pressable>
  );
};

export default StampPad;
