import {METHOD_LABELS} from '../../../../constants/messages';
import {
  useJobProgress,
  useSeparationJob,
} from '../../../../hooks/useSeparationJob';
import {formatTimeLeft} from '../../../../utils/clockText';
import {formatPercent} from '../../../../utils/numberText';
import Meter from '../../../common/core/Meter';
import Panel from '../../../common/core/Panel';
import PillButton from '../../../common/core/PillButton';
import Row from '../../../common/core/Row';
import Typography from '../../../common/core/Typography';
import styles from './style';

const JobProgress = ({project}) => {
  const job = useJobProgress(project.id);
  const {cancel} = useSeparationJob(project.id);

  return (
    <Panel style={styles.panel}>
      {job ? (
        <>
          <Row isSpread>
            <Typography variant="hero" color="inkWarm" isNumeric>
              {formatPercent(job.progress)}
            </Typography>
            <Typography variant="label" color="inkQuiet">
              {METHOD_LABELS[project.method]}
            </Typography>
          </Row>
          <Meter
            label="Separation progress"
            fraction={job.progress}
            height={8}
          />
          <Typography variant="label" color="inkSoft">
            {job.isCancelling ? 'Stopping' : formatTimeLeft(job.remainingMs)}
          </Typography>
        </>
      ) : (
        <Typography variant="section">Waiting for another song</Typography>
      )}
      <PillButton
        kind="secondary"
        title="Cancel"
        isBusy={job?.isCancelling}
        onPress={cancel}
      />
    </Panel>
  );
};

export default JobProgress;
