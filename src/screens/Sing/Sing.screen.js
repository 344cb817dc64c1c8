import {useEffect, useEffectEvent, useState} from 'react';
import ConfirmPrompt from '../../components/common/ConfirmPrompt';
import ChoiceChips from '../../components/common/core/ChoiceChips';
import RoundButton from '../../components/common/core/RoundButton';
import Typography from '../../components/common/core/Typography';
import NoticeStrip from '../../components/common/NoticeStrip';
import RetryNotice from '../../components/common/RetryNotice';
import ScreenFrame from '../../components/common/ScreenFrame';
import SongSetupSheet from '../../components/common/SongSetupSheet';
import LyricStage from '../../components/feature/sing/LyricStage';
import MicDenied from '../../components/feature/sing/MicDenied';
import PracticeControls from '../../components/feature/sing/PracticeControls';
import RecordControls from '../../components/feature/sing/RecordControls';
import {getErrorAdvice} from '../../constants/messages';
import {useLacksHeadphones} from '../../hooks/useDevice';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useLineLoop} from '../../hooks/useLineLoop';
import {useLyrics} from '../../hooks/useLyrics';
import {useProject} from '../../hooks/useProjects';
import {useTakeRecorder} from '../../hooks/useTakeRecorder';
import {ScreenId} from '../../navigator/config/screenIds';
import {formatSetup} from '../../utils/numberText';

const MODES = [
  {value: 'record', label: 'Record'},
  {value: 'practice', label: 'Practice'},
];

const SingScreen = ({navigation, route}) => {
  const {projectId} = route.params;
  const project = useProject(projectId);
  const {lyrics, playbackLines} = useLyrics(projectId, project.tempo);
  const lacksHeadphones = useLacksHeadphones();
  const [mode, setMode] = useState('record');
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const [savedTakeId, setSavedTakeId] = useState(null);
  const loop = useLineLoop(playbackLines, project.durationMs / project.tempo);
  const recorder = useTakeRecorder(project, {
    loopRange: loop.timeRange,
    onSaved: setSavedTakeId,
  });
  const {backing, microphone} = recorder;
  const isIdle = recorder.phase === 'idle';
  const guard = useLeaveGuard(recorder.phase === 'recording');
  const setupText = formatSetup(project);

  // In an effect, so that the guard is off before the screen is replaced.
  useEffect(() => {
    if (savedTakeId) {
      navigation.replace(ScreenId.MIX, {takeId: savedTakeId});
    }
  }, [navigation, savedTakeId]);

  const playLoop = useEffectEvent(() => {
    backing.seek(loop.timeRange.startMs);
    backing.play();
  });
  useEffect(() => {
    if (loop.step === 'looping') {
      playLoop();
    }
  }, [loop.step]);

  const changeMode = nextMode => {
    backing.pause();
    loop.clear();
    setMode(nextMode);
  };

  const closeSetup = () => {
    if (mode === 'record') {
      backing.pause();
    }
    setIsSetupOpen(false);
  };

  const renderControls = () => {
    if (backing.error) {
      return (
        <RetryNotice
          message={getErrorAdvice(backing.error)}
          onRetry={backing.retry}
        />
      );
    }
    if (mode === 'practice') {
      return (
        <PracticeControls
          backing={backing}
          loop={loop}
          canLoop={Boolean(lyrics?.synced)}
        />
      );
    }
    return microphone.isDenied ? (
      <MicDenied onOpenSettings={microphone.openSettings} />
    ) : (
      <RecordControls recorder={recorder} />
    );
  };

  return (
    <ScreenFrame
      title={project.title}
      backdrop={null}
      isScrollable={false}
      action={
        <RoundButton
          glyph="sliders"
          label="Song setup"
          isDisabled={!isIdle}
          onPress={() => setIsSetupOpen(true)}
        />
      }>
      {isIdle && (
        <ChoiceChips
          label="Mode"
          options={MODES}
          value={mode}
          onChange={changeMode}
        />
      )}
      {mode === 'record' &&
        isIdle &&
        lacksHeadphones &&
        !microphone.isDenied && (
          <NoticeStrip
            glyph="headphones"
            message="Use headphones to keep the music out of your take"
          />
        )}
      <LyricStage
        title={project.title}
        lyrics={lyrics}
        lines={playbackLines}
        transport={backing}
        markedRange={loop.lineRange}
        canPressLines={mode === 'practice'}
        onPressLine={loop.isPicking ? loop.pickLine : undefined}
        onAddLyrics={
          isIdle && (() => navigation.navigate(ScreenId.LYRICS, {projectId}))
        }
      />
      {setupText !== '' && (
        <Typography variant="caption" color="sand" isCentered>
          {setupText}
        </Typography>
      )}
      {renderControls()}
      <SongSetupSheet
        project={project}
        backing={backing}
        isOpen={isSetupOpen}
        onClose={closeSetup}
      />
      {guard.isAsking && (
        <ConfirmPrompt
          title="Stop recording?"
          message="What you've sung so far will be kept as a take."
          confirmTitle="Stop"
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </ScreenFrame>
  );
};

export default SingScreen;
