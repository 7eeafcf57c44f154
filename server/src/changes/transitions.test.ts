import { DAY_MS, koreanDay, statuses } from '@pestwork/core';
import { describe, expect, it } from 'vitest';
import { refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

const legalMoves = [
  'pending in_progress',
  'pending completed',
  'pending excluded',
  'in_progress completed',
  'in_progress interrupted',
  'interrupted in_progress',
  'interrupted completed',
  'completed pending',
  'excluded pending',
];

const pathTo = {
  pending: [],
  in_progress: ['in_progress'],
  completed: ['completed'],
  interrupted: ['in_progress', 'interrupted'],
  excluded: ['excluded'],
};

function expectedAnswer(who, from, to) {
  if (who === 'outsider') return '403 not_member';
  if (who === 'other member') return '422 not_assignee';
  if (!legalMoves.includes(`${from} ${to}`)) return '422 illegal_transition';
  return who === 'assignee' && to === 'pending' ? '422 owner_only' : '200 applied';
}

describe.each(databaseKinds)('status changes on %s', (kind) => {
  const server = serverForSuite(kind);

  it.each(['owner', 'assignee', 'other member', 'outsider'])(
    'answers all 25 status pairs for the %s',
    async (who) => {
      const crew = await setUpCrew(server, 25);
      const people = { owner: crew.owner, assignee: crew.pilot, 'other member': crew.mate };
      const user = people[who] ?? (await server.signUp());
      await crew.assign(crew.pilot, ...crew.parcels);

      for (const [from, to] of statuses.flatMap((from) => statuses.map((to) => [from, to]))) {
        let parcel = crew.parcels.pop();
        for (const step of pathTo[from]) parcel = await crew.move(crew.owner, parcel, step);
        const { parcelId, ...body } = crew.change(parcel, to);
        const response = await user.send('changeStatus', { parcelId, body });

        const answer = `${response.statusCode} ${response.json().error?.code ?? 'applied'}`;
        expect(answer, `${from} to ${to}`).toBe(expectedAnswer(who, from, to));
        const applied = response.statusCode === 200;
        expect(await crew.current(parcel)).toMatchObject({
          status: applied ? to : from,
          version: parcel.version + Number(applied),
        });
        expect(await crew.log({ parcelId, action: 'status_change' })).toHaveLength(
          pathTo[from].length + Number(applied),
        );
      }
    },
  );

  it('lets exactly one of 20 simultaneous writes at one version win', async () => {
    const { owner, pilot, mate, parcel, move, log, current } = await setUpCrew(server);
    const writes = Array.from({ length: 20 }, (_, at) =>
      move([owner, pilot, mate][at % 3], parcel, 'in_progress'),
    );
    const answers = await Promise.all(writes.map(refusalOf));

    expect(answers.filter((code) => code === null)).toHaveLength(1);
    expect(answers.filter((code) => code === 'stale_version')).toHaveLength(19);
    expect(await log({ action: 'status_change' })).toHaveLength(1);
    expect((await current(parcel)).version).toBe(2);
  });

  it("checks the version before the transition, and answers 409 with the server's copy", async () => {
    const { pilot, mate, parcel, move, change } = await setUpCrew(server);
    const theirs = await move(mate, parcel, 'excluded');
    const { parcelId, ...body } = change(parcel, 'in_progress');
    const response = await pilot.send('changeStatus', { parcelId, body });

    expect(response.statusCode).toBe(409);
    expect(response.json()).toEqual({
      error: { code: 'stale_version', message: 'Updated by another member – review and retry' },
      parcel: theirs,
    });
  });

  it('needs a reason of 1 to 200 code points, logs it, and clears it on leaving', async () => {
    const { pilot, parcel, move, log } = await setUpCrew(server);
    const started = await move(pilot, parcel, 'in_progress');
    const interrupt = (reason) => move(pilot, started, 'interrupted', { reason, note: '남쪽 절반만' });

    expect(await refusalOf(interrupt('   '))).toBe('reason_required');
    expect(await refusalOf(interrupt('🌬'.repeat(201)))).toBe('invalid_input');
    const interrupted = await interrupt(` ${'바람'.normalize('NFD')}${'🌬'.repeat(198)} `);
    const reason = `바람${'🌬'.repeat(198)}`;
    expect(interrupted.statusReason).toBe(reason);
    expect((await log()).at(-1)).toMatchObject({ reason, note: '남쪽 절반만', userName: 'Pilot Lee' });
    expect((await move(pilot, interrupted, 'in_progress')).statusReason).toBeNull();
  });

  it('keeps who completed a parcel, when and with what, until it is reset', async () => {
    const { owner, pilot, parcel, move } = await setUpCrew(server);
    const clientTime = new Date(server.clock.now() - 3 * DAY_MS).toISOString();
    const completed = await move(pilot, parcel, 'completed', { clientTime, aircraftId: 'T40-7' });

    expect(completed).toMatchObject({ completedAt: clientTime, completedBy: pilot.id, aircraftId: 'T40-7' });
    expect(await move(owner, completed, 'pending')).toMatchObject({
      completedAt: null,
      completedBy: null,
      aircraftId: null,
    });
  });

  it.each([365, -365])("uses its own time when the phone's clock is %i days out", async (days) => {
    const { pilot, parcel, move, log } = await setUpCrew(server);
    const clientTime = new Date(server.clock.now() + days * DAY_MS).toISOString();

    expect((await move(pilot, parcel, 'completed', { clientTime })).completedAt).toBe(server.clock.iso());
    expect((await log()).at(-1)).toMatchObject({ clientTime: server.clock.iso(), timeAdjusted: true });
  });

  it('puts a completion at 05:30 in Korea on that Korean day', async () => {
    const { pilot, parcel, move, log } = await setUpCrew(server);
    const { completedAt } = await move(pilot, parcel, 'completed', {
      clientTime: '2026-07-15T05:30:00+09:00',
    });
    const onDay = (day) => log({ action: 'status_change', from: day, to: day });

    expect(completedAt).toBe('2026-07-14T20:30:00.000Z');
    expect(koreanDay(completedAt)).toBe('2026-07-15');
    expect(await onDay('2026-07-15')).toHaveLength(1);
    expect(await onDay('2026-07-14')).toEqual([]);
  });

  it('logs coordinates only while the user shares their location', async () => {
    const { pilot, parcel, move, log } = await setUpCrew(server);
    const started = await move(pilot, parcel, 'in_progress', { lat: 35.81, lng: 126.91 });
    await pilot.call('editProfile', { body: { sharesLocation: false } });
    await move(pilot, started, 'completed', { lat: 35.81, lng: 126.91 });

    expect(await log({ action: 'status_change' })).toMatchObject([
      { lat: 35.81, lng: 126.91 },
      { lat: null, lng: null },
    ]);
  });

  it('does not void an offline change when the parcel is edited or assigned to its pilot', async () => {
    const { owner, pilot, projectId, parcel, move, assign } = await setUpCrew(server);
    await owner.call('editParcel', { projectId, parcelId: parcel.id, body: { address: '김제시 백산면 12' } });
    await assign(pilot, parcel);

    expect(await move(pilot, parcel, 'completed')).toMatchObject({ address: '김제시 백산면 12', version: 2 });
  });

  it('gives a resent change for a removed parcel its first answer', async () => {
    const { owner, pilot, projectId, parcel, change, batch } = await setUpCrew(server);
    const queued = change(parcel, 'completed');
    await owner.call('removeParcel', { projectId, parcelId: parcel.id });
    const answer = [{ actionId: queued.actionId, refusal: 'not_found', parcel: null }];

    expect(await batch(pilot, [queued])).toEqual(answer);
    expect(await batch(pilot, [queued])).toEqual(answer);
  });

  it('tells a removed parcel from a deleted project', async () => {
    const { owner, pilot, projectId, parcels, move } = await setUpCrew(server, 2);
    await owner.call('removeParcel', { projectId, parcelId: parcels[0].id });
    expect(await refusalOf(move(pilot, parcels[0], 'completed'))).toBe('not_found');
    expect(await refusalOf(move(pilot, { ...parcels[0], id: 'never-existed' }, 'completed'))).toBe(
      'not_found',
    );

    await owner.call('deleteProject', { projectId });
    expect(await refusalOf(move(pilot, parcels[1], 'completed'))).toBe('not_member');
  });
});
