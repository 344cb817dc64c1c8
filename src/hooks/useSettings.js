import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {selectSettings} from '../stores/selectors';
import {updateSettings} from '../stores/slices/settings';
import {hasMemoryForHq, resolveMethod} from '../utils/separationRules';
import {useSaveChange} from './useSaveChange';

export const useSettings = () => {
  const settings = useSelector(selectSettings);
  const saveChange = useSaveChange();
  const {device, lyricsProvider} = useServices();
  const {methodPref, lastDeviceRamMb} = settings;
  return {
    ...settings,
    method: resolveMethod(methodPref, lastDeviceRamMb),
    automaticMethod: resolveMethod('auto', lastDeviceRamMb),
    isMemoryLow: !hasMemoryForHq(lastDeviceRamMb),
    isLookupAvailable: Boolean(lyricsProvider),
    appVersion: device.appVersion,
    update: changes => saveChange(updateSettings(changes)),
  };
};

/** The name of the model behind each separation method. */
export const useModelNames = () => {
  const {engine} = useServices();
  return useQuery({
    queryKey: ['modelNames'],
    queryFn: () => engine.getModelNames(),
  }).data;
};
