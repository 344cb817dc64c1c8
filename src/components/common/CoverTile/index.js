import {View} from 'react-native';
import {coverGradients} from '../../../constants/tokens';
import {getCoverIndex, getCoverLetter} from '../../../utils/coverHue';
import GradientFill from '../core/GradientFill';
import Typography from '../core/Typography';
import styles from './style';

const CoverTile = ({project, size = 50}) => (
  <View aria-hidden style={[styles.tile, {width: size, height: size}]}>
    <GradientFill
      gradient={
        coverGradients[getCoverIndex(project.id, coverGradients.length)]
      }
    />
    <Typography
      variant="display"
      color="inkDark"
      allowFontScaling={false}
      style={{fontSize: size / 2, lineHeight: size * 0.8}}>
      {getCoverLetter(project.title)}
    </Typography>
  </View>
);

export default CoverTile;
