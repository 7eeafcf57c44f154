import { distinctNames } from '@pestwork/core';
import { selectFormerMembers, selectMembers } from '../access/member-queries';
import type { Sql } from '../database/sql';

/** Present and past members by id, with namesakes told apart as the app does it. */
export const readTeamNames = async (db: Sql, projectId: string) =>
  distinctNames([
    ...(await selectMembers(db, { projectId })),
    ...(await selectFormerMembers(db, { projectId })),
  ]);
