import {QUALITY_LABELS} from '../../../../constants/messages';
import {EXPORT_FORMATS, requiresPro} from '../../../../utils/exportRules';
import Glyph from '../../../common/core/Glyph';
import Row from '../../../common/core/Row';
import Typography from '../../../common/core/Typography';
import OptionGroup from '../../../common/OptionGroup';
import OptionRow from '../../../common/OptionRow';
import Section from '../../../common/Section';

const PRO_BADGE = (
  <Row>
    <Glyph name="crown" size={16} color="amber" />
    <Typography variant="caption" color="amber">
      Pro
    </Typography>
  </Row>
);

const QualityChoices = ({format, quality, isPro, onChange}) => (
  <Section title="Quality">
    <OptionGroup role="radiogroup" aria-label="Quality">
      {Object.entries(EXPORT_FORMATS[format].qualities).map(
        ([value, detail]) => {
          const isLocked = requiresPro(value) && !isPro;
          const title = QUALITY_LABELS[value];
          return (
            <OptionRow
              key={value}
              role="radio"
              title={title}
              detail={detail}
              label={`${title}, ${detail}${isLocked ? ', needs Pro' : ''}`}
              accessory={isLocked && PRO_BADGE}
              isChecked={value === quality}
              onPress={() => onChange(value)}
            />
          );
        },
      )}
    </OptionGroup>
  </Section>
);

export default QualityChoices;
