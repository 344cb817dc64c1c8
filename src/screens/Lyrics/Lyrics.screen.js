import BlankSlate from '../../components/common/BlankSlate';
import PillButton from '../../components/common/core/PillButton';
import RoundButton from '../../components/common/core/RoundButton';
import Row from '../../components/common/core/Row';
import Spinner from '../../components/common/core/Spinner';
import Typography from '../../components/common/core/Typography';
import LyricScroller from '../../components/common/LyricScroller';
import RetryNotice from '../../components/common/RetryNotice';
import ScreenFrame from '../../components/common/ScreenFrame';
import SeekStrip from '../../components/common/SeekStrip';
import StatusPill from '../../components/common/StatusPill';
import Stepper from '../../components/common/Stepper';
import LyricSources from '../../components/feature/lyrics/LyricSources';
import {MAX_LYRICS_OFFSET_MS} from '../../constants/limits';
import {TRACK_LABELS} from '../../constants/messages';
import {useLyrics} from '../../hooks/useLyrics';
import {useLyricsFiles} from '../../hooks/useLyricsFiles';
import {useProject} from '../../hooks/useProjects';
import {useTransport} from '../../hooks/useTransport';
import {ScreenId} from '../../navigator/config/screenIds';
import {formatSigned} from '../../utils/numberText';
import styles from './Lyrics.style';

const OFFSET_STEP_MS = 100;

const LyricsScreen = ({navigation, route}) => {
  const {projectId} = route.params;
  const project = useProject(projectId);
  const {lyrics, playbackLines, hasLoadFailed, reload, save} =
    useLyrics(projectId);
  const {share} = useLyricsFiles(project);
  const trackKind = project.instrumentalUri ? 'instrumental' : 'original';
  const transport = useTransport(project, trackKind);
  const canSync = Boolean(lyrics && project.instrumentalUri);

  if (lyrics === undefined) {
    return (
      <ScreenFrame title="Lyrics" backdrop="hearth">
        {hasLoadFailed ? (
          <RetryNotice
            message="Couldn't open the lyrics. Nothing was changed."
            onRetry={reload}
          />
        ) : (
          <Spinner />
        )}
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title="Lyrics"
      backdrop="hearth"
      isScrollable={false}
      action={
        lyrics?.synced && (
          <RoundButton
            glyph="share"
            label="Share as LRC file"
            onPress={() => share(lyrics)}
          />
        )
      }
      footer={
        <>
          {!canSync && (
            <Typography variant="meta" color="inkSoft" isCentered>
              {lyrics
                ? 'Separate the song to sync its lyrics'
                : 'Add lyrics to sync them'}
            </Typography>
          )}
          <PillButton
            title="Sync by tapping"
            isDisabled={!canSync}
            onPress={() => navigation.navigate(ScreenId.TAP_SYNC, {projectId})}
          />
        </>
      }>
      <Row>
        <Typography
          variant="meta"
          color="inkSoft"
          numberOfLines={1}
          style={styles.songTitle}>
          {project.title}
        </Typography>
        {lyrics && (
          <StatusPill
            label={lyrics.synced ? 'Synced' : 'Not synced'}
            color={lyrics.synced ? 'fern' : 'inkQuiet'}
          />
        )}
      </Row>
      {lyrics ? (
        <LyricScroller
          lines={playbackLines}
          isSynced={lyrics.synced}
          transport={transport}
        />
      ) : (
        <BlankSlate
          glyph="lyrics"
          title="No lyrics yet"
          message="Type them, import a file, or search online once lookup is on in Settings."
        />
      )}
      {lyrics?.synced && (
        <Stepper
          title="Lyric offset"
          value={lyrics.offsetMs}
          valueText={`${formatSigned(lyrics.offsetMs / 1000, 1)} s`}
          step={OFFSET_STEP_MS}
          longPressStep={1000}
          minimum={-MAX_LYRICS_OFFSET_MS}
          maximum={MAX_LYRICS_OFFSET_MS}
          decreaseLabel="Show lyrics earlier"
          increaseLabel="Show lyrics later"
          onChange={offsetMs => save({offsetMs})}
        />
      )}
      {lyrics && (
        <SeekStrip transport={transport} name={TRACK_LABELS[trackKind]} />
      )}
      <LyricSources project={project} lyrics={lyrics} onSave={save} />
    </ScreenFrame>
  );
};

export default LyricsScreen;
