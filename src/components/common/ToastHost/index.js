import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors} from '../../../constants/tokens';
import Typography from '../core/Typography';
import styles from './style';

const createRenderer =
  color =>
  ({text1, text2}) =>
    (
      <View
        role="alert"
        style={[styles.toast, {borderLeftColor: colors[color]}]}>
        <Typography variant="rowTitle">{text1}</Typography>
        {Boolean(text2) && (
          <Typography variant="meta" color="inkSoft" numberOfLines={2}>
            {text2}
          </Typography>
        )}
      </View>
    );

const RENDERERS = {
  success: createRenderer('fern'),
  info: createRenderer('sand'),
  error: createRenderer('alarm'),
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={RENDERERS}
      position="bottom"
      bottomOffset={100 + insets.bottom}
      visibilityTime={4000}
    />
  );
};

export default ToastHost;
