import {formatPreciseClock} from '../../../../utils/clockText';
import Panel from '../../../common/core/Panel';
import Row from '../../../common/core/Row';
import Typography from '../../../common/core/Typography';
import OptionRow from '../../../common/OptionRow';
import PlayButton from '../../../common/PlayButton';
import TrimStrip from '../TrimStrip';
import styles from './style';

const TrimPanel = ({take, analysis, transport, onChange}) => (
  <Panel style={styles.panel}>
    <TrimStrip
      take={take}
      analysis={analysis}
      transport={transport}
      onChange={onChange}
    />
    <Row isSpread>
      <Typography variant="label" color="inkSoft" isNumeric>
        {formatPreciseClock(take.trimStartMs)}
      </Typography>
      <PlayButton transport={transport} name="mix" size={48} glyphSize={24} />
      <Typography variant="label" color="inkSoft" isNumeric>
        {formatPreciseClock(take.trimEndMs)}
      </Typography>
    </Row>
    <OptionRow
      role="switch"
      title="Auto-trim silence"
      isChecked={take.autoTrim}
      isDisabled={!analysis}
      onPress={() =>
        onChange({
          autoTrim: !take.autoTrim,
          trimStartMs: 0,
          trimEndMs: take.durationMs,
        })
      }
      style={styles.switchRow}
    />
  </Panel>
);

export default TrimPanel;
