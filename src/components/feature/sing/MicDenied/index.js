import PillButton from '../../../common/core/PillButton';
import NoticeStrip from '../../../common/NoticeStrip';

const MicDenied = ({onOpenSettings}) => (
  <NoticeStrip
    color="alarm"
    glyph="micOff"
    message="Unsung needs the microphone to record you. Your takes stay on this phone.">
    <PillButton
      kind="secondary"
      title="Open settings"
      onPress={onOpenSettings}
    />
  </NoticeStrip>
);

export default MicDenied;
