import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  detail: {flexDirection: 'row'},
  artist: {flexShrink: 1},
  length: {flexShrink: 0},
  meter: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
