import {ProjectStatus} from '../../../../constants/statuses';
import {useSeparationJob} from '../../../../hooks/useSeparationJob';
import {shouldOfferFast} from '../../../../utils/separationRules';
import PillButton from '../../../common/core/PillButton';

/** Separate, or the ways to retry after a failure. */
const SeparateButtons = ({project, kind = 'main'}) => {
  const {start} = useSeparationJob(project.id);
  if (project.status !== ProjectStatus.FAILED) {
    return <PillButton title="Separate" onPress={() => start()} />;
  }
  const canRetry = project.errorCode !== 'memory';
  return (
    <>
      {shouldOfferFast(project) && (
        <PillButton
          kind={canRetry ? 'secondary' : kind}
          title="Retry with Fast"
          onPress={() => start('fast')}
        />
      )}
      {canRetry && (
        <PillButton
          kind={kind}
          title="Retry"
          onPress={() => start(project.method)}
        />
      )}
    </>
  );
};

export default SeparateButtons;
