import { groupBy, type Project } from '@pestwork/core';

const phases = ['current', 'overdue', 'upcoming', 'finished'] as const;
export type Phase = (typeof phases)[number];

type Dated = Pick<Project, 'startDate' | 'endDate' | 'percentCompleted' | 'parcelCount' | 'unfinishedCount'>;

function phaseOf(
  { startDate, endDate, percentCompleted, parcelCount, unfinishedCount }: Dated,
  today: string,
): Phase {
  if (parcelCount > 0 && unfinishedCount === 0) return 'finished';
  if (endDate < today) return unfinishedCount > 0 ? 'overdue' : 'finished';
  return startDate > today && percentCompleted === 0 ? 'upcoming' : 'current';
}

const daysApart = (later: string, earlier: string) => Date.parse(later) - Date.parse(earlier);

const orders: Record<Phase, (a: Dated, b: Dated) => number> = {
  current: (a, b) => daysApart(b.startDate, a.startDate),
  overdue: (a, b) => daysApart(b.endDate, a.endDate),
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
