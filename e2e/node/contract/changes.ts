import { expect, test } from 'vitest';
import { expectRefusal, type World } from './world';

export function changeContract(world: World) {
  test('a resend gets the first outcome and writes nothing; its id cannot carry another change', async () => {
    const { owner, pilot, projectId, parcel } = await world.startJob();
    const call = { parcelId: parcel.id, body: world.change('in_progress') };
    const first = await pilot.api.changeStatus(call);
    await owner.api.changeStatus({ ...call, body: world.change('completed', { version: 2 }) });
    expect(await pilot.api.changeStatus(call)).toEqual(first);
    const altered = { ...call, body: { ...call.body, status: 'completed' as const } };
    const retimed = { ...call, body: { ...call.body, clientTime: '2026-07-01T00:00:00Z' } };
    await expectRefusal(pilot.api.changeStatus(altered), 'action_id_reused');
    await expectRefusal(pilot.api.changeStatus(retimed), 'action_id_reused');
    await expectRefusal(owner.api.changeStatus(call), 'action_id_reused');
    const { entries } = await owner.api.listHistory({ projectId, query: { action: 'status_change' } });
    expect(entries.map(({ toStatus }) => toStatus)).toEqual(['completed', 'in_progress']);
  });

  test("a stale version is a 409 with the server's copy, and a missing parcel a 404", async () => {
    const { owner, pilot, parcel } = await world.startJob();
    const parcelId = parcel.id;
    const won = await owner.api.changeStatus({
      parcelId,
      body: world.change('excluded', { reason: 'bees' }),
    });
    await expect(
      pilot.api.changeStatus({ parcelId, body: world.change('in_progress') }),
    ).rejects.toMatchObject({
      code: 'stale_version',
      status: 409,
      beside: won,
    });
    await expectRefusal(
      pilot.api.changeStatus({ parcelId: 'gone', body: world.change('completed') }),
      'not_found',
    );
  });

  test("in a batch, a refusal takes only its own parcel's followers", async () => {
    const { owner, pilot, projectId, parcel, addParcel } = await world.startJob();
    const free = await addParcel('A-002');
    await owner.api.changeStatus({ parcelId: parcel.id, body: world.change('in_progress') });
    const changes = [parcel.id, free.id, 'gone'].flatMap((parcelId) => {
      const start = { ...world.change('in_progress'), parcelId };
      return [start, { ...world.change('completed', { afterActionId: start.actionId }), parcelId }];
    });
    const elsewhere = await pilot.api.sendChanges({ projectId, body: { databaseId: 'another', changes } });
    expect(elsewhere.outcomes).toEqual([]);
    const { outcomes } = await pilot.api.sendChanges({
      projectId,
      body: { databaseId: elsewhere.databaseId, changes },
    });
    expect(outcomes.map(({ refusal, parcel: copy }) => [refusal, copy?.version])).toEqual([
      ['stale_version', 2],
      ['predecessor_refused', 2],
      [null, 2],
      [null, 3],
      ['not_found', undefined],
      ['not_found', undefined],
    ]);
  });

  async function refuseCompletion() {
    const job = await world.startJob();
    const { owner, pilot, projectId, parcel } = job;
    await owner.api.changeStatus({ parcelId: parcel.id, body: world.change('in_progress') });
    const body = world.change('completed', { aircraftId: 'T40-7' });
    world.pass(60_000);
    for (let send = 0; send < 2; send += 1) {
      await expectRefusal(pilot.api.changeStatus({ parcelId: parcel.id, body }), 'stale_version');
    }
    const waiting = async () => (await owner.api.listRefusedCompletions({ projectId })).entries;
    const entries = await waiting();
    expect(entries).toMatchObject([{ userName: 'Pilot', parcelCode: 'A-001', aircraftId: 'T40-7' }]);
    const settle = (decision: 'accept' | 'dismiss') =>
      owner.api.settleRefusedCompletion({ projectId, entryId: entries[0]!.id, body: { decision } });
    return { ...job, waiting, settle, tappedAt: body.clientTime };
  }

  test("an accepted completion has the pilot's name, time and aircraft", async () => {
    const { owner, pilot, projectId, waiting, settle, tappedAt } = await refuseCompletion();
    await settle('accept');
    expect((await owner.api.listParcels({ projectId })).parcels).toMatchObject([
      { status: 'completed', completedBy: pilot.id, completedAt: tappedAt, aircraftId: 'T40-7', version: 3 },
    ]);
    expect(await waiting()).toEqual([]);
    expect((await owner.api.listHistory({ projectId })).entries[0]).toMatchObject({
      action: 'accept_completion',
      userName: 'Owner',
      subjectName: 'Pilot',
    });
  });

  test('a note is applied once, with its author and time, and moves no version', async () => {
    const { owner, pilot, projectId, parcel } = await world.startJob();
    const { actionId, clientTime } = world.change('pending');
    const body = { actionId, clientTime, note: 'Gate locked' };
    const noted = { ...parcel, note: body.note, noteBy: pilot.id, noteAt: clientTime };
    expect(await pilot.api.addNote({ parcelId: parcel.id, body })).toEqual({ parcel: noted });

    const changes = [{ ...body, parcelId: parcel.id }];
    const { outcomes } = await pilot.api.sendChanges({ projectId, body: { changes } });
    expect(outcomes).toEqual([{ actionId, refusal: null, parcel: noted }]);
    expect((await owner.api.listHistory({ projectId, query: { action: 'note' } })).entries).toHaveLength(1);
  });

  test('a request for a reset waits for the owner until the parcel is reset', async () => {
    const { owner, pilot, projectId, parcel } = await world.startJob();
    const waiting = async () => (await owner.api.listDecisions({ projectId })).waiting;
    const mistake = { ...world.change('completed'), parcelId: parcel.id };
    const request = {
      ...mistake,
      kind: 'reset_request' as const,
      actionId: `${mistake.actionId}-oops`,
      version: 2,
    };
    await pilot.api.sendChanges({ projectId, body: { changes: [mistake, request] } });
    expect(await waiting()).toMatchObject([{ action: 'reset_request', userName: 'Pilot' }]);

    await owner.api.changeStatus({ parcelId: parcel.id, body: world.change('pending', { version: 2 }) });
    expect(await waiting()).toEqual([]);
  });

  test('a completion of a removed parcel keeps its answer, and is logged once under its code', async () => {
    const { owner, pilot, projectId, parcel } = await world.startJob();
    await owner.api.removeParcel({ projectId, parcelId: parcel.id });
    const call = { parcelId: parcel.id, body: world.change('completed') };
    await expectRefusal(pilot.api.changeStatus(call), 'not_found');
    await expectRefusal(pilot.api.changeStatus(call), 'not_found');
    await expectRefusal(
      pilot.api.changeStatus({ ...call, body: { ...call.body, note: 'x' } }),
      'action_id_reused',
    );

    const { entries } = await owner.api.listHistory({ projectId, query: { action: 'refused_completion' } });
    expect(entries).toMatchObject([{ parcelCode: 'A-001', userName: 'Pilot' }]);
  });

  test('half a position is logged as none', async () => {
    const { pilot, projectId, parcel } = await world.startJob();
    await pilot.api.changeStatus({ parcelId: parcel.id, body: world.change('completed', { lat: 35.8 }) });
    expect((await pilot.api.listHistory({ projectId })).entries[0]).toMatchObject({ lat: null, lng: null });
  });

  test('a completion that its pilot has redone no longer waits for the owner', async () => {
    const { pilot, parcel, waiting } = await refuseCompletion();
    await pilot.api.changeStatus({ parcelId: parcel.id, body: world.change('completed', { version: 2 }) });
    expect(await waiting()).toEqual([]);
  });
}
