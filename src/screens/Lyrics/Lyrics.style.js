import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  songTitle: {flex: 1},
});
