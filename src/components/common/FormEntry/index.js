import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {colors} from '../../../constants/tokens';
import {useServices} from '../../../context/ServicesContext';
import Typography from '../core/Typography';
import styles from './style';

/** A labelled text field in a sheet; `requiredMessage` makes it mandatory. */
const FormEntry = ({
  control,
  name,
  label,
  requiredMessage,
  multiline,
  ...inputProps
}) => {
  const {SheetTextInput} = useServices().components;
  const {
    field,
    fieldState: {error},
  } = useController({
    control,
    name,
    rules: {
      validate: text =>
        !requiredMessage || text.trim() !== '' || requiredMessage,
    },
  });

  return (
    <View style={[styles.entry, multiline && styles.expanded]}>
      <Typography variant="label" color="inkSoft">
        {label}
      </Typography>
      <SheetTextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        multiline={multiline}
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.inkQuiet}
        selectionColor={colors.tangerine}
        style={[
          styles.input,
          multiline && styles.multiline,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
      {error && (
        <Typography role="alert" variant="meta" color="alarm">
          {error.message}
        </Typography>
      )}
    </View>
  );
};

export default FormEntry;
