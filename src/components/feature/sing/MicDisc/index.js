import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import GlyphDisc from '../../../common/core/GlyphDisc';
import Touchable from '../../../common/core/Touchable';
import Typography from '../../../common/core/Typography';
import styles from './style';

const LABELS = {
  idle: 'Start recording',
  counting: 'Cancel count-in',
  starting: 'Starting',
  recording: 'Stop recording',
  saving: 'Saving take',
};

/** The record button; its halo follows the microphone's `level`. */
const MicDisc = ({phase, count, level, isPreparing, onPress}) => {
  const size = useIsShortScreen() ? 68 : 100;
  const pulseDepth = useReducedMotion() ? 0 : 0.25;
  const haloStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: withTiming(1 + level.get() * pulseDepth, {duration: 80})},
    ],
  }));
  const isRecording = phase === 'recording';
  const isBusy =
    phase === 'starting' ||
    phase === 'saving' ||
    (phase === 'idle' && isPreparing);

  return (
    <Touchable
      label={LABELS[phase]}
      isBusy={isBusy}
      onPress={onPress}
      style={styles.button}>
      <Animated.View style={[styles.halo, haloStyle]} />
      {phase === 'counting' ? (
        <View style={[styles.countDisc, {width: size, height: size}]}>
          <Typography variant="hero" color="inkDark" aria-live="assertive">
            {count}
          </Typography>
        </View>
      ) : (
        <GlyphDisc
          glyph={isRecording ? 'stop' : 'mic'}
          size={size}
          glyphSize={size * 0.44}
          color="inkDark"
          fill={isRecording ? 'alarm' : 'peach'}
          isBusy={isBusy}
        />
      )}
    </Touchable>
  );
};

export default MicDisc;
