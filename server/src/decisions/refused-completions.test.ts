import { describe, expect, it } from 'vitest';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

describe.each(databaseKinds)('refused completions on %s', (kind) => {
  const server = serverForSuite(kind);
  const clientTime = '2026-07-14T21:00:00.000Z';

  /** The pilot completed a parcel that a teammate had already moved to `status`. */
  async function lostCompletion(status = 'in_progress') {
    const crew = await setUpCrew(server);
    const { owner, projectId } = crew;
    const theirs = await crew.move(crew.mate, crew.parcel, status);
    const completion = crew.change(crew.parcel, 'completed', { clientTime, aircraftId: 'T40-7' });
    await crew.batch(crew.pilot, [completion]);
    const open = async () => (await owner.call('listRefusedCompletions', { projectId })).entries;
    const [entry] = await open();
    const settle = (decision, entryId = entry.id) =>
      owner.call('settleRefusedCompletion', { projectId, entryId, body: { decision } });
    return { ...crew, theirs, completion, entry, open, settle };
  }

  it('logs one once, however often it is resent', async () => {
    const { pilot, completion, batch, log, open } = await lostCompletion();
    await batch(pilot, [completion, completion]);

    const entries = await log({ action: 'refused_completion' });
    expect(entries).toMatchObject([{ userName: 'Pilot Lee', clientTime, aircraftId: 'T40-7' }]);
    expect(await open()).toEqual(entries);
  });

  it('logs those that are reassigned or follow a refusal, and no other refused change', async () => {
    const { pilot, mate, parcels, change, batch, assign, move, log } = await setUpCrew(server, 3);
    await assign(mate, parcels[0], parcels[1]);
    const excluded = await move(pilot, parcels[2], 'excluded');
    const start = change(parcels[1], 'in_progress');
    const follower = change(parcels[1], 'completed', { afterActionId: start.actionId });
    await batch(pilot, [change(parcels[0], 'completed'), start, follower, change(excluded, 'completed')]);

    const entries = await log({ action: 'refused_completion' });
    expect(entries.map(({ parcelId }) => parcelId)).toEqual([parcels[0].id, parcels[1].id]);
  });

  it("accepts one with the pilot's name, time and aircraft", async () => {
    const { owner, pilot, projectId, settle, open, log } = await lostCompletion();
    const { cursor } = await pull(pilot, projectId);
    await settle('accept');
    await settle('accept');

    expect((await pull(pilot, projectId, cursor)).parcels).toMatchObject([
      {
        status: 'completed',
        completedBy: pilot.id,
        completedAt: clientTime,
        aircraftId: 'T40-7',
        version: 3,
      },
    ]);
    expect((await log()).slice(-2)).toMatchObject([
      {
        action: 'status_change',
        userId: pilot.id,
        fromStatus: 'in_progress',
        toStatus: 'completed',
        clientTime,
      },
      { action: 'accept_completion', userId: owner.id, subjectName: 'Pilot Lee' },
    ]);
    expect(await open()).toEqual([]);
  });

  it('is accepted whatever the status is now', async () => {
    const { pilot, parcel, settle, current } = await lostCompletion('excluded');
    await settle('accept');
    expect(await current(parcel)).toMatchObject({
      status: 'completed',
      completedBy: pilot.id,
      statusReason: null,
    });
  });

  it('leaves the parcel as it is when dismissed', async () => {
    const { parcel, settle, open, current, log } = await lostCompletion('excluded');
    expect(await refusalOf(settle('dismiss', 'no-such-entry'))).toBe('not_found');
    await settle('dismiss');

    expect(await open()).toEqual([]);
    expect((await current(parcel)).status).toBe('excluded');
    expect((await log()).at(-1).action).toBe('dismiss_completion');
  });

  it('closes when its pilot redoes it, but not when someone else completes the parcel', async () => {
    const redone = await lostCompletion();
    await redone.move(redone.pilot, redone.theirs, 'completed');
    expect(await redone.open()).toEqual([]);

    const sprayedTwice = await lostCompletion();
    await sprayedTwice.move(sprayedTwice.mate, sprayedTwice.theirs, 'completed');
    expect(await sprayedTwice.open()).toHaveLength(1);
  });
});
