import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/tokens';

import {WAVEFORM_HEIGHT} from '../Waveform';

export const HANDLE_WIDTH = 12;

export default StyleSheet.create({
  strip: {height: WAVEFORM_HEIGHT, justifyContent: 'center'},
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.ink,
  },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.peach,
  },
  startHandle: {marginLeft: -HANDLE_WIDTH},
  grip: {
    width: 2,
    height: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.inkDark,
  },
});
