import {ScrollView, View} from 'react-native';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import GlyphDisc from '../core/GlyphDisc';
import Typography from '../core/Typography';
import styles from './style';

const BlankSlate = ({glyph, title, message, children}) => {
  const scale = useIsShortScreen() ? 0.6 : 1;
  return (
    <ScrollView contentContainerStyle={styles.slate}>
      <GlyphDisc
        glyph={glyph}
        size={150 * scale}
        glyphSize={64 * scale}
        color="sand"
        fill="slab"
      />
      <Typography
        role="heading"
        variant="display"
        color="inkWarm"
        isCentered
        style={styles.title}>
        {title}
      </Typography>
      <Typography color="inkSoft" isCentered style={styles.message}>
        {message}
      </Typography>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
};

export default BlankSlate;
