import {View} from 'react-native';
import {STATUS_LABELS} from '../../../constants/messages';
import {colors} from '../../../constants/tokens';
import Typography from '../core/Typography';
import styles from './style';

const STATUS_COLORS = {
  imported: 'inkQuiet',
  queued: 'amber',
  separating: 'sand',
  separated: 'fern',
  failed: 'alarm',
  cancelled: 'inkQuiet',
};

/** Shows a project's `status`, or any `label` in `color`. */
const StatusPill = ({
  status,
  label = STATUS_LABELS[status],
  color = STATUS_COLORS[status],
}) => (
  <View style={styles.pill}>
    <View style={[styles.dot, {backgroundColor: colors[color]}]} />
    <Typography variant="caption" color={color} maxFontSizeMultiplier={1.3}>
      {label}
    </Typography>
  </View>
);

export default StatusPill;
