import type { Sql } from '../sql';
import { runStatements } from './statements';

export const reportRequests = (tx: Sql) =>
  runStatements(tx, [
    `alter table reports add column "requestId" text`,
    `alter table reports add column "aircraftFlown" text not null default ''`,
    // Earlier reports stay as they were filed.
    `update reports set "aircraftFlown" = "aircraftId"`,
  ]);
