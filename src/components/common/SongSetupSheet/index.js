import {
  MAX_SEMITONES,
  MAX_TEMPO_PERCENT,
  MIN_TEMPO_PERCENT,
} from '../../../constants/limits';
import {useProjectActions} from '../../../hooks/useProjects';
import {
  formatPercent,
  formatSetup,
  formatSigned,
} from '../../../utils/numberText';
import ButtonRow from '../core/ButtonRow';
import Meter from '../core/Meter';
import PillButton from '../core/PillButton';
import GainFader from '../GainFader';
import SeekStrip from '../SeekStrip';
import SheetFrame from '../SheetFrame';
import Stepper from '../Stepper';

/** Key, tempo and guide vocal, heard through the `backing` transport. */
const SongSetupSheet = ({project, backing, isOpen, onClose}) => {
  const {update} = useProjectActions(project.id);
  return (
    <SheetFrame title="Song setup" isOpen={isOpen} onClose={onClose}>
      <Stepper
        title="Key"
        detail="In semitones"
        value={project.semitones}
        valueText={formatSigned(project.semitones)}
        step={1}
        minimum={-MAX_SEMITONES}
        maximum={MAX_SEMITONES}
        decreaseLabel="Lower key"
        increaseLabel="Raise key"
        onChange={semitones => update({semitones})}
      />
      <Stepper
        title="Tempo"
        detail="Lyrics follow"
        value={Math.round(project.tempo * 100)}
        valueText={formatPercent(project.tempo)}
        step={5}
        minimum={MIN_TEMPO_PERCENT}
        maximum={MAX_TEMPO_PERCENT}
        decreaseLabel="Slower"
        increaseLabel="Faster"
        onChange={percent => update({tempo: percent / 100})}
      />
      <GainFader
        label="Guide vocal"
        glyph="mic"
        gain={project.guideGain}
        maxGain={1}
        onChange={guideGain => update({guideGain})}
      />
      <SeekStrip transport={backing} name="Preview" />
      <Meter
        label="Preparing the backing"
        fraction={backing.isPreparing ? backing.progress : 0}
        trackColor={backing.isPreparing ? 'groove' : 'slabDeep'}
      />
      <ButtonRow>
        <PillButton
          kind="secondary"
          title="Reset"
          isDisabled={formatSetup(project) === ''}
          onPress={() => update({semitones: 0, tempo: 1, guideGain: 0})}
        />
        <PillButton title="Done" onPress={onClose} />
      </ButtonRow>
    </SheetFrame>
  );
};

export default SongSetupSheet;
