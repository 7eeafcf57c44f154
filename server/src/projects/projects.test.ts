import { progressOf, statuses } from '@pestwork/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { sampleProject } from '../testing/test-server';

const nextRound = { name: 'Second round', startDate: '2026-08-05', endDate: '2026-08-07' };

describe.each(databaseKinds)('projects on %s', (kind) => {
  const server = serverForSuite(kind);

  it("lists a user's own projects, newest first", async () => {
    const [owner, stranger] = [await server.signUp(), await server.signUp()];
    await server.createProject(owner, [], { name: 'First' });
    server.clock.advance(1000);
    await server.createProject(owner, [], { name: 'Second', type: 'individual' });

    expect((await owner.call('listProjects')).projects).toMatchObject([
      { name: 'Second', role: 'owner', parcelCount: 0, percentCompleted: 0 },
      { name: 'First' },
    ]);
    expect((await stranger.call('listProjects')).projects).toEqual([]);
  });

  it('makes one project from a retried create or copy', async () => {
    const { owner, mate, projectId } = await setUpCrew(server, 3);
    const create = (user) => user.call('createProject', { body: { ...sampleProject, requestId: 'new' } });
    const body = { ...nextRound, parcels: 'all', withTeam: false, requestId: 'copy' };
    const copy = () => owner.call('startNextRound', { projectId, body });
    const replies = await Promise.all([create(owner), create(owner), copy(), copy(), create(mate)]);

    expect(replies[1]).toEqual(replies[0]);
    expect(replies[3]).toEqual(replies[2]);
    expect(replies[4].project.ownerId).toBe(mate.id);
    expect((await owner.call('listProjects')).projects).toHaveLength(3);
  });

  it('checks the dates of an edit against those that it leaves alone', async () => {
    const owner = await server.signUp();
    const projectId = await server.createProject(owner, [], { crop: 'Rice' });
    const edit = (body) => owner.call('editProject', { projectId, body });

    await expect(edit({ endDate: '2026-07-13' })).rejects.toMatchObject({
      fields: { endDate: 'end_before_start' },
    });
    expect((await edit({ endDate: '2026-07-14' })).project).toMatchObject({
      crop: 'Rice',
      endDate: '2026-07-14',
    });
    expect((await edit({ crop: '' })).project.crop).toBeNull();
  });

  it('loses nothing when the type is switched', async () => {
    const { owner, pilot, projectId, parcels, assign, move } = await setUpCrew(server, 3);
    await assign(pilot, parcels[0]);
    await move(pilot, parcels[0], 'completed');
    const everything = async () => ({
      ...(await owner.call('readProject', { projectId })),
      parcels: (await pull(owner, projectId)).parcels,
    });
    const before = await everything();

    for (const type of ['individual', 'joint']) {
      await owner.call('editProject', { projectId, body: { type } });
      expect(await everything()).toEqual({ ...before, project: { ...before.project, type } });
    }
  });

  it('copies unfinished parcels with the team, pending again, and leaves the first round alone', async () => {
    const described = [{}, {}, { address: '상정리 3' }, { assigneeEmail: 'late@example.com' }];
    const { owner, pilot, projectId, parcels, assign, move } = await setUpCrew(server, described);
    await assign(pilot, parcels[2]);
    await move(pilot, parcels[0], 'completed');
    await move(pilot, parcels[1], 'excluded');
    await move(pilot, parcels[2], 'in_progress', { note: 'half done' });
    const before = (await pull(owner, projectId)).parcels;

    const body = { ...nextRound, parcels: 'unfinished', withTeam: true };
    const { project } = await owner.call('startNextRound', { projectId, body });
    expect((await pull(pilot, project.id)).parcels).toMatchObject([
      { address: '상정리 3', assigneeId: pilot.id, status: 'pending', note: null, version: 1 },
      { code: parcels[3].code, assigneeId: null },
    ]);
    expect((await pull(owner, projectId)).parcels).toEqual(before);
  });

  it('copies no assignment to someone who is not in the copy', async () => {
    const { owner, pilot, mate, projectId, parcels, assign, move } = await setUpCrew(server, 2);
    await assign(pilot, parcels[0]);
    await assign(mate, parcels[1]);
    await move(pilot, parcels[0], 'completed');
    await pilot.call('removeMember', { projectId, userId: pilot.id });

    async function assigneesOfCopy(withTeam) {
      const body = { ...nextRound, parcels: 'all', withTeam };
      const { project } = await owner.call('startNextRound', { projectId, body });
      return (await pull(owner, project.id)).parcels.map(({ assigneeId }) => assigneeId);
    }
    expect(await assigneesOfCopy(true)).toEqual([null, mate.id]);
    expect(await assigneesOfCopy(false)).toEqual([null, null]);
  });

  it('deletes a project for all its members', async () => {
    const { owner, pilot, projectId, parcel, move } = await setUpCrew(server);
    await move(pilot, parcel, 'completed');
    await owner.call('deleteProject', { projectId });

    expect((await pilot.call('listProjects')).projects).toEqual([]);
    expect(await refusalOf(pull(pilot, projectId))).toBe('not_member');
  });

  it('shows 99.9% with 4,999 of 5,000 equal parcels done', async () => {
    const { pilot, projectId, parcel, move, figures } = await setUpCrew(server, 5000);
    await server.database.write((tx) =>
      tx
        .updateTable('parcels')
        .set({ status: 'completed' })
        .where('projectId', '=', projectId)
        .where('id', '!=', parcel.id)
        .execute(),
    );
    expect((await figures()).percentCompleted).toBe(99.9);
    await move(pilot, parcel, 'completed');
    expect((await figures()).percentCompleted).toBe(100);
  });

  it('gives figures that equal a recount after any sequence of changes', async () => {
    const area = fc.integer({ min: 1, max: 1e10 }).map((hundredths) => hundredths / 100);
    const step = fc.tuple(fc.nat(3), fc.constantFrom(...statuses, 'resize', 'remove'), area);
    const scenario = fc.tuple(
      fc.array(area, { maxLength: 4 }),
      fc.array(step, { maxLength: 12, size: 'max' }),
    );

    for (const [areas, steps] of fc.sample(scenario, { seed: 7, numRuns: 12 })) {
      const { owner, projectId, move, figures } = await setUpCrew(
        server,
        areas.map((areaM2) => ({ areaM2 })),
      );
      for (const [at, action, areaM2] of steps) {
        const parcel = (await pull(owner, projectId)).parcels[at];
        const target = { projectId, parcelId: parcel?.id };
        if (action === 'resize') await refusalOf(owner.call('editParcel', { ...target, body: { areaM2 } }));
        else if (action === 'remove') await refusalOf(owner.call('removeParcel', target));
        else if (parcel) await refusalOf(move(owner, parcel, action));

        const { parcelCount, totalAreaM2, percentCompleted } = progressOf(
          (await pull(owner, projectId)).parcels,
        );
        const recount = { parcelCount, totalAreaM2, percentCompleted };
        expect(await figures()).toMatchObject(recount);
        expect((await owner.call('listProjects')).projects).toMatchObject([recount]);
      }
    }
  });
});
