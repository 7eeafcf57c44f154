import { metresBetween, POSITION_INTERVAL_MS, POSITION_STEP_METRES, type Position } from '@pestwork/core';
import { followPosition, freshFix } from './position-feed';

/** Sends the position every 10 s or after 20 m, whichever is first. Neither system can be asked for that. */
export function reportPosition(send: (position: Position) => void) {
  let lastSent: Position | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function report(fix: Position | null) {
    clearTimeout(timer);
    lastSent = fix;
    if (!fix) return;
    send(fix);
    timer = setTimeout(() => report(freshFix()), POSITION_INTERVAL_MS);
  }

  const stopFollowing = followPosition((fix) => {
    if (!lastSent || metresBetween(lastSent, fix) >= POSITION_STEP_METRES) report(fix);
  });

  return () => {
    stopFollowing();
    clearTimeout(timer);
  };
}
