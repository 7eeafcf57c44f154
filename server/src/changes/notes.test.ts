import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { timeAfter } from '../access/context';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

describe.each(databaseKinds)('notes on %s', (kind) => {
  const server = serverForSuite(kind);
  const minutesAgo = (minutes) => timeAfter(server.clock.iso(), -minutes * 60_000);
  const noteBody = (note, minutes = 0) => ({ actionId: randomUUID(), note, clientTime: minutesAgo(minutes) });
  const addNote = (user, { id }, body) => user.call('addNote', { parcelId: id, body });

  it("takes any member's note on another's finished parcel once, and leaves its record alone", async () => {
    const { pilot, mate, projectId, parcel, assign, move, log } = await setUpCrew(server);
    await assign(pilot, parcel);
    const completed = await move(pilot, parcel, 'completed');
    const { cursor } = await pull(pilot, projectId);
    const body = noteBody('농로가 막힘', 5);
    const noted = { ...completed, note: '농로가 막힘', noteBy: mate.id, noteAt: body.clientTime };

    const replies = await Promise.all([addNote(mate, parcel, body), addNote(mate, parcel, body)]);
    expect(replies).toEqual([{ parcel: noted }, { parcel: noted }]);
    expect((await pull(pilot, projectId, cursor)).parcels).toEqual([noted]);
    expect(await log({ action: 'note' })).toMatchObject([{ userName: 'Mate Choi', note: '농로가 막힘' }]);
    expect(await refusalOf(addNote(mate, parcel, { ...body, note: 'other' }))).toBe('action_id_reused');
  });

  it('carries notes in a batch, with or without a kind, and voids no change made offline', async () => {
    const { pilot, parcel, change, batch, log } = await setUpCrew(server);
    const [first, second] = [noteBody('first'), noteBody('second')];
    await addNote(pilot, parcel, first);
    const outcomes = await batch(pilot, [
      { ...first, parcelId: parcel.id, kind: 'note' },
      { ...second, parcelId: parcel.id },
      change(parcel, 'completed'),
    ]);

    expect(outcomes.map(({ refusal, parcel }) => [refusal, parcel.version, parcel.note])).toEqual([
      [null, 1, 'first'],
      [null, 1, 'second'],
      [null, 2, 'second'],
    ]);
    expect(await log({ action: 'note' })).toHaveLength(2);
  });

  it("keeps a note's author and time through later changes", async () => {
    const { pilot, mate, parcel, move } = await setUpCrew(server);
    const written = { note: 'North half not sprayed yet', clientTime: minutesAgo(90) };
    const interrupted = await move(pilot, await move(pilot, parcel, 'in_progress'), 'interrupted', written);

    expect(await move(mate, await move(mate, interrupted, 'in_progress'), 'completed')).toMatchObject({
      completedBy: mate.id,
      note: written.note,
      noteBy: pilot.id,
      noteAt: written.clientTime,
    });
  });

  it('logs an older note that arrives late, but goes on showing the newer one', async () => {
    const { pilot, mate, parcel, move, current, log } = await setUpCrew(server);
    await addNote(mate, parcel, noteBody('hives moved away', 10));
    await addNote(pilot, parcel, noteBody('hives at the edge', 60));
    await move(pilot, parcel, 'in_progress', { note: 'mind the hives', clientTime: minutesAgo(50) });

    expect(await current(parcel)).toMatchObject({ note: 'hives moved away', noteBy: mate.id });
    expect((await log({ parcelId: parcel.id })).map(({ note }) => note)).toEqual([
      'hives moved away',
      'hives at the edge',
      'mind the hives',
    ]);
  });

  it('refuses a blank or overlong note, an unknown kind, and an outsider', async () => {
    const { pilot, parcel, batch } = await setUpCrew(server);
    await expect(addNote(pilot, parcel, noteBody('  '))).rejects.toThrow('note is required');
    await expect(addNote(pilot, parcel, noteBody('밭'.repeat(1001)))).rejects.toThrow(/note can have up to/);
    await expect(batch(pilot, [{ ...noteBody('x'), parcelId: parcel.id, kind: 'photo' }])).rejects.toThrow(
      /kind/,
    );
    expect(await refusalOf(addNote(await server.signUp(), parcel, noteBody('x')))).toBe('not_member');
  });
});
