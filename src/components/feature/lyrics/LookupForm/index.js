import {LOOKUP_FAILURES} from '../../../../constants/messages';
import PillButton from '../../../common/core/PillButton';
import Typography from '../../../common/core/Typography';
import NoticeStrip from '../../../common/NoticeStrip';
import SongForm from '../../../common/SongForm';

const LookupForm = ({project, lookup, onTypeLyrics}) => (
  <SongForm
    project={project}
    isArtistRequired
    submitTitle="Search"
    isBusy={lookup.isSearching}
    onSubmit={lookup.search}>
    <Typography variant="meta" color="inkQuiet">
      Sends only this title, the artist and the song's length.
    </Typography>
    {lookup.failureCode && (
      <NoticeStrip message={LOOKUP_FAILURES[lookup.failureCode]}>
        <PillButton
          kind="secondary"
          isCompact
          title="Type lyrics"
          onPress={onTypeLyrics}
        />
      </NoticeStrip>
    )}
  </SongForm>
);

export default LookupForm;
