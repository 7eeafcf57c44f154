import type { Position } from '@pestwork/core';
import pLimit from 'p-limit';
import { FIX_LIFE_MS, type LocationPermission } from './fix';
import { queryPermission, requestPermission } from './permission';
import { watchFixes } from './watch-fixes';

type Listener = (fix: Position) => void;

const FIRST_FIX_WAIT_MS = 15_000;

/** A fix vaguer than this could be any paddy in the village. A browser gives no other sign of it. */
const ROUGH_METRES = 500;

const listeners = new Set<Listener>();
const permissionListeners = new Set<() => void>();
const inTurn = pLimit(1);

let permission: LocationPermission | null = null;
let latest: { fix: Position; heardAt: number } | null = null;
let isRough = false;
let stopWatching: (() => void) | null = null;

const announce = () => permissionListeners.forEach((listener) => listener());

function hear(fix: Position) {
  isRough = fix.accuracyM > ROUGH_METRES;
  announce();
  if (isRough) return;
  latest = { fix, heardAt: Date.now() };
  for (const listener of listeners) listener(fix);
}

/** Null until it has been read. */
export const knownPermission = () => (permission === 'granted' && isRough ? 'approximate' : permission);

export function watchPermission(listener: () => void) {
  permissionListeners.add(listener);
  return () => void permissionListeners.delete(listener);
}

/** Asks the system, and runs the one watch exactly while it is allowed and someone listens. */
export const readPermission = () =>
  inTurn(async () => {
    permission = await queryPermission();
    if (permission !== 'granted') latest = null;
    if (permission === 'granted' && listeners.size > 0) {
      // With location services off there are simply no fixes; the next reading tries again.
      stopWatching ??= await watchFixes(hear).catch(() => null);
    } else {
      stopWatching?.();
      [stopWatching, isRough] = [null, false];
    }
    announce();
    return knownPermission() ?? permission;
  });

/** Shows the system's question. Say first who will see the position. */
export const askPermission = () => requestPermission().then(readPermission);

/** It never asks for permission. */
export function followPosition(listener: Listener) {
  listeners.add(listener);
  void readPermission();
  return () => {
    listeners.delete(listener);
    void readPermission();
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
