import type { Position } from '@pestwork/core';
import { FIX_INTERVAL_MS, toFix, type WatchFixes } from './fix';
import { noteAnswer } from './permission.web';

/**
 * A browser speaks only when the position changes or is lost, so the last one is repeated until then.
 * expo-location's own watch hides that loss, and drops fixes once its ids and the browser's differ.
 */
export const watchFixes: WatchFixes = (onFix) => {
  let standing: Position | null = null;
  const repeat = () => {
    if (standing) onFix(standing);
  };
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => {
      standing = toFix(coords);
      repeat();
    },
    (error) => {
      standing = null;
      noteAnswer(error);
    },
    { enableHighAccuracy: true },
  );
  const timer = setInterval(repeat, FIX_INTERVAL_MS);
  return Promise.resolve(() => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(timer);
  });
};
