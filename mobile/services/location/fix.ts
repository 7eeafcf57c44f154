import type { Position } from '@pestwork/core';

/** `insecure` is a page served over plain HTTP, which browsers give no position. */
export type LocationObstacle = 'denied' | 'approximate' | 'insecure';
export type LocationPermission = 'unasked' | 'granted' | LocationObstacle;

export const FIX_INTERVAL_MS = 2000;

/** A fix older than this says where the phone was, not where it is. */
export const FIX_LIFE_MS = 30_000;

/** Calls back about every `FIX_INTERVAL_MS` while the position is known, moving or not. Gives its stop. */
export type WatchFixes = (onFix: (fix: Position) => void) => Promise<() => void>;

type Reading = Pick<GeolocationCoordinates, 'latitude' | 'longitude' | 'heading' | 'speed'> & {
  accuracy: number | null;
};

const WALKING_METRES_A_SECOND = 0.5;

/** At rest iOS gives a heading of −1, Android 0 and browsers NaN. */
export const toFix = ({ latitude, longitude, accuracy, heading, speed }: Reading): Position => ({
  lat: latitude,
  lng: longitude,
  accuracyM: Math.max(accuracy ?? 0, 0),
  heading: heading !== null && heading >= 0 && (speed ?? 0) >= WALKING_METRES_A_SECOND ? heading : null,
});
