import type { LocationPermission } from './fix';

const ANSWER_WAIT_MS = 3000;

// A messenger's browser has no Permissions API, and Safari's says `prompt` even after a grant.
let lastAnswer: LocationPermission = 'unasked';

export async function queryPermission(): Promise<LocationPermission> {
  if (!isSecureContext) return 'insecure';
  const { permissions } = navigator as Partial<Navigator>;
  const state = (await permissions?.query({ name: 'geolocation' }))?.state ?? 'prompt';
  if (state === 'prompt') return lastAnswer;
  // This browser keeps the answer itself, so its next `prompt` will mean that it was withdrawn.
  lastAnswer = 'unasked';
  return state;
}

/** Any failure but a refusal comes after the permission was given. */
export function noteAnswer(error?: GeolocationPositionError) {
  lastAnswer = error && error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
}

/** A browser asks when a position is wanted. The wait starts once the user has answered. */
export async function requestPermission() {
  noteAnswer(
    await new Promise<GeolocationPositionError | undefined>((resolve) =>
      navigator.geolocation.getCurrentPosition(() => resolve(undefined), resolve, {
        maximumAge: Infinity,
        timeout: ANSWER_WAIT_MS,
      }),
    ),
  );
  return queryPermission();
}
