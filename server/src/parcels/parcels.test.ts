import { limits } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

const paddy = { code: '00123', areaM2: 1234.567, lat: 35.8, lng: 126.9 };
const polygonWkt = 'POLYGON((126.9 35.8,126.91 35.8,126.91 35.81,126.9 35.8))';

describe.each(databaseKinds)('parcels on %s', (kind) => {
  const server = serverForSuite(kind);

  it("adds parcels under the import's rules", async () => {
    const { owner, projectId, log } = await setUpCrew(server, 0);
    const add = (fields) => owner.call('addParcel', { projectId, body: { ...paddy, ...fields } });

    expect((await add({})).parcel).toMatchObject({
      code: '00123',
      areaM2: 1234.57,
      status: 'pending',
      version: 1,
    });
    expect(await refusalOf(add({ code: '123' }))).toBeNull();
    expect(await refusalOf(add({ code: ' 123 ' }))).toBe('code_taken');
    expect(await refusalOf(add({ code: 'B', areaM2: 0 }))).toBe('invalid_input');
    expect(await refusalOf(add({ code: 'B', lat: 40 }))).toBe('invalid_input');
    expect((await log({ action: 'add_parcel' })).map(({ parcelCode }) => parcelCode)).toEqual([
      '00123',
      '123',
    ]);
  });

  it('edits what is sent, and drops the outline only for a new position', async () => {
    const { owner, projectId, parcels, current } = await setUpCrew(server, [
      { polygonWkt, address: 'Old' },
      {},
    ]);
    const edit = async (body) =>
      (await owner.call('editParcel', { projectId, parcelId: parcels[0].id, body })).parcel;

    expect(await edit({ areaM2: 5, lat: 35.8 })).toEqual({ ...parcels[0], areaM2: 5 });
    expect(await refusalOf(edit({ code: parcels[1].code }))).toBe('code_taken');
    const moved = await edit({ address: '', lat: 36 });
    expect(moved).toEqual({ ...parcels[0], areaM2: 5, address: null, lat: 36, polygonWkt: null });
    expect(await current(moved)).toEqual(moved);
  });

  it('removes only a parcel without recorded work', async () => {
    const { owner, pilot, mate, projectId, parcels, move, assign } = await setUpCrew(server, 3);
    await move(owner, await move(pilot, parcels[0], 'completed'), 'pending');
    await assign(mate, parcels[1]);
    await assign(mate, parcels[2]);
    await refusalOf(move(pilot, parcels[1], 'completed'));
    const remove = ({ id }) => refusalOf(owner.call('removeParcel', { projectId, parcelId: id }));

    expect(await Promise.all(parcels.map(remove))).toEqual(['parcel_has_work', 'parcel_has_work', null]);
    expect(await remove(parcels[2])).toBe('not_found');
  });

  it("keeps an owner away from another project's parcel", async () => {
    const { owner, projectId, assign } = await setUpCrew(server);
    const { parcel, current } = await setUpCrew(server);
    const target = { projectId, parcelId: parcel.id };

    expect(await refusalOf(owner.call('editParcel', { ...target, body: { code: 'X' } }))).toBe('not_found');
    expect(await refusalOf(owner.call('removeParcel', target))).toBe('not_found');
    expect(await refusalOf(assign(owner, parcel))).toBe('not_found');
    expect(await current(parcel)).toEqual(parcel);
  });

  it('assigns all shares or none, and logs each', async () => {
    const { owner, pilot, mate, projectId, parcels, assign, log } = await setUpCrew(server, 3);
    const [a, b, c] = parcels.map(({ id }) => id);
    const share = (assignee, last) =>
      owner.call('assignShares', {
        projectId,
        body: {
          shares: [
            { assigneeId: pilot.id, parcelIds: [a, b, a] },
            { assigneeId: assignee.id, parcelIds: [last] },
          ],
        },
      });

    expect(await refusalOf(share(await server.signUp(), c))).toBe('assignee_not_member');
    expect(await refusalOf(share(mate, 'gone'))).toBe('not_found');
    expect((await pull(owner, projectId)).parcels).toEqual(parcels);

    expect(await share(mate, c)).toEqual({ assigned: 3 });
    expect(await assign(pilot, parcels[0])).toEqual({ assigned: 0 });
    expect(await log({ action: 'assign' })).toMatchObject([
      { subjectName: 'Pilot Lee', count: 2, parcelCode: null },
      { subjectName: 'Mate Choi', count: 1, parcelCode: parcels[2].code },
    ]);
  });

  it('assigns, copies and deletes a full project, and adds nothing to it', async () => {
    const { owner, pilot, projectId, parcels, assign } = await setUpCrew(server, limits.parcelsPerProject);
    expect(await refusalOf(owner.call('addParcel', { projectId, body: paddy }))).toBe('project_full');
    expect(await assign(pilot, ...parcels)).toEqual({ assigned: parcels.length });

    const body = {
      name: 'Again',
      startDate: '2026-08-01',
      endDate: '2026-08-02',
      parcels: 'all',
      withTeam: true,
    };
    const { project } = await owner.call('startNextRound', { projectId, body });
    await owner.call('deleteProject', { projectId });
    expect((await pilot.call('listProjects')).projects).toMatchObject([
      { id: project.id, parcelCount: 20_000 },
    ]);
  });
});
