import { accountTableNames, type AccountTables } from './accounts';
import { projectTableNames, type ProjectTables } from './projects';
import { reportTableNames, type ReportTables } from './reports';
import { teamTableNames, type TeamTables } from './team';
import { workTableNames, type WorkTables } from './work';

export type { Flag } from './flag';

/** Times are ISO 8601 text in UTC, which both databases store and compare alike. */
export interface Tables extends AccountTables, ProjectTables, TeamTables, WorkTables, ReportTables {}

/** Every table, each after those that it refers to. */
export const tableNames = [
  ...accountTableNames,
  ...projectTableNames,
  ...teamTableNames,
  ...workTableNames,
  ...reportTableNames,
] as const satisfies (keyof Tables)[];
