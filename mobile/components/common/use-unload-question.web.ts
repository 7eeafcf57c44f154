import { useEffect } from 'react';

/** While enabled, the browser asks before it reloads or closes the page. */
export function useUnloadQuestion(enabled: boolean) {
  useEffect(() => {
    if (!enabled) return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [enabled]);
}
