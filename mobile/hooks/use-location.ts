import { metresBetween, type Point } from '@pestwork/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  askPermission,
  followPosition,
  freshFix,
  knownPermission,
  readPermission,
  watchPermission,
} from '@/services/location/position-feed';
import { useIsForeground, usePolling } from './use-polling';
import { useLocationSharing } from './use-session';

const CHECK_MS = 3000;

export function useIsInFront() {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

/** Null until known. No system tells of a change, so it is read again while the screen is in front. */
export function useLocationPermission() {
  usePolling(readPermission, CHECK_MS, useIsInFront());
  return {
    permission: useSyncExternalStore(watchPermission, knownPermission),
    ask: askPermission,
    recheck: readPermission,
  };
}

/** Follows the phone while the screen is in front, and renders again only after a move of `stepMetres`. */
export function useOwnPosition(enabled: boolean, stepMetres: number) {
  const isActive = useIsInFront() && enabled;
  const [position, setPosition] = useState<Point | null>(null);

  useEffect(() => {
    if (!isActive) return;
    return followPosition((fix) =>
      setPosition((shown) => (shown && metresBetween(shown, fix) < stepMetres ? shown : fix)),
    );
  }, [isActive, stepMetres]);

  usePolling(() => Promise.resolve(freshFix() ?? setPosition(null)), CHECK_MS, isActive && position !== null);

  return enabled ? position : null;
}

/** Keeps a position at hand while the screen is in front, and gives the function that reads it at a tap. */
export function useTapPosition(): () => Point | null {
  const { sharesLocation } = useLocationSharing();
  const isActive = useIsInFront() && sharesLocation;
  useEffect(() => (isActive ? followPosition(() => {}) : undefined), [isActive]);
  return freshFix;
}
