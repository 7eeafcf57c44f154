import { PRESENCE_MS, Refusal, type Position } from '@pestwork/core';
import { timeAfter, type ProjectContext } from '../http/context';
import { markSeen } from '../team/member-queries';
import { findSharingUser, savePosition, selectPositions } from './queries';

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
      if ((await findSharingUser(tx, member)).length === 0) throw new Refusal('location_sharing_off');
      if ((await markSeen(tx, { ...member, now })).length === 0) throw new Refusal('not_member');
      await savePosition(tx, { ...position, ...member, heading: position.heading ?? null, updatedAt: now });
    },
    { durable: false },
  );
  return listPositions(context);
}
