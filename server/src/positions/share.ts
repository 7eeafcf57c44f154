import { PRESENCE_MS, Refusal, type Position } from '@pestwork/core';
import { timeAfter, type ProjectContext } from '../access/context';
import { markSeen } from '../access/role-queries';
import { deletePosition, findSharingUser, savePosition, selectPositions } from './queries';

export async function listPositions({ database, projectId, now }: ProjectContext) {
  const locations = await selectPositions(database.read, { projectId, since: timeAfter(now, -PRESENCE_MS) });
  return { locations, serverTime: now };
}

export async function sendPosition(context: ProjectContext, position: Position) {
  const { database, projectId, user, now } = context;
  const member = { projectId, userId: user.id };
  await database.write(
    async (tx) => {
      // Both are checked here, so that a position under way cannot outlive its deletion.
      if (!(await findSharingUser(tx, user.id))) throw new Refusal('location_sharing_off');
      if (!(await markSeen(tx, { ...member, now }))) throw new Refusal('not_member');
      await savePosition(tx, { ...position, ...member, heading: position.heading ?? null, updatedAt: now });
    },
    { durable: false },
  );
  return listPositions(context);
}

export async function withdrawPosition({ database, projectId, user }: ProjectContext) {
  await database.write((tx) => deletePosition(tx, { projectId, userId: user.id }), { durable: false });
}
