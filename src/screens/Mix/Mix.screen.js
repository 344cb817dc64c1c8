import ConfirmPrompt from '../../components/common/ConfirmPrompt';
import ButtonRow from '../../components/common/core/ButtonRow';
import Panel from '../../components/common/core/Panel';
import PillButton from '../../components/common/core/PillButton';
import GainFader from '../../components/common/GainFader';
import RetryNotice from '../../components/common/RetryNotice';
import ScreenFrame from '../../components/common/ScreenFrame';
import OffsetControl from '../../components/feature/mix/OffsetControl';
import PresetPicker from '../../components/feature/mix/PresetPicker';
import TrimPanel from '../../components/feature/mix/TrimPanel';
import {getErrorAdvice} from '../../constants/messages';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useNotify} from '../../hooks/useNotify';
import {useTakeDraft} from '../../hooks/useTakes';
import {useTakeTransport} from '../../hooks/useTakeTransport';
import {ScreenId} from '../../navigator/config/screenIds';
import styles from './Mix.style';

const MixScreen = ({navigation, route}) => {
  const draft = useTakeDraft(route.params.takeId);
  const {take, change} = draft;
  const transport = useTakeTransport(take);
  const guard = useLeaveGuard(draft.hasChanges);
  const {showSuccess} = useNotify();
  const error = transport.error ?? draft.analysisError;

  const saveMix = async () => {
    if (await draft.save()) {
      showSuccess('Mix saved');
    }
  };
  const openExport = async () => {
    if (await draft.save()) {
      navigation.navigate(ScreenId.EXPORT, {
        projectId: take.projectId,
        takeId: take.id,
      });
    }
  };
  const retry = () => {
    transport.retry();
    draft.retryAnalysis();
  };

  return (
    <ScreenFrame
      title="Mix"
      footer={
        <ButtonRow>
          <PillButton kind="secondary" title="Save" onPress={saveMix} />
          <PillButton title="Export" onPress={openExport} />
        </ButtonRow>
      }>
      {error && <RetryNotice message={getErrorAdvice(error)} onRetry={retry} />}
      <TrimPanel
        take={take}
        analysis={draft.analysis}
        transport={transport}
        onChange={change}
      />
      <Panel style={styles.balance}>
        <GainFader
          label="Voice"
          glyph="mic"
          gain={take.voiceGain}
          onChange={voiceGain => change({voiceGain})}
        />
        <GainFader
          label="Music"
          glyph="note"
          gain={take.musicGain}
          onChange={musicGain => change({musicGain})}
        />
      </Panel>
      <PresetPicker
        preset={take.preset}
        isPreparing={transport.isPreparingPreset}
        onChange={preset => change({preset})}
      />
      <OffsetControl take={take} onChange={change} />
      {guard.isAsking && (
        <ConfirmPrompt
          title="Discard mix changes?"
          message="Your recording is kept either way."
          confirmTitle="Discard"
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </ScreenFrame>
  );
};

export default MixScreen;
