import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While enabled, the system's Back calls `onBack` and stays on the screen. The latest to be enabled goes first. */
export function useBack(enabled: boolean, onBack: () => void) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [enabled]);
}
