import PillButton from '../core/PillButton';
import NoticeStrip from '../NoticeStrip';

const RetryNotice = ({message, onRetry}) => (
  <NoticeStrip color="alarm" message={message}>
    <PillButton
      kind="secondary"
      isCompact
      title="Try again"
      onPress={onRetry}
    />
  </NoticeStrip>
);

export default RetryNotice;
