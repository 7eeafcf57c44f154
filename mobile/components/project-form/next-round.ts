import { addDays, daysBetween, groupByGrower, limits, type Parcel, type Project } from '@pestwork/core';

const USUAL_GAP_DAYS = 21;

/** "July" becomes "July (2)", and that "July (3)". A year in brackets is not a round. */
function nextName(name: string) {
  const [, base = name, round = '1'] = /^(.*) \((\d{1,2})\)$/.exec(name) ?? [];
  const ending = ` (${Number(round) + 1})`;
  return (
    [...base]
      .slice(0, limits.shortText - ending.length)
      .join('')
      .trimEnd() + ending
  );
}

/** As long as this round, three weeks after it, and not in the past. */
export function proposeNextRound(project: Pick<Project, 'name' | 'startDate' | 'endDate'>, today: string) {
  const shift = Math.max(USUAL_GAP_DAYS, daysBetween(project.startDate, today));
  return {
    name: nextName(project.name),
    startDate: addDays(project.startDate, shift),
    endDate: addDays(project.endDate, shift),
  };
}

/** For today. Parcels that all have one grower are taken for that grower's order. */
export function proposeOrder(project: Project, ticked: readonly Parcel[], today: string) {
  const [first, ...others] = groupByGrower(ticked);
  const dates = { startDate: today, endDate: today };
  return first?.name && others.length === 0
    ? { ...dates, name: first.name, type: 'individual' as const, withTeam: false }
    : { ...dates, name: nextName(project.name) };
}
