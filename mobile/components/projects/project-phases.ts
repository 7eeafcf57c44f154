import { addDays, groupBy, type Project } from '@pestwork/core';

const phases = ['current', 'upcoming', 'finished'] as const;
export type Phase = (typeof phases)[number];

// Rain and wind often push a job past its last day.
const OVERRUN_DAYS = 7;

type Dated = Pick<Project, 'startDate' | 'endDate' | 'percentCompleted' | 'parcelCount'>;

function phaseOf({ startDate, endDate, percentCompleted, parcelCount }: Dated, today: string): Phase {
  const lastDay = parcelCount > 0 ? addDays(endDate, OVERRUN_DAYS) : endDate;
  if (percentCompleted === 100 || lastDay < today) return 'finished';
  return startDate > today && percentCompleted === 0 ? 'upcoming' : 'current';
}

const daysApart = (later: string, earlier: string) => Date.parse(later) - Date.parse(earlier);

const orders: Record<Phase, (a: Dated, b: Dated) => number> = {
  current: (a, b) => daysApart(b.startDate, a.startDate),
  upcoming: (a, b) => daysApart(a.startDate, b.startDate),
  finished: (a, b) => daysApart(b.endDate, a.endDate),
};

/** The phases that have projects, each with those nearest to today first. */
export function byPhase<P extends Dated>(projects: readonly P[], today: string) {
  const groups = groupBy(projects, (project) => phaseOf(project, today));
  return phases.flatMap((phase) => {
    const group = groups.get(phase);
    return group ? [{ phase, projects: group.sort(orders[phase]) }] : [];
  });
}
