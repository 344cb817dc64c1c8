import {TextInput} from 'react-native';
import {colors} from '../../../../constants/tokens';
import Glyph from '../../../common/core/Glyph';
import RoundButton from '../../../common/core/RoundButton';
import Row from '../../../common/core/Row';
import styles from './style';

const SearchField = ({query, onChange}) => (
  <Row style={styles.field}>
    <Glyph name="search" size={18} color="inkQuiet" />
    <TextInput
      role="searchbox"
      aria-label="Search songs"
      placeholder="Search by title or artist"
      placeholderTextColor={colors.inkQuiet}
      selectionColor={colors.tangerine}
      keyboardAppearance="dark"
      returnKeyType="search"
      autoCorrect={false}
      value={query}
      onChangeText={onChange}
      style={styles.input}
    />
    {query !== '' && (
      <RoundButton
        glyph="close"
        glyphSize={18}
        label="Clear search"
        onPress={() => onChange('')}
      />
    )}
  </Row>
);

export default SearchField;
