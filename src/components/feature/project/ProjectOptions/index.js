import {useState} from 'react';
import {
  LOW_MEMORY_WARNING,
  METHOD_LABELS,
} from '../../../../constants/messages';
import {ProjectStatus} from '../../../../constants/statuses';
import {useBacking} from '../../../../hooks/useBacking';
import {useLyrics} from '../../../../hooks/useLyrics';
import {useSeparationJob} from '../../../../hooks/useSeparationJob';
import {useSettings} from '../../../../hooks/useSettings';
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
  const {isMemoryLow} = useSettings();
  const {start} = useSeparationJob(project.id);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const backing = useBacking(project, {isEnabled: isSetupOpen});
  const otherMethod = project.stemsMethod === 'fast' ? 'hq' : 'fast';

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
        {project.status === ProjectStatus.SEPARATED && (
          <OptionRow
            glyph="restart"
            title={`Redo with ${METHOD_LABELS[otherMethod]}`}
            detail={
              otherMethod === 'hq' && isMemoryLow
                ? LOW_MEMORY_WARNING
                : 'Separates again. Your takes stay.'
            }
            onPress={() => start(otherMethod)}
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
