import { parcelTextLimits, parcelTexts, perParcelText } from '@pestwork/core';
import { expect, test } from 'vitest';
import { expectRefusal, JULY_JOB, type World } from './world';

const GROUND = { areaM2: 3000, lat: 36, lng: 127 };

export function parcelContract(world: World) {
  test('a cursor gives only what was written or removed since', async () => {
    const { owner, projectId, parcel, addParcel } = await world.startJob();
    const doomed = await addParcel('A-002');
    await addParcel('A-003');
    const { cursor } = await owner.api.listParcels({ projectId });
    await owner.api.editParcel({
      projectId,
      parcelId: parcel.id,
      body: { address: '들녘리 1', areaM2: 10.126 },
    });
    await owner.api.removeParcel({ projectId, parcelId: doomed.id });
    const delta = await owner.api.listParcels({ projectId, query: { cursor } });
    expect(delta).toMatchObject({ removedIds: [doomed.id], more: false, reset: false });
    expect(delta.parcels).toEqual([{ ...parcel, address: '들녘리 1', areaM2: 10.13 }]);
    const idle = await owner.api.listParcels({ projectId, query: { cursor: delta.cursor } });
    expect(idle).toMatchObject({ parcels: [], removedIds: [] });
  });

  test('codes are unique, and a parcel with recorded work stays even after a reset', async () => {
    const { owner, projectId, parcel, addParcel } = await world.startJob();
    const parcelId = parcel.id;
    await addParcel('A-002');
    await expectRefusal(addParcel('A-001'), 'code_taken');
    await expectRefusal(owner.api.editParcel({ projectId, parcelId, body: { code: 'A-002' } }), 'code_taken');
    await owner.api.changeStatus({ parcelId, body: world.change('completed') });
    await owner.api.changeStatus({ parcelId, body: world.change('pending', { version: 2 }) });
    await expectRefusal(owner.api.removeParcel({ projectId, parcelId }), 'parcel_has_work');
  });

  test.each(parcelTexts)(
    '%s is limited, outlives an edit and a next round, and can be cleared',
    async (name) => {
      const { owner, pilot, projectId, parcel: bare } = await world.startJob();
      const texts = perParcelText((each) => each.padEnd(parcelTextLimits[each], '논'));
      const add = (body) => owner.api.addParcel({ projectId, body: { ...GROUND, ...body } });
      await expect(add({ [name]: `${texts[name]}!` })).rejects.toMatchObject({
        fields: { [name]: `too_long:${parcelTextLimits[name]}` },
      });
      const { id: parcelId } = (await add(texts)).parcel;
      await owner.api.editParcel({ projectId, parcelId, body: { areaM2: 5 } });
      const body = { ...JULY_JOB, parcels: 'all', parcelIds: [parcelId], withTeam: true } as const;
      const { project } = await owner.api.startNextRound({ projectId, body });

      expect(bare[name]).toBeNull();
      expect((await pilot.api.listParcels({ projectId: project.id })).parcels).toMatchObject([texts]);
      expect(
        (await owner.api.editParcel({ projectId, parcelId, body: { [name]: ' ' } })).parcel,
      ).toMatchObject({ ...texts, [name]: null });
    },
  );

  test('a parcel without a code gets one of its own, and a retried add makes one parcel', async () => {
    const { owner, projectId } = await world.startJob();
    const add = async (body) =>
      (await owner.api.addParcel({ projectId, body: { ...GROUND, ...body } })).parcel;
    const first = await add({ requestId: 'order-1' });
    expect(first.code).toMatch(/^P\d{6}-\d{6}$/);
    expect((await add({ code: ' ' })).code).toBe(`${first.code}-2`);
    expect(await add({ requestId: 'order-1', code: 'Typed on the retry' })).toEqual(first);
    expect((await owner.api.listParcels({ projectId })).parcels).toHaveLength(3);
  });

  test('assignment is all or nothing, is logged, and leaves versions alone', async () => {
    const { owner, pilot, projectId, parcel, addParcel } = await world.startJob();
    const second = await addParcel('A-002');
    const pilotShare = { parcelIds: [parcel.id], assigneeId: pilot.id };
    const assignWith = (assigneeId: string, parcelId = second.id) =>
      owner.api.assignShares({
        projectId,
        body: { shares: [pilotShare, { parcelIds: [parcelId], assigneeId }] },
      });
    await expectRefusal(assignWith('stranger'), 'assignee_not_member');
    await expectRefusal(assignWith(owner.id, 'missing'), 'not_found');
    expect(await assignWith(owner.id)).toEqual({ assigned: 2 });
    expect(await owner.api.assignParcels({ projectId, body: pilotShare })).toEqual({ assigned: 0 });
    expect((await owner.api.listParcels({ projectId })).parcels).toEqual(
      expect.arrayContaining([
        { ...parcel, assigneeId: pilot.id },
        { ...second, assigneeId: owner.id },
      ]),
    );
    expect((await owner.api.listHistory({ projectId, query: { action: 'assign' } })).entries).toMatchObject([
      { subjectName: 'Owner', count: 1, parcelCode: 'A-002' },
      { subjectName: 'Pilot', count: 1, parcelCode: 'A-001' },
    ]);
  });
}
