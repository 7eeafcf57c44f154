import { isUnfinished, type BodyOf, type Endpoints } from '@pestwork/core';
import { insertRows } from '../database/bulk';
import type { ProjectContext } from '../http/context';
import { selectAllParcels } from '../parcels/queries';
import { newParcelRows, toParcel } from '../parcels/rows';
import { insertMembership, selectMembers } from '../team/member-queries';
import { foundProject } from './create';
import { findProject } from './queries';
import { writeProject, type ProjectWrite } from './write';

type NextRound = BodyOf<Endpoints['startNextRound']>;

/** Gives the ids of everyone in the copy. */
async function copyTeam(sourceId: string, { tx, projectId, now }: ProjectWrite) {
  const members = await selectMembers(tx, { projectId: sourceId });
  for (const { userId, role } of members) {
    if (role !== 'owner') await insertMembership(tx, { projectId, userId, role, joinedAt: now });
  }
  return members.map(({ userId }) => userId);
}

async function copyWork(sourceId: string, copy: ProjectWrite, { parcels, withTeam }: NextRound) {
  const team = new Set<string | null>(withTeam ? await copyTeam(sourceId, copy) : []);
  const taken = (await selectAllParcels(copy.tx, sourceId))
    .filter(({ status }) => parcels === 'all' || isUnfinished(status))
    .map((row) => ({
      ...toParcel(row),
      // A finished parcel keeps an assignee who has since left.
      assigneeId: team.has(row.assigneeId) ? row.assigneeId : null,
      assigneeEmail: withTeam ? row.assigneeEmail : null,
    }));
  await insertRows(copy.tx, 'parcels', newParcelRows(copy, taken));
}

export const startNextRound = (context: ProjectContext, round: NextRound) =>
  writeProject(context, async ({ tx, projectId }) => {
    const { type, crop, defaultPesticide } = await findProject(tx, projectId);
    const { name, startDate, endDate, requestId } = round;
    const fields = { name, type, crop, startDate, endDate, defaultPesticide, requestId };
    return foundProject(tx, context, fields, (copy) => copyWork(projectId, copy, round));
  });
