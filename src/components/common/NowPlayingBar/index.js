import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TRACK_LABELS} from '../../../constants/messages';
import {gradients} from '../../../constants/tokens';
import {useCoarsePositionMs} from '../../../hooks/usePosition';
import {useProject} from '../../../hooks/useProjects';
import {useTransport} from '../../../hooks/useTransport';
import {formatClock} from '../../../utils/clockText';
import GradientFill from '../core/GradientFill';
import Meter from '../core/Meter';
import RoundButton from '../core/RoundButton';
import Touchable from '../core/Touchable';
import Typography from '../core/Typography';
import CoverTile from '../CoverTile';
import PlayButton from '../PlayButton';
import styles from './style';

const NowPlayingBar = ({source, onOpen}) => {
  const insets = useSafeAreaInsets();
  const project = useProject(source.projectId);
  const transport = useTransport(project, source.kind);
  const positionMs = useCoarsePositionMs(transport);
  const name = TRACK_LABELS[source.kind];

  return (
    <View style={{paddingBottom: insets.bottom}}>
      <GradientFill gradient={gradients.flare} />
      <Meter
        label="Playback position"
        fraction={positionMs / project.durationMs}
        color="inkDark"
        trackColor="highlight"
      />
      <View style={styles.row}>
        <Touchable
          label={`Now playing: ${project.title}`}
          onPress={() => onOpen(project.id)}
          style={styles.song}>
          <CoverTile project={project} />
          <View style={styles.texts}>
            <Typography variant="rowTitle" color="inkDark" numberOfLines={1}>
              {project.title}
            </Typography>
            <Typography
              variant="meta"
              color="inkDark"
              isNumeric
              numberOfLines={1}>{`${name} · ${formatClock(
              positionMs,
            )}`}</Typography>
          </View>
        </Touchable>
        <PlayButton
          transport={transport}
          name={name}
          fill={null}
          glyphSize={26}
        />
        <RoundButton
          glyph="close"
          label="Close player"
          color="inkDark"
          onPress={transport.stop}
        />
      </View>
    </View>
  );
};

export default NowPlayingBar;
