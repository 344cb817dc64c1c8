import {useState} from 'react';
import ChoiceChips from '../../components/common/core/ChoiceChips';
import PillButton from '../../components/common/core/PillButton';
import NoticeStrip from '../../components/common/NoticeStrip';
import ScreenFrame from '../../components/common/ScreenFrame';
import Section from '../../components/common/Section';
import ExportRow from '../../components/feature/export/ExportRow';
import QualityChoices from '../../components/feature/export/QualityChoices';
import RenderPanel from '../../components/feature/export/RenderPanel';
import SourceChoices from '../../components/feature/export/SourceChoices';
import {getErrorAdvice} from '../../constants/messages';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useExportJob, useExports} from '../../hooks/useExports';
import {useProject} from '../../hooks/useProjects';
import {useTakes} from '../../hooks/useTakes';
import {ScreenId} from '../../navigator/config/screenIds';
import {
  EXPORT_FORMATS,
  requiresPro,
  resolveQuality,
} from '../../utils/exportRules';

const FORMAT_OPTIONS = Object.keys(EXPORT_FORMATS).map(value => ({
  value,
  label: value.toUpperCase(),
}));

const ExportScreen = ({navigation, route}) => {
  const {projectId, takeId} = route.params;
  const project = useProject(projectId);
  const takes = useTakes(projectId);
  const exportItems = useExports(projectId);
  const {isPro} = useEntitlement();
  const job = useExportJob();
  const [choices, setChoices] = useState({
    sourceKind: takeId ? 'mix' : 'instrumental',
    format: 'mp3',
    quality: 'standard',
    usesSongSetup: true,
  });
  const take = takes.find(item => item.id === takeId) ?? takes[0];
  // A Pro quality stays in `choices`, so it applies once the purchase is made.
  const quality = resolveQuality(choices.quality, choices.format, isPro);

  const changeChoices = changes => setChoices({...choices, ...changes});
  const changeQuality = value => {
    changeChoices({quality: value});
    if (requiresPro(value) && !isPro) {
      navigation.navigate(ScreenId.PRO, {returnsAfterPurchase: true});
    }
  };

  return (
    <ScreenFrame
      title="Export"
      footer={
        <>
          {job.error && (
            <NoticeStrip
              color="alarm"
              message={`Export failed. ${getErrorAdvice(job.error)}`}
            />
          )}
          <PillButton
            title={
              job.error ? 'Retry' : `Export ${choices.format.toUpperCase()}`
            }
            isBusy={job.isRendering}
            onPress={() =>
              job.start({...choices, quality, projectId, takeId: take?.id})
            }
          />
        </>
      }>
      <SourceChoices
        project={project}
        take={take}
        choices={choices}
        onChange={changeChoices}
      />
      <Section title="Format">
        <ChoiceChips
          label="Format"
          options={FORMAT_OPTIONS}
          value={choices.format}
          onChange={format => changeChoices({format})}
        />
      </Section>
      <QualityChoices
        format={choices.format}
        quality={quality}
        isPro={isPro}
        onChange={changeQuality}
      />
      {exportItems.length > 0 && (
        <Section title="Exports">
          {exportItems.map(item => (
            <ExportRow key={item.id} item={item} />
          ))}
        </Section>
      )}
      <RenderPanel job={job} />
    </ScreenFrame>
  );
};

export default ExportScreen;
