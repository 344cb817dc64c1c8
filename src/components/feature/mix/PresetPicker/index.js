import {useState} from 'react';
import {PRESET_TEXTS} from '../../../../constants/messages';
import ChoiceChips from '../../../common/core/ChoiceChips';
import PillButton from '../../../common/core/PillButton';
import RoundButton from '../../../common/core/RoundButton';
import Row from '../../../common/core/Row';
import Spinner from '../../../common/core/Spinner';
import OptionGroup from '../../../common/OptionGroup';
import OptionRow from '../../../common/OptionRow';
import Section from '../../../common/Section';
import SheetFrame from '../../../common/SheetFrame';

const OPTIONS = Object.entries(PRESET_TEXTS).map(([value, texts]) => ({
  value,
  ...texts,
}));

const PresetPicker = ({preset, isPreparing, onChange}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <Section
      title="Voice preset"
      accessory={
        <Row>
          {isPreparing && <Spinner label="Preparing the preset" />}
          <RoundButton
            glyph="info"
            glyphSize={20}
            label="About the presets"
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      }>
      <ChoiceChips
        label="Voice preset"
        options={OPTIONS}
        value={preset}
        onChange={onChange}
      />
      <SheetFrame
        title="Voice presets"
        isOpen={isSheetOpen}
        onClose={closeSheet}>
        <OptionGroup>
          {OPTIONS.map(({value, label, description}) => (
            <OptionRow
              key={value}
              role="radio"
              title={label}
              detail={description}
              isChecked={value === preset}
              onPress={() => onChange(value)}
            />
          ))}
        </OptionGroup>
        <PillButton title="Done" onPress={closeSheet} />
      </SheetFrame>
    </Section>
  );
};

export default PresetPicker;
