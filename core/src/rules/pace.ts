import type { Parcel } from '../api/parcels';
import type { Project } from '../api/projects';
import { sumAreaM2 } from './area';
import { DAY_MS, daysBetween, dayStart } from './korean-time';

/** The working days that remain, today included. Past the end it is minus the days overdue, and never 0. */
export function daysLeft({ startDate, endDate }: Pick<Project, 'startDate' | 'endDate'>, today: string) {
  const untilEnd = daysBetween(today < startDate ? startDate : today, endDate);
  return untilEnd < 0 ? untilEnd : untilEnd + 1;
}

export function areaCompletedOn(day: string, parcels: readonly Pick<Parcel, 'completedAt' | 'areaM2'>[]) {
  const start = Date.parse(dayStart(day));
  const isThatDay = (time: number) => time >= start && time < start + DAY_MS;
  return sumAreaM2(parcels.filter(({ completedAt }) => completedAt && isThatDay(Date.parse(completedAt))));
}
