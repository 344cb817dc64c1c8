import {Alert, StyleSheet, Text, View} from 'react-native';
import {colors, radii, textStyles} from '../../src/constants/tokens.js';

const styles = StyleSheet.create({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cover,
    backgroundColor: colors.slab,
  },
  text: {...textStyles.caption, color: colors.inkQuiet},
});

const showAlert = () =>
  new Promise(resolve =>
    Alert.alert('Test interstitial', '', [{text: 'Close', onPress: resolve}]),
  );

export const createFakeAds = ({onInterstitial = showAlert} = {}) => ({
  showBanner: () => (
    <View aria-label="Advertisement" style={styles.banner}>
      <Text style={styles.text}>Test ad</Text>
    </View>
  ),
  showInterstitial: async () => {
    await onInterstitial();
  },
});
