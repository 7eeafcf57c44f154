import { unfinishedStatuses } from '@pestwork/core';
import { expect, test } from 'vitest';
import { jobUnderWay } from './job-under-way';
import type { World } from './world';

export function handOverContract(world: World) {
  async function allAssignedToPilot(parcelCount: number) {
    const job = await jobUnderWay(world, parcelCount);
    const { owner, pilot, projectId, parcelIds } = job;
    const share = (...shares) => owner.api.assignShares({ projectId, body: { shares, withUndo: true } });
    await share({ parcelIds, assigneeId: pilot.id });
    return { ...job, share, holders: async () => (await job.current()).map(({ assigneeId }) => assigneeId) };
  }

  test('a hand-over and its Undo leave what was finished, moved or removed just before they arrive', async () => {
    const { owner, pilot, mate, projectId, parcels, parcelIds, mark, share, holders } =
      await allAssignedToPilot(6);
    await mark(pilot, parcels[0], 'completed');
    await share({ parcelIds: [parcelIds[1]], assigneeId: owner.id });
    await owner.api.removeParcel({ projectId, parcelId: parcelIds[5] });

    const onlyIf = { statuses: unfinishedStatuses, assigneeIds: [pilot.id] };
    const { undo, ...counts } = await share({ parcelIds, assigneeId: mate.id, onlyIf });
    expect(counts).toEqual({ assigned: 3, skipped: 3 });
    expect(await holders()).toEqual([pilot.id, owner.id, mate.id, mate.id, mate.id]);

    await mark(mate, parcels[2], 'completed');
    await share({ parcelIds: [parcelIds[3]], assigneeId: null });
    expect(await share(...undo)).toMatchObject({ assigned: 1, skipped: 2 });
    expect(await holders()).toEqual([pilot.id, owner.id, mate.id, null, pilot.id]);
  });

  test('a split and its Undo also leave parcels in progress', async () => {
    const { pilot, mate, parcels, parcelIds, mark, share, holders } = await allAssignedToPilot(3);
    await mark(pilot, parcels[0], 'in_progress');
    const { undo } = await share({
      parcelIds,
      assigneeId: mate.id,
      onlyIf: { statuses: ['pending', 'interrupted'] },
    });
    expect(await holders()).toEqual([pilot.id, mate.id, mate.id]);
    await mark(mate, parcels[1], 'in_progress');
    await share(...undo);
    expect(await holders()).toEqual([pilot.id, mate.id, pilot.id]);
  });

  test('the Undo of a plain assignment gives back what was finished before it, but not since', async () => {
    const { pilot, mate, parcels, parcelIds, mark, share, holders } = await allAssignedToPilot(2);
    await mark(pilot, parcels[0], 'completed');
    const { undo } = await share({ parcelIds, assigneeId: mate.id });
    await mark(mate, parcels[1], 'completed');
    await share(...undo);
    expect(await holders()).toEqual([pilot.id, mate.id]);
  });

  test('a split names whoever has left, and no stranger', async () => {
    const { pilot, projectId, parcelIds, share } = await allAssignedToPilot(1);
    const stranger = await world.signUp('Stranger');
    await pilot.api.removeMember({ projectId, userId: pilot.id });
    await expect(
      share(...[pilot, stranger].map(({ id }) => ({ parcelIds, assigneeId: id }))),
    ).rejects.toMatchObject({
      code: 'assignee_not_member',
      message: 'No longer in this project: Pilot.',
      beside: { userIds: [pilot.id, stranger.id] },
    });
  });
}
