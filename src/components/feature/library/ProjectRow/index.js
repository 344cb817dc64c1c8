import {memo} from 'react';
import {View} from 'react-native';
import {STATUS_LABELS, UNKNOWN_ARTIST} from '../../../../constants/messages';
import {useJobProgress} from '../../../../hooks/useSeparationJob';
import {formatClock} from '../../../../utils/clockText';
import Meter from '../../../common/core/Meter';
import Typography from '../../../common/core/Typography';
import CoverTile from '../../../common/CoverTile';
import ListRow from '../../../common/ListRow';
import StatusPill from '../../../common/StatusPill';
import styles from './style';

const ACCESSIBILITY_ACTIONS = [{name: 'longpress', label: 'Rename or delete'}];

const ProjectRow = ({project, onOpen, onShowActions}) => {
  const job = useJobProgress(project.id);
  const artist = project.artist || UNKNOWN_ARTIST;
  const length = formatClock(project.durationMs);

  return (
    <ListRow
      label={[
        project.title,
        artist,
        length,
        STATUS_LABELS[project.status],
      ].join(', ')}
      leading={<CoverTile project={project} />}
      title={project.title}
      detail={
        <View style={styles.detail}>
          <Typography
            variant="meta"
            color="inkQuiet"
            numberOfLines={1}
            style={styles.artist}>
            {artist}
          </Typography>
          <Typography
            variant="meta"
            color="inkQuiet"
            style={styles.length}>{` · ${length}`}</Typography>
        </View>
      }
      status={<StatusPill status={project.status} />}
      onPress={() => onOpen(project.id)}
      onLongPress={() => onShowActions(project)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onShowActions(project)}>
      {job && (
        <Meter
          label="Separation progress"
          fraction={job.progress}
          height={3}
          style={styles.meter}
        />
      )}
    </ListRow>
  );
};

export default memo(ProjectRow);
