import {Text} from 'react-native';
import {colors} from '../../../../constants/tokens';
import {isRightToLeft} from '../../../../utils/textDirection';
import styles from './style';

// Headings are large already; scaled without a limit they fit one word a line.
const MAX_FONT_SCALES = {hero: 1.3, display: 1.4, barTitle: 1.4, action: 1.5};

/** `followsScript` aligns right-to-left text, such as a lyric, to the right. */
const Typography = ({
  variant = 'body',
  color = 'ink',
  isCentered,
  isNumeric,
  followsScript,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
    style={[
      styles[variant],
      {color: colors[color]},
      followsScript && isRightToLeft(textProps.children)
        ? styles.rightToLeft
        : styles.start,
      isCentered && styles.centered,
      isNumeric && styles.numeric,
      style,
    ]}
    {...textProps}
  />
);

export default Typography;
