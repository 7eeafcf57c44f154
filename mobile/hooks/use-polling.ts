import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useIsForeground = () =>
  useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');

/**
 * Runs `poll` at once and then on the interval, while enabled and the app is in front.
 * A beat is skipped while the last one is still running. A new `subject` starts it afresh.
 */
export function usePolling(
  poll: () => Promise<unknown>,
  intervalMs: number,
  enabled = true,
  subject?: string,
) {
  const isActive = useIsForeground() && enabled;
  const onBeat = useEffectEvent(poll);

  useEffect(() => {
    if (!isActive) return;
    let isBusy = false;
    const rest = () => (isBusy = false);
    const beat = () => {
      if (isBusy) return;
      isBusy = true;
      onBeat().then(rest, rest);
    };
    beat();
    const timer = setInterval(beat, intervalMs);
    return () => clearInterval(timer);
  }, [isActive, intervalMs, subject]);
}
