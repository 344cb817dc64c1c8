import {TRACK_LABELS} from '../../../../constants/messages';
import {
  useNowPlayingSource,
  useTransport,
} from '../../../../hooks/useTransport';
import GlyphDisc from '../../../common/core/GlyphDisc';
import ListRow from '../../../common/ListRow';
import PlayButton from '../../../common/PlayButton';
import SeekStrip from '../../../common/SeekStrip';

const STEM_DETAILS = {
  instrumental: {glyph: 'note', detail: 'The music to sing over'},
  vocals: {glyph: 'mic', detail: 'The original singer alone'},
};

/** A stem's row, which turns into a seekable player once it is played. */
const StemRow = ({project, kind}) => {
  const transport = useTransport(project, kind);
  const source = useNowPlayingSource();
  const name = TRACK_LABELS[kind];
  if (source?.projectId === project.id && source.kind === kind) {
    return <SeekStrip transport={transport} name={name} isButtonTrailing />;
  }
  const {glyph, detail} = STEM_DETAILS[kind];
  return (
    <ListRow
      leading={
        <GlyphDisc glyph={glyph} size={50} color="sand" fill="slabRaised" />
      }
      title={name}
      detail={detail}
      actions={<PlayButton transport={transport} name={name} />}
    />
  );
};

export default StemRow;
