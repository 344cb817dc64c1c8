import {useCallback, useEffect, useId, useRef, useState} from 'react';
import {MOTION_DURATION_MS} from '../constants/tokens';

/**
 * Keeps a BottomSheet mounted while `isOpen` and as it slides away; each opening
 * has a new `sheetKey`, and null means unmounted. BottomSheetModal is not used
 * because it stays on screen when its closing animation is interrupted.
 */
export const useSheetPresence = (isOpen, onClose) => {
  const sheetRef = useRef(null);
  const sheetId = useId();
  const [openCount, setOpenCount] = useState(0);

  // The sheet reports its closing through the callback of an earlier render.
  const closeHandlerRef = useRef(null);
  useEffect(() => {
    closeHandlerRef.current = isOpen ? onClose : null;
  });
  const handleClosed = useCallback(() => closeHandlerRef.current?.(), []);

  useEffect(() => {
    if (isOpen) {
      setOpenCount(count => count + 1);
      return undefined;
    }
    sheetRef.current?.close();
    const timer = setTimeout(() => setOpenCount(0), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return {
    sheetRef,
    sheetKey: openCount > 0 ? `${sheetId}${openCount}` : null,
    handleClosed,
  };
};
