import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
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
  const {sheetRef, sheetKey, handleClosed} = useSheetPresence(isOpen, onClose);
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

  if (sheetKey === null) {
    return null;
  }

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
    <Portal>
      <BottomSheet
        key={sheetKey}
        ref={sheetRef}
        // Otherwise a screen reader treats the whole sheet as one control.
        accessible={false}
        accessibilityRole="none"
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
        onClose={handleClosed}>
        {isFullHeight ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Portal>
  );
};

export default SheetFrame;
