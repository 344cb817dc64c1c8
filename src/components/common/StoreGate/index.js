import {Provider} from 'react-redux';
import {useAppStore} from '../../../hooks/useAppStore';
import Spinner from '../core/Spinner';
import FailureScreen from '../FailureScreen';
import styles from './style';

/** Renders its children once the stored records are loaded. */
const StoreGate = ({children}) => {
  const {store, error, retry} = useAppStore();
  if (store) {
    return <Provider store={store}>{children}</Provider>;
  }
  if (!error) {
    return <Spinner label="Opening your library" style={styles.loading} />;
  }
  const message =
    error.code === 'newerVersion'
      ? 'It was saved by a newer version of Unsung. Update the app to open it.'
      : "Your phone's storage didn't respond. Nothing was changed.";
  return (
    <FailureScreen
      title="Couldn't open your library"
      message={message}
      onRetry={retry}
    />
  );
};

export default StoreGate;
