import {
  EXPORT_SOURCE_TEXTS,
  PRESET_TEXTS,
} from '../../../../constants/messages';
import {formatClock} from '../../../../utils/clockText';
import {formatSetup} from '../../../../utils/numberText';
import OptionGroup from '../../../common/OptionGroup';
import OptionRow from '../../../common/OptionRow';
import Section from '../../../common/Section';

const describeTake = take =>
  [
    `Take ${take.number}`,
    formatClock(take.trimEndMs - take.trimStartMs),
    take.preset !== 'none' && PRESET_TEXTS[take.preset].label,
  ]
    .filter(Boolean)
    .join(' · ');

const SourceChoices = ({project, take, choices, onChange}) => {
  const setupText = formatSetup({
    semitones: project.semitones,
    tempo: project.tempo,
  });
  const details = {
    instrumental: 'A karaoke track',
    mix: take ? describeTake(take) : 'Record a take first',
    vocals: 'The original singer',
  };

  return (
    <Section title="Source">
      <OptionGroup role="radiogroup" aria-label="Source">
        {Object.entries(EXPORT_SOURCE_TEXTS).map(([sourceKind, {label}]) => (
          <OptionRow
            key={sourceKind}
            role="radio"
            title={label}
            detail={details[sourceKind]}
            isChecked={choices.sourceKind === sourceKind}
            isDisabled={sourceKind === 'mix' && !take}
            onPress={() => onChange({sourceKind})}
          />
        ))}
      </OptionGroup>
      {choices.sourceKind === 'instrumental' && setupText !== '' && (
        <OptionGroup>
          <OptionRow
            role="switch"
            title="Use song setup"
            detail={setupText}
            isChecked={choices.usesSongSetup}
            onPress={() => onChange({usesSongSetup: !choices.usesSongSetup})}
          />
        </OptionGroup>
      )}
    </Section>
  );
};

export default SourceChoices;
