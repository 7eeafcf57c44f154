import { PassThrough } from 'node:stream';
import { DAY_MS, lastReceiptOf } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { recordRestore } from '../ledger/restores';
import { backUp, pull, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

const orders = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item, at) => orders(items.toSpliced(at, 1)).map((rest) => [item, ...rest]));

describe.each(databaseKinds)('a restored database on %s', (kind) => {
  let onAdmitted;
  const server = serverForSuite(kind, {
    beforeRoutes: (app) => void app.addHook('preParsing', async () => void onAdmitted?.()),
  });

  const backUpAndWait = () => backUp(server).finally(() => server.clock.advance(8 * DAY_MS));

  async function setUp(parcels) {
    const crew = await setUpCrew(server, parcels);
    const { owner, projectId } = crew;
    const send = (user, body) => user.call('sendChanges', { projectId, body: { changes: [], ...body } });

    /** Sends an action, and keeps what a phone needs to bring it back. */
    async function tap(user, action) {
      server.clock.advance(1000);
      const { outcomes, receipts, databaseId } = await send(user, { changes: [action] });
      const kept = { ...action, receipt: receipts[action.actionId] };
      const lastReceipt = lastReceiptOf([kept.receipt]);
      return { ...outcomes[0], kept, databaseId, lastReceipt, bringBack: () => tap(user, kept) };
    }
    const mark = (user, parcel, status, fields) =>
      tap(user, crew.change(parcel, status, { parcelCode: parcel.code, ...fields }));
    const waiting = async () => (await owner.call('listDecisions', { projectId })).waiting;
    return { ...crew, send, tap, mark, waiting };
  }

  it('is noticed from a cursor although others have written since, and every project is told once', async () => {
    const { pilot, mate, projectId, parcels, move, log } = await setUp(3);
    const other = await setUpCrew(server);
    const backupAt = server.clock.iso();
    const putBack = await backUpAndWait();
    await move(pilot, parcels[0], 'completed');
    const before = await pull(pilot, projectId);
    await putBack();
    for (const parcel of parcels.slice(1)) await move(mate, parcel, 'in_progress');

    for (const { pages } of await Promise.all(
      [pilot, mate].map((user) => pull(user, projectId, before.cursor)),
    )) {
      expect(pages).toMatchObject([
        { reset: true, parcels: { length: 3 }, databaseId: await server.database.check() },
      ]);
      expect(pages[0].databaseId).not.toBe(before.pages[0].databaseId);
    }
    const told = [{ userId: null, clientTime: backupAt, serverTime: server.clock.iso() }];
    expect(await log({ action: 'restore' })).toMatchObject(told);
    expect(await other.log({ action: 'restore' })).toMatchObject(told);
    expect((await other.owner.call('readProject', other)).restore).toEqual({
      backupAt,
      restoredAt: server.clock.iso(),
    });
  });

  it('is noticed from the receipt of a phone that never polled after its change, which then applies nothing', async () => {
    const { pilot, mate, parcels, change, mark, move, send } = await setUp(3);
    const putBack = await backUpAndWait();
    const { databaseId, lastReceipt } = await mark(pilot, parcels[0], 'completed');
    expect((await send(pilot, { lastReceipt })).databaseId).toBe(databaseId);
    await putBack();
    await move(mate, parcels[1], 'completed');

    const reply = await send(pilot, { databaseId, lastReceipt, changes: [change(parcels[2], 'completed')] });
    expect(reply.databaseId).not.toBe(databaseId);
    expect(reply.outcomes).toEqual([]);
  });

  it('is noticed again when the same copy is put back a second time', async () => {
    const { pilot, parcel, mark, send, log, current } = await setUp();
    const putBack = await backUpAndWait();
    let completion = await mark(pilot, parcel, 'completed');
    for (let time = 0; time < 2; time++) {
      await putBack();
      await send(pilot, { lastReceipt: completion.lastReceipt });
      completion = await completion.bringBack();
      expect(await log({ action: 'restore' })).toHaveLength(1);
      expect((await current(parcel)).status).toBe('completed');
    }
  });

  it('is not announced again for a receipt from before a restore on record, nor for an altered one', async () => {
    const { pilot, projectId, parcel, mark, log } = await setUp();
    const poll = (lastReceipt) => pilot.call('listParcels', { projectId, query: { lastReceipt } });
    const putBack = await backUpAndWait();
    const { lastReceipt, databaseId } = await mark(pilot, parcel, 'completed');
    for (const altered of [`z${lastReceipt.slice(1)}`, '-1.x', '.']) {
      expect((await poll(altered)).databaseId).toBe(databaseId);
    }

    await putBack();
    await server.database.write((tx) => recordRestore(tx, server.clock.iso()));
    const restoredId = await server.database.check();
    expect((await poll(lastReceipt)).databaseId).toBe(restoredId);
    expect(await log({ action: 'restore' })).toHaveLength(1);
  });

  it.each(['moves on', 'is deleted'])(
    'is not suspected when the project %s while a slow request arrives',
    async (what) => {
      const { owner, pilot, projectId, parcel, mark } = await setUp();
      const body = new PassThrough();
      const url = `/projects/${projectId}/changes`;
      const isAdmitted = new Promise((resolve) => (onAdmitted = resolve));
      const slow = pilot
        .inject({ method: 'POST', url, headers: { 'content-type': 'application/json' }, payload: body })
        .then();
      await isAdmitted;

      const { lastReceipt, databaseId } = await mark(pilot, parcel, 'completed');
      if (what === 'is deleted') await owner.call('deleteProject', { projectId });
      body.end(JSON.stringify({ lastReceipt, changes: [] }));
      expect((await slow).json().databaseId).toBe(databaseId);
    },
  );

  it('ends as it was, in whatever order the phones bring their work back', async () => {
    const { owner, pilot, mate, parcel, mark, current, log, waiting } = await setUp();
    const putBack = await backUpAndWait();
    const completed = await mark(pilot, parcel, 'completed', { note: '동쪽부터' });
    const refused = await mark(mate, parcel, 'completed');
    const reset = await mark(owner, completed.parcel, 'pending');
    const record = async () => ({
      parcel: await current(parcel),
      waiting: (await waiting()).map(({ userId }) => userId),
      log: (await log({ parcelId: parcel.id }))
        .map(
          (entry) =>
            `${entry.clientTime} ${entry.action} ${entry.userName} ${entry.fromStatus} ${entry.toStatus}`,
        )
        .sort(),
    });
    const lost = await record();
    expect(lost).toMatchObject({ parcel: { status: 'pending', version: 3 }, waiting: [mate.id] });

    for (const order of orders([completed, refused, reset])) {
      await putBack();
      for (const { bringBack, refusal } of [...order, ...order])
        expect((await bringBack()).refusal).toBe(refusal);
      expect(await record()).toEqual(lost);
    }
  });

  it('lets nothing that comes back overwrite work done since, even at the same version', async () => {
    const { owner, pilot, mate, parcel, mark, current, waiting } = await setUp();
    const putBack = await backUpAndWait();
    const completed = await mark(pilot, parcel, 'completed');
    const reset = await mark(owner, completed.parcel, 'pending');
    await putBack();
    await mark(mate, parcel, 'completed');

    for (const { bringBack } of [reset, completed]) expect((await bringBack()).refusal).toBe('stale_version');
    expect(await current(parcel)).toMatchObject({ completedBy: mate.id, reportedBy: pilot.id });
    expect(await waiting()).toHaveLength(1);
  });

  it('takes back work on a parcel that was assigned after the backup, and what follows it', async () => {
    const { owner, pilot, mate, parcels, assign, mark, current } = await setUp(2);
    await assign(mate, parcels[0]);
    const putBack = await backUpAndWait();
    await assign(pilot, parcels[0]);
    const completed = await mark(pilot, parcels[0], 'completed');
    const started = await mark(owner, parcels[1], 'in_progress');
    await putBack();

    await completed.bringBack();
    expect(await current(parcels[0])).toEqual({ ...completed.parcel, assigneeId: mate.id });
    await started.bringBack();
    expect(
      (await mark(owner, parcels[1], 'completed', { afterActionId: started.actionId })).refusal,
    ).toBeNull();
  });

  it('finds a parcel that was added again by its code, and tells the owner of one that was not', async () => {
    const { owner, pilot, projectId, mark, current, waiting } = await setUp();
    const putBack = await backUpAndWait();
    const [first, second] = await server.addParcels(owner, projectId, 2);
    const started = await mark(pilot, first, 'in_progress');
    const taps = [
      started,
      await mark(pilot, started.parcel, 'completed'),
      await mark(pilot, second, 'completed'),
    ];
    await putBack();
    const [again] = await server.addParcels(owner, projectId, [{ code: first.code }]);

    const refusals = [];
    for (const { bringBack } of taps) refusals.push((await bringBack()).refusal);
    expect(refusals).toEqual([null, null, 'not_found']);
    expect(await current(again)).toMatchObject({ status: 'completed', completedBy: pilot.id, version: 3 });
    expect(await waiting()).toMatchObject([{ parcelCode: second.code, userId: pilot.id }]);
  });

  it("keeps a lost parcel's work off another paddy that has taken its code", async () => {
    const { owner, pilot, projectId, mark, current, decide } = await setUp(0);
    const putBack = await backUpAndWait();
    const [lost] = await server.addParcels(owner, projectId, [{ code: '101', address: '신리 1' }]);
    const { bringBack } = await mark(pilot, lost, 'completed', { parcelAddress: lost.address });
    await putBack();
    const [other] = await server.addParcels(owner, projectId, [{ code: '101', address: '대창리 99' }]);

    expect((await bringBack()).refusal).toBe('not_found');
    expect((await decide('accept')).missingCodes).toEqual(['신리 1']);
    expect((await current(other)).status).toBe('pending');
  });

  it("keeps a reset request that returns before the teammate's work that it is about", async () => {
    const { pilot, mate, parcel, mark, waiting } = await setUp();
    const putBack = await backUpAndWait();
    const excluded = await mark(mate, parcel, 'excluded', { reason: 'Slip' });
    const asked = await mark(pilot, excluded.parcel, undefined, { kind: 'reset_request' });
    await putBack();
    for (const { bringBack } of [asked, excluded]) await bringBack();
    expect(await waiting()).toMatchObject([{ action: 'reset_request', userId: pilot.id }]);
  });

  it('honours a receipt only for its own action and author', async () => {
    const { owner, pilot, mate, parcel, assign, mark, tap } = await setUp();
    await assign(owner, parcel);
    const putBack = await backUpAndWait();
    await assign(pilot, parcel);
    const { kept } = await mark(pilot, parcel, 'in_progress');

    for (const [user, other] of [
      [mate, {}],
      [pilot, { status: 'completed' }],
      [pilot, { actionId: 'another' }],
      [pilot, { receipt: kept.receipt.replace('.pending.2.', '.pending.9.') }],
    ]) {
      await putBack();
      expect((await tap(user, { ...kept, ...other })).refusal).toBe('not_assignee');
    }
  });
});
