import {useEffect, useState} from 'react';
import ConfirmPrompt from '../../components/common/ConfirmPrompt';
import Meter from '../../components/common/core/Meter';
import PillButton from '../../components/common/core/PillButton';
import Typography from '../../components/common/core/Typography';
import ScreenFrame from '../../components/common/ScreenFrame';
import SeekStrip from '../../components/common/SeekStrip';
import StampList from '../../components/feature/tapSync/StampList';
import StampPad from '../../components/feature/tapSync/StampPad';
import {TRACK_LABELS} from '../../constants/messages';
import {useKeepAwake} from '../../hooks/useDevice';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useLyrics} from '../../hooks/useLyrics';
import {useProject} from '../../hooks/useProjects';
import {useTapSync} from '../../hooks/useTapSync';
import {useTransport} from '../../hooks/useTransport';

const TapSyncScreen = ({navigation, route}) => {
  const {projectId} = route.params;
  const {lyrics, save} = useLyrics(projectId);
  const transport = useTransport(useProject(projectId), 'instrumental');
  const sync = useTapSync(lyrics, transport);
  const {lines, nextIndex, isComplete} = sync;
  const [isSaved, setIsSaved] = useState(false);
  const guard = useLeaveGuard(sync.hasChanges && !isSaved);
  useKeepAwake(transport.isPlaying);

  // In an effect, so that the guard is off before the screen is left.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const saveTimes = async () => {
    await transport.stop();
    setIsSaved(
      await save({lines, synced: true, source: 'manual', offsetMs: 0}),
    );
  };
  const padTitle = transport.isPlaying
    ? 'Tap when this line starts'
    : 'Tap to play the song';

  return (
    <ScreenFrame
      title="Tap Sync"
      backdrop="hearth"
      isScrollable={false}
      action={
        <PillButton
          kind="link"
          title="Save"
          isDisabled={!isComplete}
          onPress={saveTimes}
        />
      }>
      <Typography variant="label" color="inkSoft" isNumeric>{`Line ${Math.min(
        nextIndex + 1,
        lines.length,
      )} of ${lines.length}`}</Typography>
      <Meter label="Lines synced" fraction={nextIndex / lines.length} />
      <StampList lines={lines} nextIndex={nextIndex} />
      <SeekStrip
        transport={transport}
        name={TRACK_LABELS.instrumental}
        accessory={
          <PillButton
            kind="secondary"
            isCompact
            title="Undo"
            isDisabled={nextIndex === 0}
            onPress={sync.undo}
          />
        }
      />
      {sync.isTapRejected && (
        <Typography role="alert" variant="label" color="alarm" isCentered>
          That's before the previous line
        </Typography>
      )}
      <StampPad
        title={isComplete ? 'All lines timed. Save to finish.' : padTitle}
        isDisabled={isComplete}
        onTap={transport.isPlaying ? sync.stamp : transport.play}
      />
      {guard.isAsking && (
        <ConfirmPrompt
          title="Discard your taps?"
          message="The times that you tapped haven't been saved."
          confirmTitle="Discard"
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </ScreenFrame>
  );
};

export default TapSyncScreen;
