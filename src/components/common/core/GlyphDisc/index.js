import {ActivityIndicator, View} from 'react-native';
import {colors} from '../../../../constants/tokens';
import Glyph from '../Glyph';
import styles from './style';

const GlyphDisc = ({
  glyph,
  size = 40,
  glyphSize = 24,
  color = 'ink',
  fill,
  isBusy,
}) => (
  <View
    style={[
      styles.disc,
      {width: size, height: size, backgroundColor: colors[fill]},
    ]}>
    {isBusy ? (
      <ActivityIndicator aria-hidden color={colors[color]} />
    ) : (
      <Glyph name={glyph} size={glyphSize} color={color} />
    )}
  </View>
);

export default GlyphDisc;
