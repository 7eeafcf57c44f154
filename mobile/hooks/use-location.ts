import { metresBetween, type Point } from '@pestwork/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { askPermission, readPermission, type LocationPermission } from '@/services/location/permission';
import { followPosition, freshFix } from '@/services/location/position-feed';
import { useIsForeground, usePolling } from './use-polling';

const STALE_CHECK_MS = 5000;

export function useIsInFront() {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

/** Null until known. It is read again whenever the screen comes back, as from the system settings. */
export function useLocationPermission() {
  const isInFront = useIsInFront();
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  useEffect(() => {
    if (isInFront) void readPermission().then(setPermission);
  }, [isInFront]);

  return {
    permission,
    ask: () => askPermission().then(setPermission),
    recheck: () => readPermission().then(setPermission),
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

  usePolling(() => Promise.resolve(freshFix() ?? setPosition(null)), STALE_CHECK_MS, isActive);

  return position;
}
