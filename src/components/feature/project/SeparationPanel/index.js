import {
  LOW_BATTERY_WARNING,
  LOW_MEMORY_WARNING,
  METHOD_LABELS,
  SEPARATION_FAILURES,
} from '../../../../constants/messages';
import {ProjectStatus} from '../../../../constants/statuses';
import {useIsBatteryLow} from '../../../../hooks/useDevice';
import {useSeparationPreview} from '../../../../hooks/useSeparationPreview';
import {useSettings} from '../../../../hooks/useSettings';
import Panel from '../../../common/core/Panel';
import Typography from '../../../common/core/Typography';
import NoticeStrip from '../../../common/NoticeStrip';
import SeekStrip from '../../../common/SeekStrip';
import JobProgress from '../JobProgress';

const {IMPORTED, CANCELLED, QUEUED, SEPARATING, SEPARATED, FAILED} =
  ProjectStatus;

const SeparationPanel = ({project}) => {
  const {status} = project;
  const {method, isMemoryLow} = useSettings();
  const isBatteryLow = useIsBatteryLow();
  const preview = useSeparationPreview(project);
  const isUnstarted = status === IMPORTED || status === CANCELLED;

  return (
    <>
      {isUnstarted && (
        <Panel>
          <Typography role="heading" variant="section">
            Remove the vocals
          </Typography>
          <Typography
            variant="label"
            color="peach">{`Method: ${METHOD_LABELS[method]}`}</Typography>
          <Typography variant="meta" color="inkQuiet">
            Runs on your phone, with no connection. It can take a few minutes
            and uses battery. You can listen while it works.
          </Typography>
        </Panel>
      )}
      {(status === QUEUED || status === SEPARATING) && (
        <JobProgress project={project} />
      )}
      {preview && (
        <SeekStrip
          transport={preview}
          name={status === SEPARATED ? 'Preview' : 'Instrumental so far'}
        />
      )}
      {preview?.isWaiting && (
        <Typography variant="meta" color="inkSoft" aria-live="polite">
          You've caught up. Playback continues as soon as more is ready.
        </Typography>
      )}
      {status === FAILED && (
        <NoticeStrip
          color="alarm"
          message={SEPARATION_FAILURES[project.errorCode]}
        />
      )}
      {isUnstarted && method === 'hq' && isMemoryLow && (
        <NoticeStrip message={LOW_MEMORY_WARNING} />
      )}
      {status !== SEPARATED && isBatteryLow && (
        <NoticeStrip message={LOW_BATTERY_WARNING} />
      )}
    </>
  );
};

export default SeparationPanel;
