import { useEffect, useState, type RefObject } from 'react';

/** Escape closes the overlay that is on top. Focus moves into it, and back out afterwards. */
export function useOverlayKeys(panel: RefObject<HTMLElement | null>, onTop: boolean, onClose: () => void) {
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    if (!panel.current?.contains(document.activeElement)) panel.current?.focus({ preventScroll: true });
    return () => {
      // The opener stays inert until the render after this one.
      requestAnimationFrame(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
      });
    };
  }, [panel, opener]);

  useEffect(() => {
    if (!onTop) return;
    const closeOnEscape = ({ key }: KeyboardEvent) => key === 'Escape' && onClose();
    document.addEventListener('keyup', closeOnEscape);
    return () => document.removeEventListener('keyup', closeOnEscape);
  }, [onTop, onClose]);
}
