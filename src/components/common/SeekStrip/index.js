import {useState} from 'react';
import {View} from 'react-native';
import {useCoarsePositionMs} from '../../../hooks/usePosition';
import {formatClock} from '../../../utils/clockText';
import Panel from '../core/Panel';
import RangeSlider from '../core/RangeSlider';
import Row from '../core/Row';
import Typography from '../core/Typography';
import PlayButton from '../PlayButton';
import styles from './style';

/** A card with a transport's play button, seek slider and times. */
const SeekStrip = ({transport, name, accessory, isButtonTrailing}) => {
  const positionMs = useCoarsePositionMs(transport);
  // The slider's value is held during a drag, or playback would pull it back.
  const [drag, setDrag] = useState(null);
  const clock = formatClock(drag?.currentMs ?? positionMs);

  return (
    <Panel
      isLit={transport.isPlaying}
      style={[styles.card, isButtonTrailing && styles.reversed]}>
      <PlayButton transport={transport} name={name} />
      <View style={styles.track}>
        <RangeSlider
          label={`Position in ${name}`}
          valueText={clock}
          maximumValue={transport.durationMs}
          value={drag?.startMs ?? positionMs}
          onSlidingStart={() => setDrag({startMs: positionMs})}
          onValueChange={currentMs =>
            setDrag(current => current && {...current, currentMs})
          }
          onSlidingComplete={async value => {
            await transport.seek(value);
            setDrag(null);
          }}
        />
        <Row isSpread style={styles.times}>
          <Typography variant="meta" color="inkQuiet" isNumeric>
            {clock}
          </Typography>
          {!accessory && (
            <Typography variant="caption" color="inkSoft">
              {name}
            </Typography>
          )}
          <Typography variant="meta" color="inkQuiet" isNumeric>
            {formatClock(transport.durationMs)}
          </Typography>
        </Row>
      </View>
      {accessory}
    </Panel>
  );
};

export default SeekStrip;
