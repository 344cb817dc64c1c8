import {useState} from 'react';
import {LOOKUP_FAILURES} from '../../../../constants/messages';
import {useLyricsFiles} from '../../../../hooks/useLyricsFiles';
import {useLyricsLookup} from '../../../../hooks/useLyricsLookup';
import PillButton from '../../../common/core/PillButton';
import Row from '../../../common/core/Row';
import ConfirmPrompt from '../../../common/ConfirmPrompt';
import NoticeStrip from '../../../common/NoticeStrip';
import SheetFrame from '../../../common/SheetFrame';
import LookupForm from '../LookupForm';
import LyricEditor from '../LyricEditor';
import styles from './style';

/** The three ways to get lyrics: typing, a file and the online lookup. */
const LyricSources = ({project, lyrics, onSave}) => {
  const [openSheet, setOpenSheet] = useState(null);
  const [replacement, setReplacement] = useState(null);

  const offerLyrics = (parsed, source) => {
    const next = {...parsed, source, offsetMs: 0};
    setOpenSheet(null);
    if (lyrics) {
      setReplacement(next);
    } else {
      onSave(next);
    }
  };
  const lookup = useLyricsLookup(project, parsed =>
    offerLyrics(parsed, 'online'),
  );
  const {importFile} = useLyricsFiles(project, parsed =>
    offerLyrics(parsed, 'manual'),
  );

  const showSheet = name => {
    lookup.reset();
    setOpenSheet(name);
  };
  const renderButton = (title, onPress) => (
    <PillButton
      kind="secondary"
      isCompact
      title={title}
      onPress={onPress}
      style={styles.button}
    />
  );

  return (
    <>
      {lookup.isBlockedOffline && !lyrics && (
        <NoticeStrip message={LOOKUP_FAILURES.offline} />
      )}
      <Row style={styles.buttons}>
        {renderButton('Type lyrics', () => showSheet('editor'))}
        {renderButton('Import file', importFile)}
        {lookup.canSearch &&
          renderButton('Search online', () => showSheet('lookup'))}
      </Row>
      <LyricEditor
        lines={lyrics?.lines ?? []}
        isOpen={openSheet === 'editor'}
        onSave={edited => onSave({...edited, source: 'manual'})}
        onClose={() => showSheet(null)}
      />
      <SheetFrame
        title="Search online"
        isOpen={openSheet === 'lookup'}
        onClose={() => showSheet(null)}>
        <LookupForm
          project={project}
          lookup={lookup}
          onTypeLyrics={() => showSheet('editor')}
        />
      </SheetFrame>
      {replacement && (
        <ConfirmPrompt
          title="Replace your lyrics?"
          message={`The new lyrics are ${
            replacement.synced ? 'synced' : 'not synced'
          }. Your current lines and their timing will be lost.`}
          confirmTitle="Replace"
          onConfirm={() => {
            onSave(replacement);
            setReplacement(null);
          }}
          onCancel={() => setReplacement(null)}
        />
      )}
    </>
  );
};

export default LyricSources;
