import { expect, test } from 'vitest';
import { expectRefusal, JULY_JOB, type World } from './world';

const AUGUST = { name: 'Second round', startDate: '2027-08-04', endDate: '2027-08-06' };

export function projectContract(world: World) {
  test('a retried create makes one project, and the list is newest first', async () => {
    const { api } = await world.signUp('Lead');
    const body = { ...JULY_JOB, requestId: 'first-try' };
    const { project } = await api.createProject({ body });
    expect(project).toMatchObject({ role: 'owner', crop: null, parcelCount: 0, percentCompleted: 0 });
    expect((await api.createProject({ body })).project).toEqual(project);
    world.pass(1000);
    await api.createProject({ body: { ...JULY_JOB, name: 'Later' } });
    expect((await api.listProjects({})).projects.map(({ name }) => name)).toEqual(['Later', JULY_JOB.name]);
  });

  test('an edit is checked against the dates it leaves, and switching type loses nothing', async () => {
    const { owner, pilot, projectId, parcel } = await world.startJob();
    await owner.api.assignParcels({ projectId, body: { parcelIds: [parcel.id], assigneeId: pilot.id } });
    await pilot.api.changeStatus({ parcelId: parcel.id, body: world.change('completed') });
    const read = async () => ({
      ...(await owner.api.readProject({ projectId })),
      parcels: (await owner.api.listParcels({ projectId })).parcels,
    });
    await read();
    const before = await read();
    await expectRefusal(
      owner.api.editProject({ projectId, body: { endDate: '2027-07-01' } }),
      'invalid_input',
    );
    await owner.api.editProject({ projectId, body: { type: 'individual' } });
    expect(await read()).toEqual({ ...before, project: { ...before.project, type: 'individual' } });
  });

  test("a member is refused an owner's action, and an outsider everything", async () => {
    const { owner, pilot, projectId } = await world.startJob();
    const outsider = await world.signUp('Outsider');
    await expectRefusal(pilot.api.deleteProject({ projectId }), 'owner_only');
    await expectRefusal(outsider.api.listParcels({ projectId }), 'not_member');
    await owner.api.deleteProject({ projectId });
    await expectRefusal(pilot.api.readProject({ projectId }), 'not_member');
  });

  test('the next round starts pending, once, and leaves the first round as it is', async () => {
    const { owner, pilot, projectId, parcel, addParcel } = await world.startJob();
    const started = await addParcel('A-002');
    await owner.api.assignParcels({ projectId, body: { parcelIds: [started.id], assigneeId: pilot.id } });
    await pilot.api.changeStatus({ parcelId: parcel.id, body: world.change('completed') });
    await pilot.api.changeStatus({ parcelId: started.id, body: world.change('in_progress') });
    const firstRound = (await owner.api.listParcels({ projectId })).parcels;

    const body = { ...AUGUST, requestId: 'august', parcels: 'unfinished', withTeam: true } as const;
    const { project } = await owner.api.startNextRound({ projectId, body });
    expect((await owner.api.startNextRound({ projectId, body })).project).toEqual(project);
    expect((await pilot.api.listParcels({ projectId: project.id })).parcels).toMatchObject([
      { code: 'A-002', status: 'pending', version: 1, assigneeId: pilot.id },
    ]);

    const alone = await owner.api.startNextRound({
      projectId,
      body: { ...AUGUST, parcels: 'all', withTeam: false },
    });
    expect(alone.project).toMatchObject({ ...AUGUST, parcelCount: 2, percentCompleted: 0 });
    await expectRefusal(pilot.api.readProject({ projectId: alone.project.id }), 'not_member');
    expect((await owner.api.listParcels({ projectId })).parcels).toEqual(firstRound);
  });

  test('the next round keeps exclusions unless told not to, and is never empty', async () => {
    const { owner, projectId, parcel } = await world.startJob();
    await owner.api.changeStatus({ parcelId: parcel.id, body: world.change('excluded', { reason: '벌통' }) });
    async function nextParcels(choices) {
      const body = { ...AUGUST, parcels: 'all', withTeam: true, ...choices };
      const { project } = await owner.api.startNextRound({ projectId, body });
      return (await owner.api.listParcels({ projectId: project.id })).parcels;
    }
    await expectRefusal(nextParcels({ parcels: 'unfinished' }), 'no_parcels_to_copy');
    await expectRefusal(
      nextParcels({ parcelIds: [(await world.startJob()).parcel.id] }),
      'no_parcels_to_copy',
    );
    expect((await owner.api.listProjects({})).projects).toMatchObject([
      { percentCompleted: 0, unfinishedCount: 0 },
    ]);

    expect(await nextParcels({})).toMatchObject([{ status: 'excluded', statusReason: '벌통', version: 1 }]);
    expect(await nextParcels({ keepExclusions: false })).toMatchObject([
      { status: 'pending', statusReason: null },
    ]);
  });

  test('a next round retried with another choice makes no second project, and says so', async () => {
    const { owner, projectId } = await world.startJob();
    const start = (fields) =>
      owner.api.startNextRound({
        projectId,
        body: { ...AUGUST, requestId: 'form', parcels: 'all', withTeam: true, ...fields },
      });
    const { project } = await start({});
    expect(await start({ name: 'Renamed', keepExclusions: true })).toEqual({ project, otherChoices: false });
    expect(await start({ withTeam: false })).toEqual({ project, otherChoices: true });
    expect((await owner.api.listProjects({})).projects).toMatchObject([
      { unfinishedCount: 1 },
      { unfinishedCount: 1 },
    ]);
  });

  test('each member is told of a deleted project until they dismiss it', async () => {
    const { owner, pilot, projectId, code } = await world.startJob();
    const mate = await world.signUp('Mate');
    await mate.api.joinProject({ body: { code } });
    await owner.api.deleteProject({ projectId });
    const toldOf = async ({ api }) => (await api.listProjects({})).deletedProjects;
    const notice = { id: projectId, name: JULY_JOB.name, deletedAt: world.now() };
    expect([await toldOf(owner), await toldOf(pilot)]).toEqual([[], [notice]]);

    await pilot.api.dismissDeletedProject({ deletedId: projectId });
    await pilot.api.dismissDeletedProject({ deletedId: projectId });
    expect([await toldOf(pilot), await toldOf(mate)]).toEqual([[], [notice]]);
  });

  test('the history is paged newest first, and filtered by member, action and Korean day', async () => {
    const { owner, pilot, projectId, parcel, addParcel } = await world.startJob();
    for (let number = 2; number <= 110; number += 1) await addParcel(`A-${number}`);
    const dawn = world.change('completed', { clientTime: '2027-07-12T20:30:00Z' });
    await pilot.api.changeStatus({ parcelId: parcel.id, body: dawn });

    const codes = [];
    let cursor: string | undefined;
    do {
      const page = await pilot.api.listHistory({ projectId, query: { action: 'add_parcel', cursor } });
      codes.push(...page.entries.map(({ parcelCode }) => parcelCode));
      cursor = page.cursor ?? undefined;
    } while (cursor);
    expect([codes.length, codes[0], codes.at(-1)]).toEqual([110, 'A-110', 'A-001']);

    const query = { userId: pilot.id, from: '2027-07-13', to: '2027-07-13' };
    expect((await owner.api.listHistory({ projectId, query })).entries).toMatchObject([
      { action: 'status_change', userName: 'Pilot', parcelCode: 'A-001', fromStatus: 'pending' },
    ]);
  });
}
