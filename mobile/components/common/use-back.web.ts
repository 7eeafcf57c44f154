import { useEffect, useEffectEvent } from 'react';
import { claimBack } from './back-claims';

export function useBack(enabled: boolean, onBack: () => void) {
  const back = useEffectEvent(onBack);
  useEffect(() => (enabled ? claimBack(() => back()) : undefined), [enabled]);
}
