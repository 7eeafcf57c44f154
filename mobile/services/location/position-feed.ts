import type { Position } from '@pestwork/core';
import { FIX_LIFE_MS } from './fix';
import { readPermission } from './permission';
import { watchFixes } from './watch-fixes';

type Listener = (fix: Position) => void;

const FIRST_FIX_WAIT_MS = 15_000;

const listeners = new Set<Listener>();
let latest: { fix: Position; heardAt: number } | null = null;
let stopWatching: (() => void) | null = null;
let adjusting = Promise.resolve();

function hear(fix: Position) {
  latest = { fix, heardAt: Date.now() };
  for (const listener of listeners) listener(fix);
}

async function matchWatchToListeners() {
  if (listeners.size === 0) {
    stopWatching?.();
    stopWatching = null;
  } else if (!stopWatching && (await readPermission()) === 'granted') {
    // With location services off there are simply no fixes; the next listener tries again.
    stopWatching = await watchFixes(hear).catch(() => null);
  }
}

const adjustWatch = () => {
  adjusting = adjusting.then(matchWatchToListeners);
};

/** One watch serves all listeners, and runs only while there are some. It never asks for permission. */
export function followPosition(listener: Listener) {
  listeners.add(listener);
  adjustWatch();
  return () => {
    listeners.delete(listener);
    adjustWatch();
  };
}

/** Where the phone is now, or null if that is not known. */
export const freshFix = () =>
  latest && Math.abs(Date.now() - latest.heardAt) <= FIX_LIFE_MS ? latest.fix : null;

/** The next fix, or null if none comes in time. */
export function nextFix() {
  return new Promise<Position | null>((resolve) => {
    const finish = (fix: Position | null) => {
      stop();
      clearTimeout(timer);
      resolve(fix);
    };
    const stop = followPosition(finish);
    const timer = setTimeout(() => finish(null), FIRST_FIX_WAIT_MS);
  });
}
