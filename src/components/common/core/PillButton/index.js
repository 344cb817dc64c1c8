import {ActivityIndicator, View} from 'react-native';
import {colors, gradients} from '../../../../constants/tokens';
import GradientFill from '../GradientFill';
import Touchable from '../Touchable';
import Typography from '../Typography';
import styles from './style';

const TEXT_COLORS = {
  main: 'inkDark',
  secondary: 'ink',
  destructive: 'inkDark',
  link: 'peach',
};

/** `kind` is main, secondary, destructive or link. */
const PillButton = ({
  title,
  kind = 'main',
  isCompact,
  isBusy,
  style,
  ...touchableProps
}) => (
  <Touchable
    label={title}
    isBusy={isBusy}
    style={[styles.pill, styles[kind], isCompact && styles.compact, style]}
    {...touchableProps}>
    {kind === 'main' && (
      <View style={styles.gloss}>
        <GradientFill gradient={gradients.gloss} />
      </View>
    )}
    {isBusy ? (
      <ActivityIndicator aria-hidden color={colors[TEXT_COLORS[kind]]} />
    ) : (
      <Typography
        variant={isCompact || kind === 'link' ? 'rowTitle' : 'action'}
        color={TEXT_COLORS[kind]}
        isCentered>
        {title}
      </Typography>
    )}
  </Touchable>
);

export default PillButton;
