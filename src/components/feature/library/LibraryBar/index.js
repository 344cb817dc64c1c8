import {View} from 'react-native';
import RoundButton from '../../../common/core/RoundButton';
import Typography from '../../../common/core/Typography';
import styles from './style';

const LibraryBar = ({onOpenPro, onOpenSettings}) => (
  <View style={styles.bar}>
    <Typography
      role="heading"
      aria-label="Unsung"
      variant="display"
      color="peach"
      style={styles.wordmark}>
      Un
      <Typography variant="display" color="inkWarm">
        sung
      </Typography>
    </Typography>
    <RoundButton
      glyph="crown"
      label="Pro"
      size={30}
      glyphSize={18}
      color="inkDark"
      fill="amber"
      onPress={onOpenPro}
    />
    <RoundButton glyph="gear" label="Settings" onPress={onOpenSettings} />
  </View>
);

export default LibraryBar;
