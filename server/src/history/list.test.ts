import { describe, expect, it } from 'vitest';
import { refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { ENTRIES_PER_PAGE } from './list';

describe.each(databaseKinds)('history on %s', (kind) => {
  const server = serverForSuite(kind);

  it('pages newest first, without gaps or repeats while entries are added', async () => {
    const { pilot, projectId, parcels, change, batch, invite } = await setUpCrew(
      server,
      ENTRIES_PER_PAGE * 2 - 1,
    );
    await batch(
      pilot,
      parcels.map((parcel) => change(parcel, 'completed')),
    );
    const page = (cursor) => pilot.call('listHistory', { projectId, query: { cursor } });

    const first = await page(undefined);
    await invite();
    const second = await page(first.cursor);

    const named = [...first.entries, ...second.entries].map(({ parcelCode, action }) => parcelCode ?? action);
    expect(named.reverse()).toEqual(['create_project', ...parcels.map(({ code }) => code)]);
    expect(second.cursor).toBeNull();
    expect(await refusalOf(page('9'.repeat(30)))).toBe('invalid_input');
  });

  it('filters by member, parcel, action and Korean days, the last one included', async () => {
    const { pilot, mate, parcels, move, log } = await setUpCrew(server, [
      { code: 'A' },
      { code: 'B' },
      { code: 'C' },
    ]);
    await move(pilot, parcels[0], 'completed', { clientTime: '2026-07-12T23:59:59.999+09:00' });
    await move(pilot, parcels[1], 'completed', { clientTime: '2026-07-13T00:00:00+09:00' });
    await move(mate, parcels[2], 'completed', { clientTime: '2026-07-13T23:59:59.999+09:00' });
    const codes = async (filter) => (await log(filter)).map(({ parcelCode }) => parcelCode);

    expect(await codes({ userId: pilot.id })).toEqual(['A', 'B']);
    expect(await codes({ parcelId: parcels[2].id })).toEqual(['C']);
    expect(await codes({ action: 'create_project' })).toEqual([null]);
    expect(await codes({ from: '2026-07-13', to: '2026-07-13' })).toEqual(['B', 'C']);
    expect(await refusalOf(codes({ from: '2026-07-14', to: '2026-07-13' }))).toBe('invalid_input');
  });
});
