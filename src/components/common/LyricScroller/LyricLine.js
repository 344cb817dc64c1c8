import {memo} from 'react';
import {View} from 'react-native';
import {isRightToLeft} from '../../../utils/textDirection';
import Touchable from '../core/Touchable';
import Typography from '../core/Typography';
import styles from './style';

const getTextProps = ({look, isSynced, isActive}) => {
  if (look === 'stage') {
    return {
      variant: isActive ? 'hero' : 'action',
      color: 'inkDark',
      isCentered: true,
    };
  }
  return isSynced
    ? {variant: 'display', color: isActive ? 'peach' : 'inkQuiet'}
    : {};
};

const LyricLine = ({
  line,
  look,
  isSynced,
  isActive,
  isMarked,
  onPress,
  children,
}) => {
  const rowProps = {
    'aria-selected': isActive,
    style: [
      styles.line,
      isSynced && styles.syncedLine,
      isMarked && styles.marked,
    ],
  };
  const content = (
    <>
      {look === 'page' && isActive && (
        <View
          style={[
            styles.bar,
            isRightToLeft(line.text) ? styles.barRight : styles.barLeft,
          ]}
        />
      )}
      <Typography {...getTextProps({look, isSynced, isActive})} followsScript>
        {line.text}
      </Typography>
      {children}
    </>
  );
  return onPress ? (
    <Touchable label={line.text} onPress={() => onPress(line)} {...rowProps}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps}>{content}</View>
  );
};

export default memo(LyricLine);
