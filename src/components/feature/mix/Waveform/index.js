import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../../../constants/tokens';
import {computeWaveformBars} from '../../../../utils/takeRules';

export const WAVEFORM_HEIGHT = 64;

const BAR_WIDTH = 3;
const BAR_PITCH = 5;

const Waveform = ({
  analysis,
  width,
  voiceDelayMs,
  durationMs,
  trimStartMs,
  trimEndMs,
}) => {
  const barCount = Math.floor(width / BAR_PITCH);
  const paths = {kept: '', cut: ''};
  computeWaveformBars(analysis, {voiceDelayMs, durationMs, barCount}).forEach(
    (level, index) => {
      const fraction = (index + 0.5) / barCount;
      const height = Math.max(level * (WAVEFORM_HEIGHT - 2 * BAR_WIDTH), 0.1);
      const isKept =
        fraction * durationMs >= trimStartMs &&
        fraction * durationMs <= trimEndMs;
      paths[isKept ? 'kept' : 'cut'] += `M${fraction * width} ${
        (WAVEFORM_HEIGHT - height) / 2
      }v${height}`;
    },
  );

  return (
    <Svg
      width={width}
      height={WAVEFORM_HEIGHT}
      role="img"
      aria-label="Waveform of your voice">
      <Path
        d={paths.cut}
        stroke={colors.groove}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
      <Path
        d={paths.kept}
        stroke={colors.tangerine}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default memo(Waveform);
