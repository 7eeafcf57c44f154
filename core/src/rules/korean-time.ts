export const DAY_MS = 86_400_000;

// Korea keeps no summer time, so a fixed offset is exact and needs no time-zone data on the phone.
const KOREA_OFFSET_MS = 9 * 3_600_000;

export type Instant = string | number | Date;

/** A Date whose UTC fields read as the clock on a Korean wall at that instant. */
export const koreanWallClock = (instant: Instant) => new Date(new Date(instant).getTime() + KOREA_OFFSET_MS);

/** The Korean day of an instant, as `YYYY-MM-DD`. */
export const koreanDay = (instant: Instant) => koreanWallClock(instant).toISOString().slice(0, 10);

export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (first: string, last: string) => (Date.parse(last) - Date.parse(first)) / DAY_MS;

/** The first instant of a Korean day. */
export const dayStart = (day: string) => new Date(Date.parse(day) - KOREA_OFFSET_MS).toISOString();

/** The first instant after a Korean day: the open end of a period that includes that day. */
export const dayEnd = (day: string) => dayStart(addDays(day, 1));

/** The Korean day and time of an instant, as `YYYY-MM-DDTHH:mm`. */
export const koreanMinute = (instant: Instant) => koreanWallClock(instant).toISOString().slice(0, 16);

/** The first instant of a Korean minute. */
export const minuteStart = (minute: string) =>
  new Date(Date.parse(`${minute}:00Z`) - KOREA_OFFSET_MS).toISOString();
