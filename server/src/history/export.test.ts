import { limits } from '@pestwork/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { insertRows } from '../database/bulk';
import { logActions } from '../ledger/log';
import { writeProject } from '../ledger/project-write';
import { firstSheetOf, rowsOf } from '../testing/workbooks';
import { databaseKinds } from '../testing/databases';
import { openTestServer } from '../testing/test-server';

describe.each(databaseKinds)('history export on %s', (kind) => {
  let server, owner, pilot, projectId;

  beforeAll(async () => {
    server = await openTestServer(kind);
    [owner, pilot] = [await server.signUp('김팀장'), await server.signUp('=이기사')];
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    projectId = await server.createProject(owner, [pilot], { name: '벼 "공동방제" 1/2차' });
  });

  const download = (query = {}) => pilot.inject({ url: `/projects/${projectId}/history.xlsx`, query });
  const dataRows = async (query?) => (await rowsOf((await download(query)).rawPayload)).slice(1);

  async function exclude(fields) {
    const [parcel] = await server.addParcels(owner, projectId, [{ code: '00123' }]);
    const change = {
      actionId: crypto.randomUUID(),
      version: 1,
      status: 'excluded',
      reason: '벌통',
      ...fields,
    };
    await pilot.call('changeStatus', { parcelId: parcel.id, body: change });
  }

  test('a row says who did what to which parcel, when in Korea and where, and typed text stays text', async () => {
    const typed = { reason: '=SUM(A1:A9)', note: '@농가 <요청> _x0041_' };
    await exclude({ ...typed, clientTime: '2026-07-14T20:30:00Z', lat: 35.8, lng: 126.9 });
    const [row] = await dataRows();
    expect(row.slice(0, 7)).toEqual([
      new Date('2026-07-15T05:30:00Z'),
      '=이기사',
      '상태 변경 Status change',
      '00123',
      '대기 Pending',
      '제외 Excluded',
      typed.reason,
    ]);
    expect(row[7]).toEqual({ richText: [{ text: typed.note }] });
    expect(row.slice(11, 14)).toEqual([35.8, 126.9, new Date('2026-07-15T12:00:00Z')]);
  });

  test('a correction says who made it and whom it credits, also once that account is deleted', async () => {
    const leaver = await server.signUp('박기사');
    projectId = await server.createProject(owner, [pilot, leaver]);
    const [{ id, version }] = await server.addParcels(owner, projectId, [{ address: '들녘리 214-3' }]);
    await owner.call('assignParcels', { projectId, body: { parcelIds: [id], assigneeId: leaver.id } });
    const sprayed = { status: 'completed', completedBy: leaver.id, completedAt: '2026-07-14T21:00:00Z' };
    await owner.call('correctRecord', {
      projectId,
      body: { requestId: 'r', reason: '배터리 방전', parcels: [{ id, version }], ...sprayed },
    });
    const [row] = await dataRows();
    expect([1, 2, 6, 9, 15, 16].map((at) => row[at])).toEqual([
      '김팀장',
      '기록 정정 Correction',
      '배터리 방전',
      '박기사',
      '들녘리 214-3',
      new Date('2026-07-15T06:00:00Z'),
    ]);

    await leaver.call('deleteAccount');
    expect((await dataRows({ parcelId: id })).map((cells) => cells[9])).toEqual(
      Array(2).fill('탈퇴한 사용자 Deleted account'),
    );
  });

  test("an entry that names another project's parcel does not show its address", async () => {
    const otherId = await server.createProject(owner);
    const others = await server.addParcels(owner, otherId, [
      { address: '솔뫼리 1' },
      { address: '솔뫼리 2' },
    ]);
    await owner.call('removeParcel', { projectId: otherId, parcelId: others[1].id });
    await writeProject(
      { database: server.database, projectId, user: pilot.user, now: server.clock.iso() },
      (write) =>
        logActions(
          write,
          others.map(({ id }) => ({ action: 'refused_completion', parcelId: id })),
        ),
    );
    const query = { action: 'refused_completion' };
    const { entries } = await pilot.call('listHistory', { projectId, query });
    expect(entries.map(({ parcelAddress }) => parcelAddress)).toEqual([null, null]);
    expect((await dataRows(query)).map((row) => row[15])).toEqual([null, null]);
  });

  test('it follows the filter, and is logged after its rows are taken', async () => {
    await exclude({ clientTime: '2026-07-13T20:30:00Z' });
    expect(await dataRows()).toHaveLength(2);
    const { entries } = await owner.call('listHistory', { projectId });
    expect(entries[0]).toMatchObject({ action: 'export', userId: pilot.id, count: 2 });
    expect((await dataRows({ userId: owner.id })).map((row) => row[1])).toEqual(['김팀장']);
    expect((await dataRows({ from: '2026-07-14', to: '2026-07-14' })).map((row) => row[3])).toEqual([
      '00123',
    ]);
    expect(await dataRows({ action: 'report' })).toEqual([]);
  });

  test("the file's name keeps the project's Korean, without what a file system refuses", async () => {
    const [, encoded] = (await download()).headers['content-disposition'].split("filename*=UTF-8''");
    expect(decodeURIComponent(encoded)).toBe('벼 공동방제 1 2차_작업이력_history_2026-07-15.xlsx');
  });

  test(
    'one row past the limit asks for a narrower filter, and a full export loses none',
    { timeout: 120_000 },
    async () => {
      const now = server.clock.iso();
      const entries = Array.from({ length: limits.exportRows }, (_, count) => ({
        ...{ projectId, number: count + 2, id: `entry-${count}`, action: 'import', count },
        ...{ clientTime: now, serverTime: now, timeAdjusted: 0 },
      }));
      await server.database.write((tx) => insertRows(tx, 'logEntries', entries));
      expect((await download()).json().error.code).toBe('export_too_large');
      const sheet = await firstSheetOf((await download({ action: 'import' })).rawPayload);
      expect(sheet.getColumn(11).values.slice(2)).toEqual(entries.map(({ count }) => count).reverse());
    },
  );
});
