import {useState} from 'react';
import {useDeleteTake} from '../../../../hooks/useTakes';
import {useTakeTransport} from '../../../../hooks/useTakeTransport';
import {formatClock, formatDate} from '../../../../utils/clockText';
import {formatSetup} from '../../../../utils/numberText';
import GlyphDisc from '../../../common/core/GlyphDisc';
import RoundButton from '../../../common/core/RoundButton';
import ConfirmPrompt from '../../../common/ConfirmPrompt';
import ListRow from '../../../common/ListRow';
import PlayButton from '../../../common/PlayButton';

const TakeRow = ({take, onOpen}) => {
  // A take's tracks are rendered only when it is played.
  const [isEnabled, setIsEnabled] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const transport = useTakeTransport(take, {
    isEnabled,
    onHalt: () => setIsEnabled(false),
  });
  const deleteTake = useDeleteTake();
  const name = `Take ${take.number}`;
  const detail = [
    formatDate(take.createdAt),
    formatClock(take.trimEndMs - take.trimStartMs),
    formatSetup(take),
  ]
    .filter(Boolean)
    .join(' · ');

  const play = () => {
    setIsEnabled(true);
    transport.play();
  };

  return (
    <ListRow
      label={`${name}, ${detail}`}
      leading={<GlyphDisc glyph="mic" size={50} color="peach" fill="slabLit" />}
      title={name}
      detail={detail}
      isLit={transport.isPlaying}
      onPress={onOpen}
      actions={
        <>
          <RoundButton
            glyph="bin"
            glyphSize={20}
            color="inkQuiet"
            label={`Delete ${name}`}
            onPress={() => setIsConfirming(true)}
          />
          <PlayButton transport={{...transport, play}} name={name} />
        </>
      }>
      {isConfirming && (
        <ConfirmPrompt
          title={`Delete ${name}?`}
          message="The recording will be gone for good. Its exports stay."
          confirmTitle="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            transport.pause();
            deleteTake(take.id);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ListRow>
  );
};

export default TakeRow;
