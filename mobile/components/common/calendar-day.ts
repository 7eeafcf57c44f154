import { koreanDay } from '@pestwork/core';
import dayjs from 'dayjs';

export interface DayInputProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  day: string;
  onPick: (day: string) => void;
  invalid: boolean;
}

// Native calendars work in the phone's zone. Only the day's name is carried over, so no zone can shift it.
export const toCalendarDate = (day: string) =>
  dayjs(day || koreanDay(Date.now()))
    .hour(12)
    .toDate();
export const fromCalendarDate = (date: Date) => dayjs(date).format('YYYY-MM-DD');
