import type { BodyOf, Endpoints } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { copyParcels } from './copy-parcels';
import { insertMembership, selectMembers } from '../access/member-queries';
import { foundProject } from '../projects/create';
import { findProject } from '../projects/queries';
import { writeProject, type ProjectWrite } from '../ledger/project-write';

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
  const assigneeIds = withTeam ? await copyTeam(sourceId, copy) : [];
  await copyParcels(copy, { sourceId, onlyUnfinished: parcels === 'unfinished', assigneeIds });
}

export const startNextRound = (context: ProjectContext, round: NextRound) =>
  writeProject(
    context,
    async ({ tx, projectId }) => {
      const { type, crop, defaultPesticide } = await findProject(tx, projectId);
      const { name, startDate, endDate, requestId } = round;
      const fields = { name, type, crop, startDate, endDate, defaultPesticide, requestId };
      return foundProject(tx, context, fields, (copy) => copyWork(projectId, copy, round));
    },
    { long: true },
  );
