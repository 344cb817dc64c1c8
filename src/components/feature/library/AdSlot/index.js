import {useIsFocused} from '@react-navigation/native';
import {useAdBanner} from '../../../../hooks/useEntitlement';

// Library stays mounted under other screens, where its banner must not run.
const AdSlot = () => {
  const banner = useAdBanner();
  return useIsFocused() ? banner : null;
};

export default AdSlot;
