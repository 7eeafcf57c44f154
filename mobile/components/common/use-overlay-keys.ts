import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone has no Escape key, and moves the focus by itself. */
export function useOverlayKeys(_panel: RefObject<View | null>, _onTop: boolean, _onClose: () => void) {}
