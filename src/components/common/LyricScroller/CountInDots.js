import {View} from 'react-native';
import {usePosition} from '../../../hooks/usePosition';
import {getCountIn} from '../../../utils/lyricTiming';
import styles from './style';

const CountInDots = ({lines, transport, look}) => {
  const count = usePosition(transport, positionMs =>
    getCountIn(lines, positionMs),
  );
  if (count === 0 || !transport.isPlaying) {
    return null;
  }
  const isStage = look === 'stage';
  return (
    <View
      role="timer"
      aria-label={`Sing in ${count}`}
      style={[styles.dots, isStage && styles.stageDots]}>
      {Array.from({length: count}, (_, index) => (
        <View key={index} style={[styles.dot, isStage && styles.stageDot]} />
      ))}
    </View>
  );
};

export default CountInDots;
