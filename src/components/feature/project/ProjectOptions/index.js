import {useState} from 'react';
import {useBacking} from '../../../../hooks/useBacking';
import {useLyrics} from '../../../../hooks/useLyrics';
import {formatSetup} from '../../../../utils/numberText';
import OptionGroup from '../../../common/OptionGroup';
import OptionRow from '../../../common/OptionRow';
import SongSetupSheet from '../../../common/SongSetupSheet';

const describeLyrics = lyrics => {
  if (!lyrics) {
    return 'None';
  }
  return lyrics.synced ? 'Synced' : 'Not synced';
};

const ProjectOptions = ({project, onOpenLyrics}) => {
  const {lyrics} = useLyrics(project.id);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const backing = useBacking(project, {isEnabled: isSetupOpen});

  const closeSetup = () => {
    backing.pause();
    setIsSetupOpen(false);
  };

  return (
    <>
      <OptionGroup>
        <OptionRow
          glyph="lyrics"
          title="Lyrics"
          detail={describeLyrics(lyrics)}
          onPress={onOpenLyrics}
        />
        {project.instrumentalUri && (
          <OptionRow
            glyph="sliders"
            title="Song setup"
            detail={formatSetup(project) || 'Key, tempo and guide vocal'}
            onPress={() => setIsSetupOpen(true)}
          />
        )}
      </OptionGroup>
      <SongSetupSheet
        project={project}
        backing={backing}
        isOpen={isSetupOpen}
        onClose={closeSetup}
      />
    </>
  );
};

export default ProjectOptions;
