import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/tokens';

export default StyleSheet.create({
  panel: {paddingTop: spacing.md, paddingBottom: 0, gap: 0},
  slider: {flex: 1, justifyContent: 'center'},
  notch: {
    position: 'absolute',
    alignSelf: 'center',
    width: 2,
    height: 16,
    backgroundColor: colors.inkQuiet,
  },
  alignment: {borderTopWidth: 1, borderTopColor: colors.slabRaised},
  alignmentText: {flex: 1},
});
