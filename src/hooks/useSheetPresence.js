import {useEffect, useRef, useState} from 'react';

/**
 * The BottomSheetModal props that make it follow `isOpen`. Each animation ends
 * before the next starts: a sheet dismissed while it mounts stays open for good.
 */
export const useSheetPresence = (isOpen, onClose) => {
  const sheetRef = useRef(null);
  const [phase, setPhase] = useState('closed');

  useEffect(() => {
    if (phase === 'dismissedByUser') {
      setPhase('closed');
      if (isOpen) {
        onClose();
      }
    } else if (isOpen && phase === 'closed') {
      setPhase('opening');
      sheetRef.current.present();
    } else if (!isOpen && phase === 'open') {
      setPhase('closing');
      sheetRef.current.dismiss();
    }
  }, [isOpen, onClose, phase]);

  return {
    ref: sheetRef,
    onChange: index =>
      setPhase(current =>
        current === 'opening' && index >= 0 ? 'open' : current,
      ),
    onDismiss: () =>
      setPhase(current =>
        ['opening', 'open'].includes(current) ? 'dismissedByUser' : 'closed',
      ),
  };
};
