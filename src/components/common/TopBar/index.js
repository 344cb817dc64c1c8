import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import RoundButton from '../core/RoundButton';
import Typography from '../core/Typography';
import styles from './style';

const TopBar = ({title, action}) => {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <RoundButton
          glyph="back"
          label="Back"
          onPress={() => navigation.goBack()}
        />
      </View>
      <Typography
        role="heading"
        variant="barTitle"
        numberOfLines={1}
        isCentered
        style={styles.title}>
        {title}
      </Typography>
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
};

export default TopBar;
