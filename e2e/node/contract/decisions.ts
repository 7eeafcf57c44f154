import { expect, test } from 'vitest';
import { jobUnderWay } from './job-under-way';
import type { World } from './world';

export function decisionContract(world: World) {
  async function setUp(parcelCount: number) {
    const job = await jobUnderWay(world, parcelCount);
    const { owner, pilot, projectId } = job;
    const flight = { clientTime: new Date(world.nowMs - 3_600_000).toISOString(), aircraftId: 'T40-7' };
    const lists = () => owner.api.listDecisions({ projectId });
    return {
      ...job,
      lists,
      sprayed: {
        status: 'completed',
        completedBy: pilot.id,
        completedAt: flight.clientTime,
        aircraftId: 'T40-7',
        reportedAt: null,
      },
      /** The pilot's completion, made offline on the parcel as it first was. */
      report: (parcel) => job.mark(pilot, parcel, 'completed', { ...flight, actionId: `done-${parcel.id}` }),
      askForReset({ api }, { id: parcelId, version }) {
        const request = {
          kind: 'reset_request',
          actionId: `oops-${parcelId}`,
          parcelId,
          version,
          clientTime: world.now(),
        };
        return api.sendChanges({ projectId, body: { changes: [request] } });
      },
      async decide(decision, entries?) {
        const entryIds = (entries ?? (await lists()).waiting).map(({ id }) => id);
        return owner.api.decide({ projectId, body: { decision, entryIds } });
      },
      stateSeenBy: async ({ api }, actionId) =>
        (await api.lookUpDecisions({ body: { actionIds: [actionId] } })).decisions[0]?.state,
      countSeenBy: async ({ api }) => (await api.listProjects({})).projects[0].toDecide,
    };
  }

  test('refused completions are accepted together and once, whatever the parcels have become', async () => {
    const job = await setUp(3);
    const { owner, pilot, mate, projectId, parcels, sprayed, decide, countSeenBy, stateSeenBy, log } = job;
    for (const [at, status] of (['in_progress', 'excluded', 'completed'] as const).entries()) {
      await job.mark(mate, parcels[at], status);
      await job.report(parcels[at]);
    }
    const { waiting } = await job.lists();
    expect([await countSeenBy(owner), await countSeenBy(pilot)]).toEqual([3, 0]);

    const { decided, ruling } = await decide('accept');
    await owner.api.repeatRuling({ projectId, body: ruling });
    expect([decided, (await decide('accept', waiting)).decided, await countSeenBy(owner)]).toEqual([3, 0, 0]);
    expect(await job.current()).toMatchObject(Array(3).fill({ ...sprayed, statusReason: null, version: 3 }));
    const accepted = { action: 'accept_completion', userId: owner.id, subjectId: pilot.id };
    const corrected = {
      action: 'correction',
      userId: owner.id,
      subjectId: pilot.id,
      completedAt: sprayed.completedAt,
    };
    expect((await log()).slice(-6)).toMatchObject([
      { action: 'status_change', userId: pilot.id, fromStatus: 'in_progress' },
      accepted,
      { ...corrected, fromStatus: 'excluded' },
      accepted,
      { ...corrected, fromStatus: 'completed' },
      accepted,
    ]);
    const actionId = `done-${parcels[0].id}`;
    expect([await stateSeenBy(pilot, actionId), await stateSeenBy(mate, actionId)]).toEqual([
      'accepted',
      undefined,
    ]);
  });

  test('a dismissal clears the warning on the parcel, and can be taken back', async () => {
    const { pilot, mate, parcel, sprayed, mark, report, lists, decide, current, stateSeenBy, log } =
      await setUp(1);
    await mark(mate, parcel, 'in_progress');
    await report(parcel);
    const { waiting } = await lists();
    const look = async () => [
      await lists(),
      (await current())[0].reportedBy,
      await stateSeenBy(pilot, `done-${parcel.id}`),
    ];

    for (const verdict of ['dismiss', 'dismiss', 'accept']) await decide(verdict, waiting);
    expect(await look()).toEqual([{ waiting: [], dismissed: waiting }, null, 'dismissed']);
    for (const verdict of ['reopen', 'reopen']) await decide(verdict, waiting);
    expect(await look()).toEqual([{ waiting, dismissed: [] }, pilot.id, 'waiting']);
    expect((await log()).slice(-3).map(({ action }) => action)).toEqual([
      'refused_completion',
      'dismiss_completion',
      'reopen_decision',
    ]);
    await decide('accept');
    expect(await current()).toMatchObject([sprayed]);
  });

  test('a reset is granted from any status, with no new edge in the transition table', async () => {
    const { owner, pilot, parcels, mark, askForReset, decide, current, stateSeenBy, log } = await setUp(2);
    await askForReset(pilot, await mark(pilot, parcels[0], 'completed'));
    await askForReset(pilot, await mark(pilot, parcels[1], 'in_progress'));
    expect((await owner.api.listRefusedCompletions(parcels[0])).entries).toEqual([]);
    await decide('accept');

    expect(await current()).toMatchObject(
      Array(2).fill({ status: 'pending', completedBy: null, version: 3 }),
    );
    expect((await log({ userId: owner.id })).slice(-4).map(({ action }) => action)).toEqual([
      'status_change',
      'accept_reset',
      'correction',
      'accept_reset',
    ]);
    expect(await stateSeenBy(pilot, `oops-${parcels[0].id}`)).toBe('accepted');
  });

  test.each(['together', 'one by one'])(
    "a reset of one's mistake never wipes another's work, accepted %s",
    async (how) => {
      const { mate, parcel, sprayed, mark, report, askForReset, lists, decide, current } = await setUp(1);
      const mistaken = await mark(mate, parcel, 'completed');
      await report(parcel);
      await askForReset(mate, mistaken);
      const oldestFirst = (await lists()).waiting.reverse();
      for (const entries of how === 'together' ? [oldestFirst] : oldestFirst.map((entry) => [entry]))
        await decide('accept', entries);

      expect(await current()).toMatchObject([sprayed]);
      expect((await lists()).waiting).toEqual([]);
    },
  );

  test('a correction closes only what it answers', async () => {
    const { owner, pilot, mate, projectId, parcels, mark, report, lists, current } = await setUp(2);
    for (const [at, { id: completedBy }] of [pilot, mate].entries()) {
      await mark(mate, parcels[at], 'in_progress');
      const body = {
        requestId: `fix-${at}`,
        reason: 'Told by phone',
        parcels: [await report(parcels[at])],
        completedBy,
      };
      await owner.api.correctRecord({ projectId, body: { ...body, status: 'completed' } });
    }
    expect((await lists()).waiting).toMatchObject([{ parcelCode: 'A-002' }]);
    expect(await current()).toMatchObject([{ reportedBy: null }, { reportedBy: pilot.id }]);
  });

  test('accepting finds a removed parcel: brought back, added again, or beside another that took its code', async () => {
    const { owner, projectId, parcels, sprayed, addParcel, report, decide, current } = await setUp(3);
    for (const parcel of parcels) {
      await owner.api.editParcel({ projectId, parcelId: parcel.id, body: { grower: '김순자' } });
      await owner.api.removeParcel({ projectId, parcelId: parcel.id });
      await report(parcel);
    }
    const addedAgain = await addParcel('A-002');
    await owner.api.addParcel({ projectId, body: { code: 'A-003', areaM2: 500, lat: 37, lng: 128 } });

    expect(await decide('accept')).toMatchObject({ decided: 3, missingCodes: [] });
    expect(await current()).toMatchObject([
      { ...sprayed, id: parcels[0].id, code: 'A-001', grower: '김순자' },
      { ...sprayed, id: addedAgain.id },
      { code: 'A-003', lat: 37, status: 'pending' },
      { ...sprayed, id: parcels[2].id, lat: 36 },
    ]);
  });
}
