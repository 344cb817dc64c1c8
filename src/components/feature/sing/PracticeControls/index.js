import PillButton from '../../../common/core/PillButton';
import NoticeStrip from '../../../common/NoticeStrip';
import SeekStrip from '../../../common/SeekStrip';

const describeLoop = ({step, lineRange}) => {
  if (step !== 'looping') {
    return `Tap the ${step} line of the loop`;
  }
  const [first, last] = [lineRange.firstIndex + 1, lineRange.lastIndex + 1];
  return first === last
    ? `Looping line ${first}`
    : `Looping lines ${first} to ${last}`;
};

const PracticeControls = ({backing, loop, canLoop}) => (
  <>
    <SeekStrip transport={backing} name="Backing" />
    {loop.step === 'off' ? (
      <PillButton
        kind="secondary"
        isCompact
        title={canLoop ? 'Loop lines' : 'Sync lyrics to loop lines'}
        isDisabled={!canLoop}
        onPress={loop.begin}
      />
    ) : (
      <NoticeStrip
        color="sand"
        glyph="loop"
        message={describeLoop(loop)}
        accessory={
          <PillButton
            kind="link"
            title="Clear"
            label="Clear loop"
            onPress={loop.clear}
          />
        }
      />
    )}
  </>
);

export default PracticeControls;
