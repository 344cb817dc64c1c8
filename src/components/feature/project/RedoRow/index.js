import {
  LOW_MEMORY_WARNING,
  METHOD_LABELS,
} from '../../../../constants/messages';
import {useSeparationJob} from '../../../../hooks/useSeparationJob';
import {useSettings} from '../../../../hooks/useSettings';
import OptionGroup from '../../../common/OptionGroup';
import OptionRow from '../../../common/OptionRow';

const RedoRow = ({project}) => {
  const {isMemoryLow} = useSettings();
  const {start} = useSeparationJob(project.id);
  const otherMethod = project.stemsMethod === 'fast' ? 'hq' : 'fast';
  return (
    <OptionGroup>
      <OptionRow
        glyph="restart"
        title={`Redo with ${METHOD_LABELS[otherMethod]}`}
        detail={
          otherMethod === 'hq' && isMemoryLow
            ? LOW_MEMORY_WARNING
            : 'Separates again. Your takes stay.'
        }
        onPress={() => start(otherMethod)}
      />
    </OptionGroup>
  );
};

export default RedoRow;
