import { firstRelease } from './001-first-release';
import { growersAndRounds } from './002-growers-and-rounds';
import { workRecord } from './003-work-record';
import { reportRequests } from './004-report-requests';
import { fairShares } from './005-fair-shares';

/** Run in the order of their names. A released step is never edited. */
export const migrationSteps = {
  '001-first-release': firstRelease,
  '002-growers-and-rounds': growersAndRounds,
  '003-work-record': workRecord,
  '004-report-requests': reportRequests,
  '005-fair-shares': fairShares,
};
