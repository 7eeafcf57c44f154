import { useEffect, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Android's back button closes the overlay that is on top. */
export function useOverlayKeys(_panel: RefObject<View | null>, onTop: boolean, onClose: () => void) {
  useEffect(() => {
    if (!onTop) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onTop, onClose]);
}
