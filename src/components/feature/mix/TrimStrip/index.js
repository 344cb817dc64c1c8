import {useRef, useState} from 'react';
import {View} from 'react-native';
import {usePosition} from '../../../../hooks/usePosition';
import {getAdjustableProps} from '../../../../utils/accessibility';
import {clamp} from '../../../../utils/clamp';
import {formatPreciseClock} from '../../../../utils/clockText';
import {getVoiceDelayMs} from '../../../../utils/takeRules';
import {moveTrimEnd, moveTrimStart} from '../../../../utils/trim';
import Spinner from '../../../common/core/Spinner';
import DragSurface from '../../../common/DragSurface';
import Waveform from '../Waveform';
import styles, {HANDLE_WIDTH} from './style';

const SCREEN_READER_STEP_MS = 500;
const HANDLES = [
  {
    label: 'Trim start',
    field: 'trimStartMs',
    move: moveTrimStart,
    style: styles.startHandle,
  },
  {label: 'Trim end', field: 'trimEndMs', move: moveTrimEnd},
];

const Playhead = ({transport, width}) => {
  const left = usePosition(transport, positionMs =>
    Math.round((positionMs / transport.durationMs) * width),
  );
  return <View style={[styles.playhead, {left}]} />;
};

/** The waveform: a drag anywhere moves the nearer handle, and a tap seeks. */
const TrimStrip = ({take, analysis, transport, onChange}) => {
  const {durationMs, trimStartMs, trimEndMs} = take;
  const [width, setWidth] = useState(0);
  const draggedHandleRef = useRef(HANDLES[0]);

  const moveHandle = (handle, positionMs) =>
    onChange({...handle.move(take, positionMs), autoTrim: false});
  const pickHandle = fraction => {
    draggedHandleRef.current =
      HANDLES[fraction * durationMs < (trimStartMs + trimEndMs) / 2 ? 0 : 1];
  };

  return (
    <DragSurface
      inset={HANDLE_WIDTH}
      onTouch={pickHandle}
      onDrag={fraction =>
        moveHandle(draggedHandleRef.current, fraction * durationMs)
      }
      onTap={fraction =>
        transport.seek(clamp(fraction * durationMs, trimStartMs, trimEndMs))
      }>
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.strip}>
        {analysis ? (
          <Waveform
            analysis={analysis}
            width={width}
            voiceDelayMs={getVoiceDelayMs(take)}
            durationMs={durationMs}
            trimStartMs={trimStartMs}
            trimEndMs={trimEndMs}
          />
        ) : (
          <Spinner label="Loading the waveform" />
        )}
        <Playhead transport={transport} width={width} />
        {HANDLES.map(handle => (
          <View
            key={handle.field}
            style={[
              styles.handle,
              handle.style,
              {left: (take[handle.field] / durationMs) * width},
            ]}
            {...getAdjustableProps(
              handle.label,
              formatPreciseClock(take[handle.field]),
              direction =>
                moveHandle(
                  handle,
                  take[handle.field] + direction * SCREEN_READER_STEP_MS,
                ),
            )}>
            <View style={styles.grip} />
          </View>
        ))}
      </View>
    </DragSurface>
  );
};

export default TrimStrip;
