import { correctedStatuses, sheetPath, statuses } from '@pestwork/core';
import { expect, test } from 'vitest';
import { jobUnderWay } from './job-under-way';
import { expectRefusal, type World } from './world';

const FLOWN = '2027-07-11T21:30:00.000Z';
const reason = 'The phone died';

export function correctionContract(world: World) {
  async function setUp(parcelCount: number) {
    const job = await jobUnderWay(world, parcelCount);
    let requests = 0;
    const correct = (parcels, fields, { api } = job.owner) =>
      api.correctRecord({
        projectId: job.projectId,
        body: { requestId: `fix-${++requests}`, reason, parcels, ...fields },
      });
    return { ...job, correct };
  }

  test.each(correctedStatuses)('a correction to %s works from every status', async (status) => {
    const { owner, pilot, mate, parcels, mark, correct, current, log } = await setUp(statuses.length);
    for (const [at, from] of statuses.entries()) {
      for (const to of from === 'pending' ? [] : sheetPath('pending', from)) {
        parcels[at] = await mark(mate, parcels[at], to, { aircraftId: 'T30-1' });
      }
    }
    const earlier = await log();
    const flight = { completedBy: pilot.id, completedAt: '2027-07-12T06:30:00+09:00', aircraftId: 'T40-7' };
    expect(await correct(parcels, { status, ...flight })).toMatchObject({
      corrected: 5,
      correctedAt: world.now(),
    });

    const [completedBy, completedAt, aircraftId] =
      status === 'completed' ? [pilot.id, FLOWN, 'T40-7'] : [null, null, null];
    const statusReason = status === 'excluded' ? reason : null;
    expect(await current()).toMatchObject(
      parcels.map(({ version }) => ({
        status,
        statusReason,
        completedBy,
        completedAt,
        aircraftId,
        version: version + 1,
      })),
    );
    const entry = {
      action: 'correction',
      userId: owner.id,
      clientTime: world.now(),
      reason,
      toStatus: status,
      subjectId: completedBy,
      completedAt,
      aircraftId,
    };
    expect(await log()).toMatchObject([
      ...earlier,
      ...parcels.map(({ code, status }) => ({ ...entry, parcelCode: code, fromStatus: status })),
    ]);
  });

  test('a correction keeps what it leaves out of a completion, and can credit a past member', async () => {
    const { owner, pilot, mate, projectId, parcels, mark, correct, current } = await setUp(2);
    await mark(mate, parcels[0], 'completed', { clientTime: FLOWN, aircraftId: 'T40-7' });
    await owner.api.removeMember({ projectId, userId: pilot.id });
    const [{ completedAt }] = await current();

    await correct(await current(), { status: 'completed', completedBy: pilot.id });
    expect(await current()).toMatchObject([
      { completedBy: pilot.id, completedAt, aircraftId: 'T40-7' },
      { completedBy: pilot.id, completedAt: world.now(), aircraftId: null },
    ]);
    await correct(await current(), { status: 'completed', aircraftId: null });
    expect((await current())[0]).toMatchObject({ completedBy: pilot.id, completedAt, aircraftId: null });
  });

  test('a refused correction changes no parcel', async () => {
    const { pilot, parcels, mark, correct, current, log } = await setUp(2);
    await mark(pilot, parcels[1], 'in_progress');
    const now = await current();
    const sprayed = { status: 'completed', completedBy: pilot.id };
    const soon = new Date(world.nowMs + 1000).toISOString();

    await expect(correct(parcels, sprayed)).rejects.toMatchObject({
      code: 'stale_version',
      status: 409,
      message: expect.stringContaining('(A-002)'),
      beside: { parcelIds: [parcels[1].id] },
    });
    await expectRefusal(correct(now, sprayed, pilot), 'owner_only');
    await expectRefusal(correct(now, { ...sprayed, completedAt: soon }), 'time_in_future');
    await expectRefusal(
      correct(now, { ...sprayed, completedBy: (await world.signUp('X')).id }),
      'pilot_never_member',
    );
    await expectRefusal(correct([...now, (await world.startJob()).parcel], sprayed), 'not_found');
    for (const bad of [
      { reason: ' ' },
      { status: 'in_progress' },
      { parcels: [] },
      { completedAt: 'today' },
    ]) {
      await expectRefusal(correct(now, { ...sprayed, ...bad }), 'invalid_input');
    }
    expect(await current()).toEqual(now);
    expect(await log({ action: 'correction' })).toEqual([]);
  });

  test('a correction is made once, however often it is sent or lists a parcel', async () => {
    const { owner, projectId, parcel, correct, log } = await setUp(1);
    const send = (status) => correct([parcel, parcel], { requestId: 'once', status });
    const { serverTime, ...first } = await send('excluded');
    world.pass(1000);
    expect(await send('excluded')).toMatchObject({ ...first, corrected: 1 });
    await expectRefusal(send('pending'), 'request_id_reused');
    expect(await log({ action: 'correction' })).toHaveLength(1);
    await expectRefusal(owner.api.removeParcel({ projectId, parcelId: parcel.id }), 'parcel_has_work');
  });
}
