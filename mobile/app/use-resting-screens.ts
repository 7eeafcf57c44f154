import { useState } from 'react';

/** The keys of the stack's screens that have finished sliding in and are not being dragged. Give it `listeners`. */
export function useRestingScreens() {
  const [resting, setResting] = useState<string[]>([]);
  const mark = (key: string, rests: boolean) =>
    setResting((keys) => keys.filter((other) => other !== key).concat(rests ? key : []));

  const listeners = ({ route: { key } }: { route: { key: string } }) => ({
    transitionEnd: ({ data }: { data: { closing: boolean } }) => mark(key, !data.closing),
    gestureStart: () => mark(key, false),
  });
  return { resting, listeners };
}
