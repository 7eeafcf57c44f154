import { describe, expect, it } from 'vitest';
import { dumpTables, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

const refusalsIn = (outcomes) => outcomes.map(({ refusal }) => refusal);

describe.each(databaseKinds)('resent and chained changes on %s', (kind) => {
  const server = serverForSuite(kind);

  it('answers a resend with the first outcome and writes nothing', async () => {
    const { owner, pilot, parcel, change, patch, batch, move } = await setUpCrew(server);
    const completion = change(parcel, 'completed', { aircraftId: 'T40-7' });
    const first = await patch(pilot, completion);
    await move(owner, first.parcel, 'pending');
    const before = await dumpTables(server.database);

    expect(await patch(pilot, completion)).toEqual(first);
    expect(await batch(pilot, [completion])).toEqual([
      { actionId: completion.actionId, refusal: null, ...first },
    ]);
    expect(await dumpTables(server.database)).toEqual(before);
  });

  it('applies a change once when its resends arrive together', async () => {
    const { pilot, parcel, change, patch, log } = await setUpCrew(server);
    const start = change(parcel, 'in_progress');
    const answers = await Promise.all(Array.from({ length: 10 }, () => patch(pilot, start)));

    expect(answers.map((answer) => answer.parcel.version)).toEqual(Array(10).fill(2));
    expect(await log({ action: 'status_change' })).toHaveLength(1);
  });

  it('keeps refusing a refused change after its obstacle has gone', async () => {
    const { pilot, mate, parcel, change, patch, assign } = await setUpCrew(server);
    await assign(mate, parcel);
    const start = change(parcel, 'in_progress');
    expect(await refusalOf(patch(pilot, start))).toBe('not_assignee');
    await assign(pilot, parcel);
    expect(await refusalOf(patch(pilot, start))).toBe('not_assignee');
  });

  it('refuses a used id with other content or from another user', async () => {
    const { pilot, mate, parcels, change, patch } = await setUpCrew(server, 2);
    const start = change(parcels[0], 'in_progress');
    await patch(pilot, start);

    for (const other of [{ status: 'completed' }, { note: 'again' }, { parcelId: parcels[1].id }]) {
      expect(await refusalOf(patch(pilot, { ...start, ...other }))).toBe('action_id_reused');
    }
    expect(await refusalOf(patch(mate, start))).toBe('action_id_reused');
  });

  it('gives an id to one of two projects that race for it', async () => {
    const crews = [await setUpCrew(server), await setUpCrew(server)];
    const writes = crews.map(({ pilot, parcel, move }) =>
      move(pilot, parcel, 'completed', { actionId: 'shared' }),
    );
    expect(new Set(await Promise.all(writes.map(refusalOf)))).toEqual(new Set([null, 'action_id_reused']));
  });

  it('applies a follower on top of its predecessor, in one batch or in a later one', async () => {
    const { pilot, parcel, change, batch, log } = await setUpCrew(server);
    const start = change(parcel, 'in_progress');
    const interrupt = change(parcel, 'interrupted', { afterActionId: start.actionId });
    const complete = change(parcel, 'completed', { afterActionId: interrupt.actionId });

    expect(refusalsIn(await batch(pilot, [start, interrupt]))).toEqual([null, null]);
    expect(refusalsIn(await batch(pilot, [start, interrupt, complete]))).toEqual([null, null, null]);
    const entries = await log({ action: 'status_change' });
    expect(entries.map(({ toStatus }) => toStatus)).toEqual(['in_progress', 'interrupted', 'completed']);
  });

  it("never lets a follower ride on someone else's change", async () => {
    const { pilot, mate, parcel, change, batch } = await setUpCrew(server);
    const theirs = change(parcel, 'in_progress');
    await batch(mate, [theirs]);
    const start = change(parcel, 'in_progress');
    const follower = (afterActionId) => change(parcel, 'completed', { version: 2, afterActionId });

    const outcomes = await batch(pilot, [
      start,
      follower(start.actionId),
      follower(theirs.actionId),
      follower('lost'),
    ]);
    expect(refusalsIn(outcomes)).toEqual([
      'stale_version',
      'predecessor_refused',
      'stale_version',
      'stale_version',
    ]);
  });

  it('refuses a follower once another change has come between, or whose predecessor is on another parcel', async () => {
    const { pilot, mate, parcels, change, batch, move } = await setUpCrew(server, 2);
    const start = change(parcels[0], 'in_progress');
    const [{ parcel: started }] = await batch(pilot, [start]);
    await move(mate, started, 'interrupted');
    await move(mate, parcels[1], 'in_progress');

    const followers = parcels.map((parcel) => change(parcel, 'completed', { afterActionId: start.actionId }));
    expect(refusalsIn(await batch(pilot, followers))).toEqual(['stale_version', 'stale_version']);
  });

  it('applies nine changes of ten when the third conflicts', async () => {
    const { pilot, mate, parcels, change, batch, move, figures } = await setUpCrew(server, 10);
    await move(mate, parcels[2], 'in_progress');
    const outcomes = await batch(
      pilot,
      parcels.map((parcel) => change(parcel, 'completed')),
    );

    expect(refusalsIn(outcomes)).toEqual([null, null, 'stale_version', ...Array(7).fill(null)]);
    expect((await figures()).percentCompleted).toBe(90);
  });

  it("neither shows nor changes another project's parcel in a batch", async () => {
    const { pilot, change, batch } = await setUpCrew(server);
    const other = await setUpCrew(server);

    expect(await batch(pilot, [change(other.parcel, 'completed')])).toMatchObject([
      { refusal: 'not_found', parcel: null },
    ]);
    expect((await other.current(other.parcel)).status).toBe('pending');
  });

  it('applies nothing from a batch meant for another database', async () => {
    const { pilot, projectId, parcel, change, current } = await setUpCrew(server);
    const stamp = await pilot.call('checkHealth');
    const send = (databaseId) =>
      pilot.call('sendChanges', { projectId, body: { databaseId, changes: [change(parcel, 'completed')] } });

    expect(await send('before-the-restore')).toEqual({ ...stamp, outcomes: [] });
    expect((await current(parcel)).status).toBe('pending');
    expect(refusalsIn((await send(stamp.databaseId)).outcomes)).toEqual([null]);
  });
});
