import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  buttons: {alignItems: 'stretch'},
  button: {flexGrow: 1, flexShrink: 1},
});
