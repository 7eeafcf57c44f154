import { describe, expect, it } from 'vitest';
import { pull, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

describe.each(databaseKinds)('what the queue puts before the owner on %s', (kind) => {
  const server = serverForSuite(kind);
  const clientTime = '2026-07-14T21:00:00.000Z';

  async function setUp(parcels) {
    const crew = await setUpCrew(server, parcels);
    const { owner, projectId } = crew;
    return {
      ...crew,
      waiting: async () => (await owner.call('listDecisions', { projectId })).waiting,
      askReset: (parcel, fields) => ({ ...crew.change(parcel, undefined, fields), kind: 'reset_request' }),
    };
  }

  it('shows every member that 40 handed-over parcels were reported as sprayed', async () => {
    const { pilot, mate, projectId, parcels, assign, change, batch, move, waiting } = await setUp(40);
    await assign(mate, ...parcels);
    const { cursor } = await pull(mate, projectId);
    await batch(
      pilot,
      parcels.map((parcel) => change(parcel, 'completed', { clientTime })),
    );

    const reported = { status: 'pending', version: 1, reportedBy: pilot.id, reportedAt: clientTime };
    expect((await pull(mate, projectId, cursor)).parcels).toMatchObject(Array(40).fill(reported));
    expect(await waiting()).toHaveLength(40);
    expect(await move(mate, parcels[0], 'completed')).toMatchObject({ reportedBy: pilot.id });
  });

  it("takes the mark off when its pilot redoes the completion, and then shows another's", async () => {
    const { owner, pilot, mate, parcel, change, batch, move, waiting } = await setUp();
    const started = await move(owner, parcel, 'in_progress');
    await batch(mate, [change(parcel, 'completed', { clientTime })]);
    const [refused] = await batch(pilot, [change(parcel, 'completed')]);
    expect(refused.parcel.reportedBy).toBe(pilot.id);

    expect(await move(pilot, started, 'completed')).toMatchObject({
      reportedBy: mate.id,
      reportedAt: clientTime,
    });
    expect(await waiting()).toMatchObject([{ userId: mate.id }]);
  });

  it('voids a reset request, waiting or dismissed, once the record has moved on', async () => {
    const {
      owner,
      pilot,
      mate,
      projectId,
      parcels,
      batch,
      move,
      correct,
      correction,
      current,
      waiting,
      askReset,
    } = await setUp(3);
    const wrong = [
      await move(pilot, parcels[0], 'excluded', { reason: 'Slip' }),
      await move(pilot, parcels[1], 'in_progress'),
      await move(pilot, parcels[2], 'completed'),
    ];
    await batch(
      pilot,
      wrong.map((parcel) => askReset(parcel)),
    );
    const entryIds = [(await waiting()).find(({ parcelId }) => parcelId === parcels[2].id).id];
    const rule = (decision) => owner.call('decide', { projectId, body: { decision, entryIds } });
    await rule('dismiss');

    await correct(correction([wrong[0]], { status: 'excluded', reason: 'Beehives' }));
    await move(mate, wrong[1], 'interrupted', { reason: 'North half done' });
    await move(mate, await move(owner, wrong[2], 'pending'), 'completed');
    await rule('reopen');

    expect(await waiting()).toEqual([]);
    await rule('accept');
    expect(await Promise.all(parcels.map((parcel) => current(parcel)))).toMatchObject([
      { statusReason: 'Beehives' },
      { statusReason: 'North half done' },
      { completedBy: mate.id },
    ]);
  });

  it('asks nothing when the parcel already counts for that pilot, also within one batch', async () => {
    const { pilot, parcel, change, batch, current, waiting, log } = await setUp();
    const stale = () => change(parcel, 'completed', { version: 7 });
    await batch(pilot, [stale(), change(parcel, 'completed'), stale()]);

    expect(await log({ action: 'refused_completion' })).toHaveLength(2);
    expect(await waiting()).toEqual([]);
    expect(await current(parcel)).toMatchObject({ completedBy: pilot.id, reportedAt: null });
  });

  it('reports a completion of a removed parcel under its code, and leaves a new parcel of that code alone', async () => {
    const { owner, pilot, projectId, parcel, change, batch, current, waiting } = await setUp();
    await owner.call('removeParcel', { projectId, parcelId: parcel.id });
    const [namesake] = await server.addParcels(owner, projectId, [{ code: parcel.code }]);
    const completions = [
      change(parcel, 'completed'),
      change(parcel, 'completed', { parcelCode: parcel.code }),
    ];

    expect(await batch(pilot, [...completions, ...completions])).toMatchObject(
      Array(4).fill({ refusal: 'not_found' }),
    );
    const entry = { action: 'refused_completion', parcelCode: parcel.code, userName: 'Pilot Lee' };
    expect(await waiting()).toMatchObject([entry, entry]);
    expect((await current(namesake)).status).toBe('pending');
  });

  it('sends a request for a reset once, and closes it when the parcel is reset', async () => {
    const { owner, pilot, parcel, change, askReset, batch, move, waiting } = await setUp();
    const mistake = change(parcel, 'completed');
    const request = askReset(parcel, { afterActionId: mistake.actionId, note: '옆 필지였음' });
    const [, asked] = await batch(pilot, [mistake, request, request]);

    expect(asked).toMatchObject({ refusal: null, parcel: { status: 'completed', version: 2, note: null } });
    expect(await waiting()).toMatchObject([
      { action: 'reset_request', fromStatus: 'completed', note: '옆 필지였음' },
    ]);
    await move(owner, asked.parcel, 'pending');
    expect(await waiting()).toEqual([]);

    expect(await batch(pilot, [askReset(asked.parcel)])).toMatchObject([{ refusal: null }]);
    expect(await waiting()).toEqual([]);
  });

  it('never lets a request for a reset stand against work finished since', async () => {
    const { pilot, mate, parcel, askReset, batch, move, waiting } = await setUp();
    const started = await move(pilot, parcel, 'in_progress');
    await batch(pilot, [askReset(started)]);
    expect(await waiting()).toHaveLength(1);

    const interrupted = await move(pilot, started, 'interrupted');
    await move(mate, interrupted, 'completed');
    expect(await batch(pilot, [askReset(interrupted)])).toMatchObject([{ refusal: 'stale_version' }]);
    expect(await waiting()).toEqual([]);
  });

  it('withdraws a refused completion that its pilot marks as a mistake', async () => {
    const { pilot, mate, parcel, change, askReset, batch, move, current, waiting } = await setUp();
    await move(mate, parcel, 'completed');
    const mistake = change(parcel, 'completed');
    await batch(pilot, [mistake]);
    expect(await waiting()).toHaveLength(1);

    await batch(pilot, [askReset(parcel, { afterActionId: mistake.actionId })]);
    expect(await waiting()).toEqual([]);
    expect(await current(parcel)).toMatchObject({ completedBy: mate.id, reportedAt: null });
  });
});
