import { useRef, useState } from 'react';

/** If the action returns a promise, further presses are ignored until it settles. */
export function useSinglePress(action: () => unknown) {
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);
  const [running, setRunning] = useState(false);

  function press() {
    if (isRunning.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setRunning(true);
    void result.finally(() => {
      isRunning.current = false;
      setRunning(false);
    });
  }

  return { press, running };
}
