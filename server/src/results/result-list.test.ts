import { detailsOf, groupings, perParcelText, progressBy, toHundredths } from '@pestwork/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pull, serverForSuite, setUpCrew } from '../testing/crew';
import { databaseKinds } from '../testing/databases';
import { upload } from '../testing/upload';
import { sheetsOf } from '../testing/workbooks';

const OUTLINE = 'POLYGON((126.899 35.799,126.901 35.799,126.901 35.801,126.899 35.801,126.899 35.799))';

const download = async ({ owner, projectId }) =>
  (await owner.send('readResultList', { projectId })).rawPayload;

/** Each sheet's rows, by their English headings. */
const readSheets = async (crew) =>
  (await sheetsOf(await download(crew))).map(([headings, ...rows]) =>
    rows.map((row) => Object.fromEntries(headings.map((heading, at) => [heading.split('\n')[1], row[at]]))),
  );

describe.each(databaseKinds)('the result list on %s', { timeout: 60_000 }, (kind) => {
  const server = serverForSuite(kind);

  test('it says what was done on each parcel, by whom, and why not, and totals it for pay and bills', async () => {
    const kim = { grower: '김농부', growerPhone: '010-1111-2222' };
    const crew = await setUpCrew(server, [
      { address: '새들면 솔뫼리 3', areaM2: 3305.8, ...kim },
      { address: '새들면 들녘리 12-10', ...kim },
      { address: '새들면 들녘리 12-2', grower: '=이농부', caution: '벌통' },
      {},
    ]);
    const { pilot, mate, parcels } = crew;
    await crew.move(pilot, parcels[0], 'completed', {
      aircraftId: 'T40-1',
      clientTime: '2026-07-14T20:30:00Z',
    });
    await crew.assign(mate, parcels[0]);
    await crew.correct(
      crew.correction([parcels[1]], {
        status: 'completed',
        completedBy: mate.id,
        completedAt: '2026-07-14T01:00:00Z',
      }),
    );
    await crew.move(pilot, parcels[2], 'excluded', { reason: '양봉장 옆' });

    const [list, byPilot, byVillage, byGrower, byDay] = await readSheets(crew);
    expect(list).toMatchObject([
      {
        Village: '들녘리',
        Lot: '12-2',
        Grower: '=이농부',
        Status: '제외 Excluded',
        Reason: '양봉장 옆',
        Caution: '벌통',
        'Sprayed by': null,
      },
      { Lot: '12-10', 'Sprayed by': 'Mate Choi', 'Sprayed at (KST)': new Date('2026-07-14T10:00:00Z') },
      {
        Village: '솔뫼리',
        'Area (pyeong)': 1000,
        'Sprayed by': 'Pilot Lee',
        Assigned: 'Mate Choi',
        'Aircraft ID': 'T40-1',
      },
      { Village: null, Status: '대기 Pending' },
    ]);
    const sprayed = (rows, label) => rows.map((row) => [row[label], row['Completed (m²)']]);
    const total = ['합계 Total', 4305.8];
    expect(sprayed(byPilot, 'Pilot')).toEqual([
      ['Mate Choi', 1000],
      ['Pilot Lee', 3305.8],
      ['미배정 Unassigned', 0],
      total,
    ]);
    expect(sprayed(byVillage, 'Village')).toEqual([
      ['들녘리', 1000],
      ['솔뫼리', 3305.8],
      ['리 없음 No village', 0],
      total,
    ]);
    expect(byGrower[1]).toMatchObject({
      Grower: '김농부',
      Phone: kim.growerPhone,
      Completed: 2,
      Progress: 1,
    });
    expect(sprayed(byDay, 'Day')).toEqual([
      [new Date('2026-07-14'), 1000],
      [new Date('2026-07-15'), 3305.8],
      ['미방제 Not sprayed', 0],
      total,
    ]);

    await pilot.call('deleteAccount');
    expect(sprayed((await readSheets(crew))[1], 'Pilot')).toContainEqual([
      '탈퇴한 사용자 Deleted account',
      3305.8,
    ]);
  });

  test('its first sheet imports again into the same parcels', async () => {
    const crew = await setUpCrew(server, [
      {
        code: '4715034021102140003',
        address: '가온군 새들면 들녘리 214-3',
        polygonWkt: OUTLINE,
        areaM2: 40_000.12,
      },
      {
        code: '00123',
        address: '새들면 신리산7번지',
        growerPhone: '01011112222',
        caution: '북쪽 벌통\n전선 & <철탑> _x0041_',
      },
      { code: '3-1', address: '가온읍 중앙로 5 (신풍동)', grower: '=SUM(A1)' },
      { address: '새들면 12-1' },
      perParcelText((name) => `its ${name}`),
      {},
    ]);
    await crew.move(crew.pilot, crew.parcels[0], 'completed', { note: '북쪽 절반만' });
    const file = await download(crew);

    const again = await upload(crew.owner, crew.projectId, file);
    expect(again).toMatchObject({
      errors: [],
      notices: [],
      created: 0,
      updated: 6,
      changed: 0,
      preview: { otherLists: [] },
    });

    const copyId = await server.createProject(crew.owner);
    await upload(crew.owner, copyId, file);
    const copies = (await pull(crew.owner, copyId)).parcels;
    expect(new Set(copies.map(detailsOf))).toEqual(new Set(crew.parcels.map(detailsOf)));
  });

  test("each sheet of totals equals Home's rows, and adds up to the project's", async () => {
    const paddy = fc.record({
      details: fc.record({
        address: fc.constantFrom(null, '새들면 신리 1', '가람면 신리 1', '신리 2', '용신리 3', '중앙로 5'),
        grower: fc.constantFrom(null, '김농부', '이농부'),
        growerPhone: fc.constantFrom(null, '010-1111-2222', '01011112222', '010-3333-4444'),
        areaM2: fc.integer({ min: 1, max: 1e7 }).map((hundredths) => hundredths / 100),
      }),
      status: fc.constantFrom(null, 'completed', 'completed', 'in_progress', 'excluded'),
      worker: fc.constantFrom('pilot', 'mate'),
      hoursAgo: fc.nat(30),
      isHandedOver: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(paddy, { maxLength: 12, size: 'max' }), async (paddies) => {
      const crew = await setUpCrew(
        server,
        paddies.map(({ details }) => details),
      );
      for (const [at, { status, worker, hoursAgo, isHandedOver }] of paddies.entries()) {
        const clientTime = new Date(server.clock.now() - hoursAgo * 3_600_000).toISOString();
        if (status) await crew.move(crew[worker], crew.parcels[at], status, { clientTime });
        if (isHandedOver) await crew.assign(crew.owner, crew.parcels[at]);
      }
      const [[list, ...totals], project, { parcels }] = [
        await readSheets(crew),
        await crew.figures(),
        await pull(crew.owner, crew.projectId),
      ];
      expect(list).toHaveLength(project.parcelCount);
      groupings.forEach((by, at) => {
        const [rows, total] = [totals[at].slice(0, -1), totals[at].at(-1)];
        expect(total).toMatchObject({
          All: project.parcelCount,
          'All (m²)': project.totalAreaM2,
          Left: project.unfinishedCount,
        });
        for (const figure of ['Completed', 'Left', 'Excluded', 'All'].flatMap((name) => [
          name,
          `${name} (m²)`,
        ])) {
          expect(rows.reduce((sum, row) => sum + toHundredths(row[figure]), 0)).toBe(
            toHundredths(total[figure]),
          );
        }
        expect(rows.map((row) => [row['All (m²)'], row['Completed (m²)']]).sort()).toEqual(
          progressBy(by, parcels)
            .map(({ progress }) => [progress.totalAreaM2, progress.completedAreaM2])
            .sort(),
        );
      });
    });
    await fc.assert(property, { seed: 12, numRuns: 15, examples: [[[]]] });
  });
});
