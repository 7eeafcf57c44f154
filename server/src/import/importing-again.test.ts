import { fairShares } from '@pestwork/core';
import { describe, expect, test } from 'vitest';
import { addStoredBytes } from '../limits/quota-queries';
import { pull, refusalOf, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { HEADINGS, listRows, squareAround } from '../testing/lists';
import { upload } from '../testing/upload';

const rows = listRows(5);
const numbered = (some) => some.map((row, at) => row.with(0, at + 1));
const without = (table, ...dropped) => table.map((row) => row.filter((_, at) => !dropped.includes(at)));

describe.each(databaseKinds)('importing again on %s', { timeout: 60_000 }, (kind) => {
  const server = serverForSuite(kind);

  async function startWith(list) {
    const crew = await setUpCrew(server, 0);
    const send = (table, fields?) => upload(crew.owner, crew.projectId, table, fields);
    const saved = async () =>
      (await pull(crew.owner, crew.projectId)).parcels.sort((a, b) => a.code.localeCompare(b.code));
    return { ...crew, send, saved, first: await send(list) };
  }

  const layouts = {
    'addresses and positions': [(table) => table],
    'positions alone': [(table) => without(table, 1)],
    'addresses alone': [(table) => without(table, 2, 3, 4), { columns: { code: 'A', address: 'B' } }],
  };

  test.each(Object.keys(layouts))('a list numbered again moves no work, given %s', async (name) => {
    const [trim, mapping] = layouts[name];
    const job = await startWith([HEADINGS, ...numbered(rows.slice(1))]);
    const [one, , three] = await job.saved();
    await job.move(job.pilot, one, 'completed');
    await job.move(job.pilot, three, 'excluded');
    const before = await job.saved();

    const shortened = await job.send(trim([HEADINGS, ...numbered(rows.slice(2))]), { commit: true, mapping });
    expect(shortened.errors).toMatchObject([2, 3, 4].map((row) => ({ row, code: 'code_moved' })));
    expect(shortened.errors[0].message).toContain(one.address);

    const lengthened = await job.send(trim([HEADINGS, ...numbered(rows)]), { commit: true, mapping });
    expect(lengthened.errors.map(({ code }) => code)).toEqual([
      ...Array(4).fill('code_moved'),
      'place_taken',
    ]);
    expect(await job.saved()).toEqual(before);
  });

  test('a corrected address or position updates, and Check shows the old and new values first', async () => {
    const job = await startWith([HEADINGS, ...rows]);
    await job.move(job.pilot, (await job.saved())[0], 'completed');
    const corrected = [
      HEADINGS,
      rows[0].with(1, '가온군 새들면 들녘리 201-1'),
      rows[1].with(3, 35.9),
      rows[2],
    ];
    expect(await job.send(corrected, {})).toMatchObject({
      errors: [],
      updated: 3,
      changed: 2,
      totalAreaM2: 5953.5,
      changes: [
        {
          row: 2,
          title: '들녘리 210-1',
          values: [{ field: 'address', from: rows[0][1], to: corrected[1][1] }],
        },
        { row: 3, values: [{ field: 'lat', from: 35.8, to: 35.9 }] },
      ],
    });
    await job.send(corrected);
    expect((await job.saved()).slice(0, 2)).toMatchObject([
      { address: corrected[1][1], status: 'completed' },
      { lat: 35.9 },
    ]);

    await job.send(corrected);
    expect(await job.log({ action: 'import' })).toHaveLength(2);
  });

  test('a list adds to a caution, and never drops one', async () => {
    const withCautions = (...cautions) => [
      [...HEADINGS, '비고'],
      ...cautions.map((caution, at) => [...rows[at], caution]),
    ];
    const job = await startWith(withCautions('벌통', '벌통', '벌통', '벌통'));
    const revised = withCautions(null, '없음', '북쪽 벌통 20통', '입금 완료');
    for (const list of [revised, revised, [HEADINGS, ...rows.slice(0, 4)]]) await job.send(list);
    expect((await job.saved()).map(({ caution }) => caution)).toEqual([
      '벌통',
      '벌통',
      '벌통\n북쪽 벌통 20통',
      '벌통\n입금 완료',
    ]);
  });

  test('a list with no codes finds its parcels under a longer address, and a part of one replaces none', async () => {
    const list = [
      ['읍면', '리', '지번', ...HEADINGS.slice(2)],
      ['새들면', '들녘리', '12-1', 1000, 35.8, 126.9],
    ];
    const job = await startWith(list);
    const { code } = await job.move(job.pilot, (await job.saved())[0], 'excluded');
    const longer = [
      ['시군', ...list[0]],
      ['가온군', ...list[1]],
    ];
    for (const again of [
      longer,
      longer,
      [
        ['필지번호', '마을', ...HEADINGS.slice(2)],
        [code, '안골', 1000, 35.8, 126.9],
      ],
    ]) {
      expect(await job.send(again)).toMatchObject({ created: 0, updated: 1 });
    }
    expect(await job.saved()).toMatchObject([{ address: '가온군 새들면 들녘리 12-1', status: 'excluded' }]);
  });

  test("work moves neither to a namesake village nor to another lot at the village's one point", async () => {
    const job = await startWith([
      HEADINGS,
      [1, '신리 12', 1000, 35.8, 126.9],
      [2, '신리 14', 3000, 35.8, 126.9],
    ]);
    for (const parcel of await job.saved()) await job.move(job.pilot, parcel, 'completed');
    const { errors } = await job.send([
      HEADINGS,
      [1, '신리 12', 2500, 36, 126.9],
      [2, '신리 99', 777, 35.8, 126.9],
    ]);
    expect(errors.map(({ code }) => code)).toEqual(['code_moved', 'code_moved']);
  });

  test('Check points out new codes that look like saved ones, or lie at their place', async () => {
    const job = await startWith([
      HEADINGS,
      ...['A1', 'A2', '1-12'].map((code, at) => rows[at].with(0, code)),
    ]);
    const others = listRows(9).slice(5);
    const list = [
      HEADINGS,
      ...['a1', 'A 2', 'A-01', '11-2'].map((code, at) => others[at].with(0, code)),
      rows[2].with(0, 'B'),
      rows[1].with(0, 'C').with(1, '들녘리 999'),
    ];
    expect((await job.send(list, {})).notices).toMatchObject([
      { kind: 'similar_code', parcelCode: 'a1', otherCode: 'A1' },
      { kind: 'similar_code', parcelCode: 'A 2', otherCode: 'A2' },
      { kind: 'similar_code', parcelCode: 'A-01', otherCode: 'A1' },
      { kind: 'same_place', parcelCode: 'B', otherCode: '1-12' },
      { kind: 'same_place', parcelCode: 'C', otherCode: 'A2' },
    ]);
  });

  test('Check names areas that are far from their outlines, or that change as if by another unit', async () => {
    const outlined = (heading, areas) => [
      ['필지번호', heading, 'WKT'],
      ...areas.map((area, at) => [`A-${at}`, area, squareAround({ lat: 35.8 + at / 100, lng: 127 }, 2000)]),
    ];
    const job = await startWith(outlined('면적(평)', [600, 60]));
    expect(job.first.notices).toMatchObject([{ kind: 'area_disagrees', row: 3 }]);
    expect((await job.send(outlined('면적(㎡)', [600]), {})).notices).toMatchObject([
      { kind: 'unit_changes' },
      { kind: 'area_disagrees' },
    ]);
  });

  test("a list past the account's quota is refused at Check, and one that adds nothing still saves", async () => {
    const job = await startWith([HEADINGS, rows[0]]);
    await server.database.write((tx) =>
      addStoredBytes(tx, job.projectId, fairShares.storageMbPerAccount * 1e6),
    );
    for (const commit of [false, true])
      expect(await refusalOf(job.send([HEADINGS, ...rows], { commit }))).toBe('account_full');
    await job.send([HEADINGS, rows[0].with(2, 2500)]);
    expect(await job.saved()).toMatchObject([{ areaM2: 2500 }]);
  });
});
