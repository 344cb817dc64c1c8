import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colors} from '../../../../constants/tokens';
import styles from './style';

const CLIPPING_LEVEL = 0.97;

const LevelMeter = ({level}) => {
  const fillStyle = useAnimatedStyle(() => ({
    height: `${level.get() * 100}%`,
    backgroundColor: level.get() > CLIPPING_LEVEL ? colors.alarm : colors.fern,
  }));
  return (
    <View role="meter" aria-label="Microphone level" style={styles.track}>
      <Animated.View style={fillStyle} />
    </View>
  );
};

export default LevelMeter;
