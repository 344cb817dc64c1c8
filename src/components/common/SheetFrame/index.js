import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useCallback} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MOTION_DURATION_MS, spacing} from '../../../constants/tokens';
import {useAndroidBack} from '../../../hooks/useAndroidBack';
import {useSheetPresence} from '../../../hooks/useSheetPresence';
import Typography from '../core/Typography';
import styles from './style';

const ANIMATION = {duration: MOTION_DURATION_MS};
const FULL_HEIGHT = ['100%'];

/**
 * A bottom sheet, open while `isOpen`. A locked sheet cannot be swiped or tapped
 * away; Android's back button still calls `onClose`.
 */
const SheetFrame = ({
  isOpen,
  onClose,
  title,
  isLocked,
  isFullHeight,
  children,
}) => {
  const presenceProps = useSheetPresence(isOpen, onClose);
  const insets = useSafeAreaInsets();
  useAndroidBack(isOpen, onClose);

  const renderBackdrop = useCallback(
    props => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
        pressBehavior={isLocked ? 'none' : 'close'}
        accessibilityLabel="Close sheet"
        accessible={!isLocked}
      />
    ),
    [isLocked],
  );

  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        isFullHeight && styles.fullHeight,
        {paddingBottom: insets.bottom + spacing.lg},
      ]}>
      <Typography
        role="heading"
        variant="display"
        color="inkWarm"
        numberOfLines={2}
        isCentered>
        {title}
      </Typography>
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      // Otherwise a screen reader treats the whole sheet as one control.
      accessible={false}
      accessibilityRole="none"
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={!isLocked}
      enableContentPanningGesture={false}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      {...presenceProps}>
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
};

export default SheetFrame;
