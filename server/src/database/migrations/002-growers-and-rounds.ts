import type { Sql } from '../sql';
import { runStatements } from './statements';

export const growersAndRounds = (tx: Sql) =>
  runStatements(tx, [
    ...['grower', 'growerPhone', 'caution', 'noteBy', 'noteAt', 'reportedBy', 'reportedAt', 'requestId'].map(
      (column) => `alter table parcels add column "${column}" text`,
    ),
    `create unique index parcels_by_request on parcels ("projectId", "requestId") where "requestId" is not null`,
  ]);
