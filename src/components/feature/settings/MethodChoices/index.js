import {
  LOW_MEMORY_WARNING,
  METHOD_LABELS,
} from '../../../../constants/messages';
import {useModelNames, useSettings} from '../../../../hooks/useSettings';
import NoticeStrip from '../../../common/NoticeStrip';
import OptionGroup from '../../../common/OptionGroup';
import OptionRow from '../../../common/OptionRow';
import Section from '../../../common/Section';

const MethodChoices = () => {
  const {methodPref, automaticMethod, isMemoryLow, update} = useSettings();
  const modelNames = useModelNames();
  const describeMethod = (method, summary) =>
    modelNames ? `${summary} · Model: ${modelNames[method]}` : summary;
  const details = {
    auto: `Uses ${METHOD_LABELS[automaticMethod]} on this phone`,
    fast: describeMethod('fast', 'Shortest wait'),
    hq: describeMethod('hq', 'A little cleaner'),
  };

  return (
    <Section title="Separation">
      <OptionGroup role="radiogroup" aria-label="Separation method">
        {Object.entries(METHOD_LABELS).map(([value, label]) => (
          <OptionRow
            key={value}
            role="radio"
            title={label}
            detail={details[value]}
            isChecked={methodPref === value}
            onPress={() => update({methodPref: value})}
          />
        ))}
      </OptionGroup>
      {methodPref === 'hq' && isMemoryLow && (
        <NoticeStrip message={LOW_MEMORY_WARNING} />
      )}
    </Section>
  );
};

export default MethodChoices;
