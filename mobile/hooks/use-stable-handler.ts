import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's whole life that calls the latest `handler`, so memoised children stay put. */
export function useStableHandler<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
