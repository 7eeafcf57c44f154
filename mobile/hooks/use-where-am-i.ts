import type { Point } from '@pestwork/core';
import { useState } from 'react';
import { askPermission, readPermission } from '@/services/location/permission';
import { nextFix } from '@/services/location/position-feed';

/** The object is a question: the user must hear who will see their position before the system asks. */
export type LocationHitch = 'denied' | 'unavailable' | { answer: (agreed: boolean) => void };

/** One position, on request. Render `LocationProblem` with `problem`. */
export function useWhereAmI() {
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<LocationHitch | null>(null);

  async function find() {
    let permission = await readPermission();
    if (permission === 'unasked') {
      const agreed = await new Promise<boolean>((answer) => setProblem({ answer }));
      setProblem(null);
      if (!agreed) return null;
      permission = await askPermission();
    }
    const fix = permission === 'granted' ? await nextFix() : null;
    if (!fix) setProblem(permission === 'granted' ? 'unavailable' : 'denied');
    return fix && { lat: fix.lat, lng: fix.lng };
  }

  function locate(): Promise<Point | null> {
    setProblem(null);
    setLocating(true);
    return find().finally(() => setLocating(false));
  }

  return { locate, locating, problem };
}
