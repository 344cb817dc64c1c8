import {View} from 'react-native';
import Touchable from '../Touchable';
import Typography from '../Typography';
import styles from './style';

/** One choice among `options`, each `{value, label}`. */
const ChoiceChips = ({label, options, value, onChange}) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          isChecked={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.target}>
          <View style={[styles.chip, isSelected && styles.selected]}>
            <Typography variant="label" color={isSelected ? 'inkDark' : 'ink'}>
              {option.label}
            </Typography>
          </View>
        </Touchable>
      );
    })}
  </View>
);

export default ChoiceChips;
