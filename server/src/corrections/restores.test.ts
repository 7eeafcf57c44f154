import { workStateOf } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { backUp, pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

const orders = ['pilot', 'owner'];

describe.each(databaseKinds)('corrections and decisions after a restore on %s', (kind) => {
  const server = serverForSuite(kind);

  /** A crew whose two phones keep what they did since the backup, to hand it back after `putBack`. */
  async function setUp(parcels) {
    const crew = await setUpCrew(server, parcels);
    const { owner, pilot, projectId } = crew;
    const kept = { pilot: [], owner: [] };
    const send = (action) => pilot.call('sendChanges', { projectId, body: { changes: [action] } });
    const record = async () =>
      Object.fromEntries(
        (await pull(owner, projectId)).parcels.map((parcel) => [
          parcel.code,
          [workStateOf(parcel), parcel.reportedAt],
        ]),
      );
    return {
      ...crew,
      record,
      async tap(action) {
        server.clock.advance(1000);
        const { outcomes, receipts } = await send(action);
        kept.pilot.push(() => send({ ...action, receipt: receipts[action.actionId] }));
        return outcomes[0].parcel;
      },
      async amend(parcels, fields) {
        server.clock.advance(1000);
        const body = crew.correction(parcels, fields);
        const { receipt } = await crew.correct(body);
        kept.owner.push(() => crew.correct({ ...body, receipt }));
        return { ...body, receipt };
      },
      async rule(verdict) {
        server.clock.advance(1000);
        const { ruling } = await crew.decide(verdict);
        kept.owner.push(() => owner.call('repeatRuling', { projectId, body: ruling }));
      },
      /** Everything is sent twice, as after a lost reply. */
      async comeBack(first) {
        const resends = first === 'pilot' ? [...kept.pilot, ...kept.owner] : [...kept.owner, ...kept.pilot];
        for (const resend of [...resends, ...resends]) await resend();
      },
    };
  }

  it.each(orders)("brings a correction back as it was, when the %s's phone returns first", async (first) => {
    const { mate, parcels, change, tap, amend, comeBack, record, log } = await setUp(2);
    const putBack = await backUp(server);
    const completed = await tap(change(parcels[0], 'completed', { aircraftId: 'T40-7' }));
    await amend([completed, parcels[1]], { status: 'completed', completedBy: mate.id });
    const [before, entries] = [await record(), await log({ action: 'correction' })];
    await putBack();
    await comeBack(first);

    expect(await record()).toEqual(before);
    expect(await log({ action: 'correction' })).toMatchObject(
      entries.map(({ id, serverTime, ...entry }) => entry),
    );
  });

  it.each(orders)("brings decisions back as they were, when the %s's phone returns first", async (first) => {
    const { owner, mate, projectId, parcels, change, assign, current, tap, amend, rule, comeBack, record } =
      await setUp(4);
    const [accepted, correctedSince, dismissed, reset] = parcels;
    await assign(mate, accepted, correctedSince, dismissed);
    const putBack = await backUp(server);
    await tap(change(dismissed, 'completed'));
    await rule('dismiss');
    for (const parcel of [accepted, correctedSince]) await tap(change(parcel, 'completed'));
    const { status, ...request } = change(await tap(change(reset, 'completed')), 'pending');
    await tap({ ...request, kind: 'reset_request' });
    await rule('accept');
    await amend([await current(correctedSince)], { status: 'excluded' });
    const before = await record();
    await putBack();
    await comeBack(first);

    expect(parcels.map(({ code }) => before[code][0].status)).toEqual([
      'completed',
      'excluded',
      'pending',
      'pending',
    ]);
    expect(await record()).toEqual(before);
    expect(await owner.call('listDecisions', { projectId })).toMatchObject({
      waiting: [],
      dismissed: [{ parcelId: dismissed.id }],
    });
  });

  it('takes nothing from a completion whose reset has not come back', async () => {
    const { owner, pilot, parcel, move, amend, comeBack, record } = await setUp(1);
    const completed = await move(pilot, parcel, 'completed', { aircraftId: 'T40-7' });
    const putBack = await backUp(server);
    await amend([await move(owner, completed, 'pending')], { status: 'completed' });
    const before = await record();
    await putBack();
    await comeBack('owner');

    expect(await record()).toEqual(before);
  });

  it('puts neither over work done since, and honours a receipt only for its own correction', async () => {
    const { mate, parcels, change, assign, move, correct, tap, amend, rule, comeBack, record, figures } =
      await setUp(2);
    await assign(mate, ...parcels);
    const putBack = await backUp(server);
    await tap(change(parcels[0], 'completed'));
    await rule('accept');
    const lost = await amend([await move(mate, parcels[1], 'in_progress')], { status: 'excluded' });
    await putBack();
    expect(await refusalOf(correct({ ...lost, status: 'pending' }))).toBe('stale_version');
    for (const parcel of parcels) await move(mate, parcel, 'completed');

    expect(await refusalOf(comeBack('pilot'))).toBe('stale_version');
    expect(Object.values(await record()).map(([work]) => work.completedBy)).toEqual([mate.id, mate.id]);
    expect((await figures()).toDecide).toBe(1);
  });

  it('brings a correction back on the parcels that are there, also when its pilot has no account left', async () => {
    const { owner, mate, projectId, parcel, amend, correct, current } = await setUp(1);
    const putBack = await backUp(server);
    const added = await server.addParcels(owner, projectId, [{ code: 'NEW' }]);
    const lost = await amend([...added, parcel], { status: 'completed', completedBy: mate.id });
    await putBack();
    await mate.call('deleteAccount', {});

    expect((await correct(lost)).corrected).toBe(1);
    expect(await current(parcel)).toMatchObject({ status: 'completed', completedBy: null });
  });

  it('finds a lost parcel by its code once it is added again', async () => {
    const { owner, pilot, projectId, change, correct, decide, tap, amend, comeBack } = await setUp(0);
    const add = () => server.addParcels(owner, projectId, [{ code: 'A' }, { code: 'B' }]);
    const putBack = await backUp(server);
    const [a, b] = await add();
    await tap(change(a, 'completed', { parcelCode: 'A' }));
    const lost = await amend([b], { status: 'excluded' });
    await putBack();

    expect(await refusalOf(comeBack('pilot'))).toBe('not_found');
    expect(await decide('accept')).toMatchObject({ decided: 0, missingCodes: ['A'] });
    await add();
    await decide('accept');
    await correct(lost);
    expect((await pull(owner, projectId)).parcels).toMatchObject([
      { code: 'A', completedBy: pilot.id },
      { code: 'B', status: 'excluded' },
    ]);
  });
});
