import {View} from 'react-native';
import {UNKNOWN_ARTIST} from '../../../../constants/messages';
import {formatClock} from '../../../../utils/clockText';
import Row from '../../../common/core/Row';
import Typography from '../../../common/core/Typography';
import CoverTile from '../../../common/CoverTile';
import StatusPill from '../../../common/StatusPill';
import styles from './style';

const ProjectHero = ({project}) => (
  <Row style={styles.hero}>
    <CoverTile project={project} size={96} />
    <View style={styles.texts}>
      <Typography
        role="heading"
        variant="display"
        color="inkWarm"
        numberOfLines={2}>
        {project.title}
      </Typography>
      <Typography variant="label" color="inkSoft" numberOfLines={1}>
        {project.artist || UNKNOWN_ARTIST}
      </Typography>
      <Row>
        <StatusPill status={project.status} />
        <Typography variant="label" color="inkSoft" isNumeric>
          {formatClock(project.durationMs)}
        </Typography>
      </Row>
    </View>
  </Row>
);

export default ProjectHero;
