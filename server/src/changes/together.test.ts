import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { insertRows, updateParcelRows } from '../database/bulk';
import { addToProject, writeProject } from '../ledger/project-write';
import { newParcelRows } from '../parcels/rows';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';

describe.each(databaseKinds)('changes beside other writes on %s', (kind) => {
  const server = serverForSuite(kind);
  const onPostgres = it.runIf(kind === 'postgres');
  const writerOf = ({ owner, projectId }) => ({
    ...server,
    projectId,
    user: owner.user,
    now: server.clock.iso(),
  });

  it('gives the changes of several crews that arrive together one transaction, and each its own answer', async () => {
    const crews = [await setUpCrew(server, 5), await setUpCrew(server, 5), await setUpCrew(server, 5)];
    const write = vi.spyOn(server.database, 'write');
    onTestFinished(() => write.mockRestore());
    const answers = await Promise.all(
      crews.flatMap(({ pilot, parcels, move }) =>
        parcels.map((parcel, at) => refusalOf(move(pilot, parcel, at === 2 ? 'pending' : 'completed'))),
      ),
    );

    expect(write).toHaveBeenCalledOnce();
    expect(answers).toEqual(crews.flatMap(() => [null, null, 'illegal_transition', null, null]));
    for (const { log } of crews) expect(await log({ action: 'status_change' })).toHaveLength(4);
  });

  onPostgres("holds up no other crew's change while one project is locked", async () => {
    const [busy, other] = [await setUpCrew(server), await setUpCrew(server)];
    let held;
    await writeProject(writerOf(busy), async () => {
      held = busy.move(busy.pilot, busy.parcel, 'completed');
      expect((await other.move(other.pilot, other.parcel, 'completed')).version).toBe(2);
    });
    expect((await held).version).toBe(2);
  });

  onPostgres('applies changes during an import into their project, and a poll misses neither', async () => {
    const crew = await setUpCrew(server, 2);
    const { pilot, projectId, parcels, move } = crew;
    const [revised, untouched] = parcels;
    let held;
    const { cursor } = await addToProject(
      writerOf(crew),
      async (write) => {
        const { tx, changeNumber } = write;
        await insertRows(tx, 'parcels', newParcelRows(write, [{ ...revised, code: 'NEW' }]));
        await updateParcelRows(
          tx,
          ['grower', 'changeNumber'],
          [{ id: revised.id, grower: '김농가', changeNumber }],
        );
        held = move(pilot, revised, 'completed');
        await move(pilot, untouched, 'completed');
        return pull(pilot, projectId);
      },
      async (_, polled) => polled,
    );

    expect(await held).toMatchObject({ status: 'completed', grower: '김농가' });
    expect((await pull(pilot, projectId, cursor)).parcels.map(({ code }) => code)).toEqual([
      'NEW',
      revised.code,
    ]);
  });
});
