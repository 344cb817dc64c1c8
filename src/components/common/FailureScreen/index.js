import {View} from 'react-native';
import PillButton from '../core/PillButton';
import BlankSlate from '../BlankSlate';
import styles from './style';

const FailureScreen = ({title, message, onRetry}) => (
  <View style={styles.screen}>
    <BlankSlate glyph="alert" title={title} message={message}>
      <PillButton title="Try again" onPress={onRetry} />
    </BlankSlate>
  </View>
);

export default FailureScreen;
