export const POLL_INTERVAL_MS = 5000;
export const POSITION_INTERVAL_MS = 10_000;
export const POSITION_STEP_METRES = 20;

/** A position older than this is hidden, and its member no longer shows as online. */
export const PRESENCE_MS = 2 * 60_000;

export const isPresent = (lastSeen: string, serverNowMs: number) =>
  serverNowMs - Date.parse(lastSeen) <= PRESENCE_MS;
