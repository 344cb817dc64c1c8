import {View} from 'react-native';
import {useCoarsePositionMs} from '../../../../hooks/usePosition';
import {formatClock} from '../../../../utils/clockText';
import {formatPercent} from '../../../../utils/numberText';
import Meter from '../../../common/core/Meter';
import RoundButton from '../../../common/core/RoundButton';
import Row from '../../../common/core/Row';
import Typography from '../../../common/core/Typography';
import LevelMeter from '../LevelMeter';
import MicDisc from '../MicDisc';
import styles from './style';

const RecordControls = ({recorder}) => {
  const {phase, count, level, backing} = recorder;
  const positionMs = useCoarsePositionMs(backing);
  const isRecording = phase === 'recording';
  const captions = {
    idle: backing.isPreparing
      ? `Preparing the backing ${formatPercent(backing.progress)}`
      : 'Tap to start',
    counting: 'Get ready',
    starting: 'Get ready',
    recording: `Recording ${formatClock(positionMs)}`,
    saving: 'Saving take',
  };

  return (
    <>
      <Row>
        <Typography variant="meta" color="inkSoft" isNumeric>
          {formatClock(positionMs)}
        </Typography>
        <Meter
          label="Song position"
          fraction={positionMs / backing.durationMs}
          style={styles.meter}
        />
        <Typography variant="meta" color="inkSoft" isNumeric>
          {formatClock(backing.durationMs)}
        </Typography>
      </Row>
      <Row>
        <View style={styles.side}>
          {isRecording && (
            <>
              <RoundButton
                glyph="restart"
                label="Restart"
                fill="slabRaised"
                size={44}
                onPress={recorder.restart}
              />
              <Typography variant="caption" color="inkSoft" aria-hidden>
                Restart
              </Typography>
            </>
          )}
        </View>
        <MicDisc
          phase={phase}
          count={count}
          level={level}
          isPreparing={backing.isPreparing}
          onPress={phase === 'idle' ? recorder.start : recorder.stop}
        />
        <View style={styles.side}>
          {isRecording && (
            <>
              <LevelMeter level={level} />
              <Typography variant="caption" color="inkSoft" aria-hidden>
                Level
              </Typography>
            </>
          )}
        </View>
      </Row>
      <Typography variant="label" color="peach" isCentered isNumeric>
        {captions[phase]}
      </Typography>
    </>
  );
};

export default RecordControls;
