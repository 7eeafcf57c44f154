import type { Point } from '@pestwork/core';
import { useState } from 'react';
import type { LocationObstacle } from '@/services/location/fix';
import { askPermission, nextFix, readPermission } from '@/services/location/position-feed';
import { usePreference } from './use-preferences';

/** The object is a question: the user must hear who will see their position before the system asks. */
export type LocationHitch = LocationObstacle | 'unavailable' | { answer: (agreed: boolean) => void };

/** One position, on request. Render `LocationProblem` with `problem`. */
export function useWhereAmI() {
  const [, setExplained] = usePreference('locationExplained');
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<LocationHitch | null>(null);

  async function find() {
    let permission = await readPermission();
    if (permission === 'unasked') {
      const agreed = await new Promise<boolean>((answer) => setProblem({ answer }));
      setProblem(null);
      if (!agreed) return null;
      void setExplained(true);
      permission = await askPermission();
    }
    if (permission !== 'granted') {
      setProblem(permission === 'unasked' ? 'denied' : permission);
      return null;
    }
    const fix = await nextFix();
    if (!fix) setProblem('unavailable');
    return fix && { lat: fix.lat, lng: fix.lng };
  }

  function locate(): Promise<Point | null> {
    setProblem(null);
    setLocating(true);
    return find().finally(() => setLocating(false));
  }

  return { locate, locating, problem, dismiss: () => setProblem(null) };
}
