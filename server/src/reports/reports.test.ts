import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { firstSheetOf, rowsOf } from '../testing/workbooks';
import { databaseKinds } from '../testing/databases';
import { openTestServer } from '../testing/test-server';

const header = {
  periodStart: '2026-07-14',
  periodEnd: '2026-07-16',
  operatorRegNo: '제2026-12호',
  aircraftId: 'C4CM-0001',
  pesticide: '=도열병 약제',
  doseLPerHa: 8,
};

describe.each(databaseKinds)('reports on %s', (kind) => {
  let server, owner, pilot, projectId;

  beforeAll(async () => {
    server = await openTestServer(kind);
    owner = await server.signUp('김팀장');
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    server.clock.set('2026-07-20T03:00:00Z');
    pilot = await server.signUp('이기사');
    projectId = await server.createProject(owner, [pilot], {
      name: '벼 방제',
      crop: '벼',
      defaultPesticide: '기본 약제',
    });
  });
  afterEach(() => vi.unstubAllEnvs());

  const change = (who, { id: parcelId, version }, fields) =>
    who.call('changeStatus', {
      parcelId,
      body: { actionId: crypto.randomUUID(), version, clientTime: server.clock.iso(), ...fields },
    });

  async function complete(parcel, clientTime, fields = {}) {
    const [added] = await server.addParcels(owner, projectId, [parcel]);
    return (await change(pilot, added, { status: 'completed', clientTime, ...fields })).parcel;
  }

  const summary = async (query = {}) =>
    (await owner.inject({ url: `/projects/${projectId}/report-summary`, query })).json();
  const generate = async (fields = {}) =>
    (
      await owner.inject({
        method: 'POST',
        url: `/projects/${projectId}/report`,
        payload: { ...header, ...fields },
      })
    ).json();
  const download = ({ report }) => owner.inject({ url: `/reports/${report.id}/file` });
  const allRows = async (made) => rowsOf((await download(made)).rawPayload);
  const tableOf = async (made) => (await allRows(made)).slice(9);

  test('a new report follows a correction and names every aircraft, and an earlier one stays as filed', async () => {
    await complete({ code: 'A-1' }, '2026-07-15T01:00:00Z', { aircraftId: 'T40-7' });
    const { id, version } = await complete({ code: 'A-2' }, '2026-07-15T02:00:00Z', { aircraftId: 'T40-7' });
    await owner.call('assignParcels', { projectId, body: { parcelIds: [id], assigneeId: owner.id } });
    const earlier = await generate();
    const filed = await allRows(earlier);

    const sprayed = {
      status: 'completed',
      completedBy: owner.id,
      completedAt: '2026-07-16T01:00:00Z',
      aircraftId: 'T40-8',
    };
    await owner.call('correctRecord', {
      projectId,
      body: { requestId: 'r', reason: '대신 방제', parcels: [{ id, version }], ...sprayed },
    });
    const corrected = await allRows(await generate());
    expect([filed, corrected].map((rows) => [rows[3][7], rows[10][1], rows[10][9]])).toEqual([
      ['T40-7', new Date('2026-07-15'), '이기사'],
      ['T40-7, T40-8', new Date('2026-07-16'), '김팀장'],
    ]);
    expect(await allRows(earlier)).toEqual(filed);
  });

  test('it lists the completed parcels, each with its own aircraft or else the header’s, and their total', async () => {
    await complete({ code: '00123', address: '들녘리 1', areaM2: 2500.1 }, '2026-07-15T01:00:00Z', {
      aircraftId: 'T40-7',
    });
    await complete({ code: 'A-2', areaM2: 0.2 }, '2026-07-15T02:00:00Z');
    const [excluded] = await server.addParcels(owner, projectId, 2);
    await change(pilot, excluded, { status: 'excluded', reason: '벌통' });

    const made = await generate();
    expect(made.report).toMatchObject({
      ...header,
      parcelCount: 2,
      totalAreaM2: 2500.3,
      createdBy: owner.id,
    });
    expect(await summary()).toMatchObject({ parcelCount: 2, totalAreaM2: 2500.3 });
    const day = new Date('2026-07-15');
    expect(await tableOf(made)).toEqual([
      [
        1,
        day,
        '00123',
        '들녘리 1',
        '벼',
        2500.1,
        header.pesticide,
        8,
        expect.closeTo(2.00008, 6),
        '이기사',
        'T40-7',
      ],
      [
        2,
        day,
        'A-2',
        null,
        '벼',
        0.2,
        header.pesticide,
        8,
        expect.closeTo(0.00016, 6),
        '이기사',
        'C4CM-0001',
      ],
      [null, '합계 Total', null, null, null, 2500.3, null, null, expect.closeTo(2.00024, 6), null, null],
    ]);
    expect((await owner.call('listHistory', { projectId })).entries[0]).toMatchObject({
      action: 'report',
      count: 2,
    });

    const file = await download(made);
    expect(decodeURIComponent(file.headers['content-disposition'])).toContain(
      '벼 방제_방제실적_report_2026-07-14',
    );
    expect((await firstSheetOf(file.rawPayload)).pageSetup).toMatchObject({
      paperSize: 9,
      printTitlesRow: '9:9',
    });
  });

  test.each(['operatorRegNo', 'aircraftId'])(
    'it is blocked without %s, and when nothing was completed',
    async (field) => {
      expect((await generate({ [field]: ' ' })).error).toMatchObject({ message: `${field} is required.` });
      expect((await generate()).error.code).toBe('nothing_to_report');
      expect((await owner.inject({ url: `/projects/${projectId}/reports` })).json()).toEqual({ reports: [] });
    },
  );

  test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'a day is the whole Korean day on a server in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone);
      const times = {
        before: '14T23:59:59',
        midnight: '15T00:00:00',
        dawn: '15T05:30:00',
        last: '15T23:59:59',
        after: '16T00:00:00',
      };
      for (const [code, time] of Object.entries(times)) await complete({ code }, `2026-07-${time}+09:00`);
      const oneDay = { periodStart: '2026-07-15', periodEnd: '2026-07-15' };
      const rows = (await tableOf(await generate(oneDay))).slice(0, -1);
      expect(rows.map((row) => row.slice(1, 3))).toEqual(
        ['midnight', 'dawn', 'last'].map((code) => [new Date('2026-07-15'), code]),
      );
      expect(await summary(oneDay)).toMatchObject({ parcelCount: 3, outsidePeriod: 2 });
    },
  );

  test.each(['2025', '2027'])(
    "a phone whose clock says %s still gets the right day's report",
    async (year) => {
      await complete({}, `${year}-07-20T03:00:00Z`);
      const { periodStart, periodEnd } = await summary();
      expect([periodStart, periodEnd]).toEqual(['2026-07-14', '2026-07-20']);
      expect((await tableOf(await generate({ periodEnd })))[0][1]).toEqual(new Date('2026-07-20'));
    },
  );

  test("it downloads the same later, but for a deleted account's name", async () => {
    const parcel = await complete({ code: 'A-1' }, '2026-07-15T01:00:00Z');
    const made = await generate();
    const filed = await allRows(made);

    server.clock.set('2026-08-20T03:00:00Z');
    await change(owner, parcel, { status: 'pending' });
    await owner.call('editParcel', { projectId, parcelId: parcel.id, body: { code: 'B-1', areaM2: 5 } });
    await owner.call('editProject', { projectId, body: { name: '콩 방제', crop: '콩' } });
    await pilot.call('editProfile', { body: { displayName: '이조종' } });
    expect(await allRows(made)).toEqual(filed);

    await pilot.call('deleteAccount');
    expect(await allRows(made)).toEqual(filed.with(9, filed[9].with(9, '탈퇴한 사용자 Deleted account')));
  });

  test('the header is prefilled from the project, then the last report, and the profile', async () => {
    await complete({}, '2026-07-15T01:00:00Z');
    expect((await summary()).prefill).toEqual({ pesticide: '기본 약제' });
    await generate();
    await owner.call('editProfile', { body: { operatorRegNo: '제2027-1호' } });
    const { aircraftId, pesticide, doseLPerHa } = header;
    expect((await summary()).prefill).toEqual({
      operatorRegNo: '제2027-1호',
      aircraftId,
      pesticide,
      doseLPerHa,
    });
  });
});
