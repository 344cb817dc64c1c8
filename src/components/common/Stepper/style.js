import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
  value: {minWidth: 64},
});
