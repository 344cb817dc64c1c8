import {View} from 'react-native';
import {MAX_GAIN} from '../../../constants/limits';
import {getAdjustableProps} from '../../../utils/accessibility';
import {clamp} from '../../../utils/clamp';
import {formatPercent} from '../../../utils/numberText';
import Glyph from '../core/Glyph';
import Row from '../core/Row';
import Typography from '../core/Typography';
import DragSurface from '../DragSurface';
import styles, {THUMB_SIZE} from './style';

const UNITY_SNAP_DISTANCE = 0.02;
const SCREEN_READER_STEP = 0.05;

const GainFader = ({label, glyph, gain, maxGain = MAX_GAIN, onChange}) => {
  const setGain = value => {
    const snapped = Math.abs(value - 1) <= UNITY_SNAP_DISTANCE ? 1 : value;
    onChange(clamp(Math.round(snapped * 100) / 100, 0, maxGain));
  };
  const setFraction = fraction => setGain(fraction * maxGain);
  const getPosition = value => `${(value / maxGain) * 100}%`;

  return (
    <View>
      <Row>
        <Glyph name={glyph} size={18} />
        <Typography variant="rowTitle" style={styles.label}>
          {label}
        </Typography>
        <Typography variant="rowTitle" color="peach" isNumeric>
          {formatPercent(gain)}
        </Typography>
      </Row>
      <DragSurface
        inset={THUMB_SIZE / 2}
        onDrag={setFraction}
        onTap={setFraction}
        style={styles.surface}
        {...getAdjustableProps(label, formatPercent(gain), direction =>
          setGain(gain + direction * SCREEN_READER_STEP),
        )}>
        <View style={styles.track}>
          <View style={[styles.fill, {width: getPosition(gain)}]} />
          {maxGain > 1 && (
            <View style={[styles.notch, {left: getPosition(1)}]} />
          )}
          <View style={[styles.thumb, {left: getPosition(gain)}]} />
        </View>
      </DragSurface>
    </View>
  );
};

export default GainFader;
