import { addDays, daysBetween, type Project } from '@pestwork/core';

const USUAL_GAP_DAYS = 21;

/** "July" becomes "July (2)", and that "July (3)". A year in brackets is not a round. */
function nextName(name: string) {
  const [, base = name, round = '1'] = /^(.*) \((\d{1,2})\)$/.exec(name) ?? [];
  return `${base} (${Number(round) + 1})`;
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
