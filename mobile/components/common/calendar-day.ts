import { koreanDay } from '@pestwork/core';
import dayjs from 'dayjs';
import type { Format } from '@/i18n/format';

export interface DayInputProps {
  label: string;
  /** `YYYY-MM-DD`, followed by `THH:mm` if `withTime`; or empty. */
  day: string;
  withTime?: boolean;
  onPick: (day: string) => void;
  invalid: boolean;
}

// Native calendars work in the phone's zone. Only what they read is carried over, so no zone can shift it.
export const toCalendarDate = (day: string) =>
  dayjs(day.includes('T') ? day : `${day || koreanDay(Date.now())}T12:00`).toDate();

export const fromCalendarDate = (date: Date, withTime?: boolean) =>
  dayjs(date).format(withTime ? 'YYYY-MM-DDTHH:mm' : 'YYYY-MM-DD');

export const dayText = (day: string, format: Format) =>
  day && `${format.day(day.slice(0, 10))} ${day.slice(11)}`.trim();
