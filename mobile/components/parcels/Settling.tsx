import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

export const SETTLE_MS = 500;

interface Props {
  /** Changes whenever other buttons come to lie under the finger. */
  watch: string | number;
  className?: string;
  children: ReactNode;
}

/** Takes no touches for a moment after it appears or changes, so the second half of a double tap does nothing. */
export function Settling({ watch, className, children }: Props) {
  const [state, setState] = useState({ watch, isSettled: false });
  if (state.watch !== watch) setState({ watch, isSettled: false });

  useEffect(() => {
    const timer = setTimeout(() => setState({ watch, isSettled: true }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [watch]);

  return (
    <View pointerEvents={state.isSettled ? 'auto' : 'none'} className={className}>
      {children}
    </View>
  );
}
