import {useServices} from '../context/ServicesContext';
import {pickLyrics, shareLyrics} from '../services/fileService';
import {useNotify} from './useNotify';

export const useLyricsFiles = (project, onImported) => {
  const services = useServices();
  const {showError} = useNotify();
  return {
    importFile: () =>
      pickLyrics(services).then(
        parsed => parsed && onImported(parsed),
        error => showError("This file can't be read", error),
      ),
    share: lyrics =>
      shareLyrics(services, project, lyrics).catch(error =>
        showError("Couldn't share the lyrics", error),
      ),
  };
};
