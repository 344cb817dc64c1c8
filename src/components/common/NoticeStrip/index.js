import {colors} from '../../../constants/tokens';
import Glyph from '../core/Glyph';
import Panel from '../core/Panel';
import Row from '../core/Row';
import Typography from '../core/Typography';
import styles from './style';

const NoticeStrip = ({
  message,
  role = 'alert',
  color = 'amber',
  glyph = 'alert',
  accessory,
  children,
}) => (
  <Panel
    role={role}
    style={[
      styles.notice,
      accessory && styles.withAccessory,
      {borderColor: colors[color]},
    ]}>
    <Row style={styles.row}>
      <Glyph name={glyph} color={color} />
      <Typography variant="label" style={styles.message}>
        {message}
      </Typography>
      {accessory}
    </Row>
    {children}
  </Panel>
);

export default NoticeStrip;
