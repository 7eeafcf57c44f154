import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

export const SETTLE_MS = 500;

/** For a sheet that has just opened: longer than a finger's bounce, and shorter than anyone takes to aim. */
export const OPENING_MS = 150;

interface Props {
  /** Changes whenever other buttons come to lie under the finger. */
  watch?: string | number;
  /** How long it takes on first appearing. */
  firstMs?: number;
  className?: string;
  children: ReactNode;
}

/** Takes no touches for a moment after it appears or changes, so the second half of a double tap does nothing. */
export function Settling({ watch, firstMs = SETTLE_MS, className, children }: Props) {
  const [state, setState] = useState({ watch, deafMs: firstMs });
  if (state.watch !== watch) setState({ watch, deafMs: SETTLE_MS });

  useEffect(() => {
    if (state.deafMs === 0) return;
    const timer = setTimeout(() => setState({ ...state, deafMs: 0 }), state.deafMs);
    return () => clearTimeout(timer);
  }, [state]);

  return (
    <View pointerEvents={state.deafMs === 0 ? 'auto' : 'none'} className={className}>
      {children}
    </View>
  );
}
