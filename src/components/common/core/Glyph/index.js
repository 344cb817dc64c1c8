import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../../../constants/tokens';
import {GLYPH_PATHS, SOLID_GLYPHS} from '../../../../resource/glyphs';

const Glyph = ({name, size = 24, color = 'ink'}) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={GLYPH_PATHS[name]}
        fill={SOLID_GLYPHS.includes(name) ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);

export default Glyph;
