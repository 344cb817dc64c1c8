import {View} from 'react-native';
import {MAX_VOICE_OFFSET_MS} from '../../../../constants/limits';
import {colors} from '../../../../constants/tokens';
import {formatSigned} from '../../../../utils/numberText';
import Panel from '../../../common/core/Panel';
import PillButton from '../../../common/core/PillButton';
import RangeSlider from '../../../common/core/RangeSlider';
import Row from '../../../common/core/Row';
import Typography from '../../../common/core/Typography';
import styles from './style';

const describeAlignment = ({isAligned, alignmentMs}) =>
  isAligned
    ? `Lined up for you: ${Math.abs(alignmentMs)} ms ${
        alignmentMs < 0 ? 'earlier' : 'later'
      }`
    : 'Automatic line-up is off';

const OffsetControl = ({take, onChange}) => {
  const valueText = `${formatSigned(take.offsetMs)} ms`;
  return (
    <Panel style={styles.panel}>
      <Row isSpread>
        <Typography variant="rowTitle">Voice offset</Typography>
        <Typography variant="rowTitle" color="peach" isNumeric>
          {valueText}
        </Typography>
      </Row>
      <Row>
        <Typography variant="meta" color="inkQuiet">
          {formatSigned(-MAX_VOICE_OFFSET_MS)}
        </Typography>
        <View style={styles.slider}>
          <View style={styles.notch} />
          <RangeSlider
            label="Voice offset"
            valueText={valueText}
            maximumValue={2 * MAX_VOICE_OFFSET_MS}
            step={5}
            minimumTrackTintColor={colors.groove}
            value={take.offsetMs + MAX_VOICE_OFFSET_MS}
            onValueChange={value =>
              onChange({offsetMs: value - MAX_VOICE_OFFSET_MS})
            }
          />
        </View>
        <Typography variant="meta" color="inkQuiet">
          {formatSigned(MAX_VOICE_OFFSET_MS)}
        </Typography>
      </Row>
      {take.alignmentMs !== 0 && (
        <Row style={styles.alignment}>
          <Typography
            variant="meta"
            color="inkSoft"
            style={styles.alignmentText}>
            {describeAlignment(take)}
          </Typography>
          <PillButton
            kind="link"
            title={take.isAligned ? 'Undo' : 'Redo'}
            onPress={() => onChange({isAligned: !take.isAligned})}
          />
        </Row>
      )}
    </Panel>
  );
};

export default OffsetControl;
