import ButtonRow from '../../components/common/core/ButtonRow';
import PillButton from '../../components/common/core/PillButton';
import Typography from '../../components/common/core/Typography';
import ScreenFrame from '../../components/common/ScreenFrame';
import Section from '../../components/common/Section';
import SeekStrip from '../../components/common/SeekStrip';
import ProjectHero from '../../components/feature/project/ProjectHero';
import ProjectOptions from '../../components/feature/project/ProjectOptions';
import RedoRow from '../../components/feature/project/RedoRow';
import SeparateButtons from '../../components/feature/project/SeparateButtons';
import SeparationPanel from '../../components/feature/project/SeparationPanel';
import StemRow from '../../components/feature/project/StemRow';
import TakeRow from '../../components/feature/project/TakeRow';
import {TRACK_LABELS} from '../../constants/messages';
import {ProjectStatus} from '../../constants/statuses';
import {useProject} from '../../hooks/useProjects';
import {useTakes} from '../../hooks/useTakes';
import {useTransport} from '../../hooks/useTransport';
import {ScreenId} from '../../navigator/config/screenIds';
import {hasPendingJob} from '../../utils/separationRules';

const ProjectScreen = ({navigation, route}) => {
  const {projectId} = route.params;
  const project = useProject(projectId);
  const takes = useTakes(projectId);
  const original = useTransport(project, 'original');
  const hasStems = project.instrumentalUri !== null;
  const openScreen = screenId => navigation.navigate(screenId, {projectId});

  const footer = hasStems ? (
    <ButtonRow weights={[1, 2]}>
      <PillButton
        kind="secondary"
        title="Export"
        onPress={() => openScreen(ScreenId.EXPORT)}
      />
      <PillButton title="Sing" onPress={() => openScreen(ScreenId.SING)} />
    </ButtonRow>
  ) : (
    !hasPendingJob(project) && <SeparateButtons project={project} />
  );

  return (
    <ScreenFrame title="Song" footer={footer}>
      <ProjectHero project={project} />
      <SeekStrip transport={original} name={TRACK_LABELS.original} />
      <SeparationPanel project={project} />
      {hasStems && (
        <>
          {project.status === ProjectStatus.FAILED && (
            <SeparateButtons project={project} kind="secondary" />
          )}
          <StemRow project={project} kind="instrumental" />
          <StemRow project={project} kind="vocals" />
          <Typography variant="meta" color="inkSoft">
            Live or echoing mixes may keep traces of the vocals.
          </Typography>
        </>
      )}
      <ProjectOptions
        project={project}
        onOpenLyrics={() => openScreen(ScreenId.LYRICS)}
      />
      {hasStems && (
        <Section title="Takes">
          {takes.map(take => (
            <TakeRow
              key={take.id}
              take={take}
              onOpen={() =>
                navigation.navigate(ScreenId.MIX, {takeId: take.id})
              }
            />
          ))}
          {takes.length === 0 && (
            <Typography variant="label" color="inkSoft">
              Your takes will appear here
            </Typography>
          )}
        </Section>
      )}
      {project.status === ProjectStatus.SEPARATED && (
        <RedoRow project={project} />
      )}
    </ScreenFrame>
  );
};

export default ProjectScreen;
