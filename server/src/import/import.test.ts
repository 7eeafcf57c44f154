import { limits } from '@pestwork/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { firstSheetOf, workbookOf } from '../testing/workbooks';
import { databaseKinds } from '../testing/databases';
import { openTestServer } from '../testing/test-server';
import { importParcels } from './import-parcels';
import { readList } from './reading/read-list';
import { HEADINGS, listRows, polygonList } from '../testing/lists';
import { upload } from '../testing/upload';

describe.each(databaseKinds)('import on %s', { timeout: 60_000 }, (kind) => {
  let server, owner, pilot, projectId;
  const rows = listRows(3);

  beforeAll(async () => {
    server = await openTestServer(kind);
    [owner, pilot] = [await server.signUp('김팀장'), await server.signUp('이기사')];
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    projectId = await server.createProject(owner, [pilot]);
  });

  const send = (list, fields?) => upload(owner, projectId, list, fields);
  const poll = (cursor?) => owner.call('listParcels', { projectId, query: { cursor } });
  const parcels = async () => (await poll()).parcels.toSorted((a, b) => a.code.localeCompare(b.code));
  const complete = (parcel) =>
    pilot.call('changeStatus', {
      parcelId: parcel.id,
      body: {
        actionId: crypto.randomUUID(),
        version: parcel.version,
        status: 'completed',
        clientTime: server.clock.iso(),
      },
    });
  const withAssignees = (...emails) => [
    [...HEADINGS, '담당자 이메일'],
    ...rows.map((row, i) => [...row, emails[i]]),
  ];

  test('a check saves nothing; a commit saves the valid rows and is logged', async () => {
    const list = [HEADINGS, ...listRows(10).map((row, index) => (index === 2 ? row.with(2, 0) : row))];
    const expected = { created: 9, updated: 0, errors: [{ row: 4, code: 'not_positive' }] };
    const checked = await send(list, {});
    expect(checked).toMatchObject(expected);
    expect(await parcels()).toEqual([]);

    expect(await send(list, { commit: true, mapping: checked.mapping })).toMatchObject(expected);
    expect(await parcels()).toHaveLength(9);
    const { entries } = await owner.call('listHistory', { projectId, query: { action: 'import' } });
    expect(entries).toMatchObject([{ userId: owner.id, count: 9 }]);
  });

  test('a re-import updates by code, keeps the work, deletes nothing and sends phones only what changed', async () => {
    await send([HEADINGS, ...rows]);
    const { parcel: done } = await complete((await parcels())[0]);
    const { cursor } = await poll();

    const result = await send([HEADINGS, rows[0].with(1, '새 주소 1').with(2, 2500), rows[1]]);
    expect(result).toMatchObject({
      created: 0,
      updated: 2,
      notices: [{ kind: 'completed_area_changes', row: 2 }],
    });
    expect((await poll(cursor)).parcels).toEqual([{ ...done, address: '새 주소 1', areaM2: 2500 }]);
    expect((await owner.call('readProject', { projectId })).project).toMatchObject({
      parcelCount: 3,
      totalAreaM2: 6470,
    });
  });

  test("a pilot's offline completion and the owner's new address both survive", async () => {
    await send([HEADINGS, rows[0]]);
    const [cached] = await parcels();
    await send([HEADINGS, rows[0].with(1, '새 주소 1')]);
    expect((await complete(cached)).parcel).toMatchObject({ status: 'completed', address: '새 주소 1' });
  });

  test('unmapped and blank fields are left alone, and a new parcel needs its area and position', async () => {
    await send(withAssignees(pilot.email, pilot.email));
    const before = await parcels();
    const list = [
      ['code', 'address', 'assignee'],
      ['A-001', '새 주소 1'],
      ['A-002', null, owner.email],
      ['B-1', '주소'],
    ];
    const mapping = { columns: { code: 'A', address: 'B', assignee: 'C' } };
    expect(await send(list, { commit: true, mapping })).toMatchObject({
      updated: 2,
      errors: [{ row: 4, code: 'new_parcel_incomplete' }],
      notices: [{ kind: 'assignee_changes', parcelCode: 'A-002' }],
    });
    expect(await parcels()).toEqual([
      { ...before[0], address: '새 주소 1' },
      { ...before[1], assigneeId: owner.id },
      before[2],
    ]);
  });

  test('a known outline stays, and keeps its point inside it', async () => {
    await send(polygonList(1));
    const before = await parcels();
    expect((await send([HEADINGS, rows[0].with(3, 36)])).notices).toMatchObject([{ kind: 'position_kept' }]);
    expect(await parcels()).toEqual(before);
  });

  test('an assignee who is not a member yet gets the parcel on joining', async () => {
    const newcomer = await server.signUp('박기사');
    await send(withAssignees(newcomer.email.toUpperCase()));
    expect((await parcels())[0].assigneeId).toBeNull();
    const { invitation } = await owner.call('invite', { projectId, body: {} });
    await newcomer.call('joinProject', { body: { code: invitation.code } });
    expect((await parcels())[0].assigneeId).toBe(newcomer.id);
  });

  test('changes made between the reading and the saving are not undone', async () => {
    await send([HEADINGS, ...rows]);
    const [first, second] = await parcels();
    const { changeNumber } = await server.database.read
      .selectFrom('projects')
      .selectAll()
      .where('id', '=', projectId)
      .executeTakeFirst();
    const write = async (work) => {
      await owner.call('assignParcels', { projectId, body: { parcelIds: [first.id], assigneeId: pilot.id } });
      await owner.call('removeParcel', { projectId, parcelId: second.id });
      return server.database.write(work);
    };
    const database = { read: server.database.read, write };
    const context = {
      database,
      projectId,
      user: owner.user,
      now: server.clock.iso(),
      latestChange: changeNumber,
    };
    const list = await readList(await workbookOf([HEADINGS, rows[0].with(2, 5000), rows[1]]));
    expect(await importParcels(context, list, true)).toMatchObject({ created: 1, updated: 1 });
    expect(await parcels()).toMatchObject([
      { areaM2: 5000, assigneeId: pilot.id },
      { code: 'A-002' },
      { code: 'A-003' },
    ]);
  });

  test('the same file sent twice at once makes each parcel once', async () => {
    const results = await Promise.all([1, 2].map(() => send([HEADINGS, ...rows])));
    expect(results.map(({ created }) => created).sort()).toEqual([0, 3]);
  });

  test('5,000 Korean addresses arrive whole, and a list that would overfill the project saves nothing', async () => {
    const list = polygonList(limits.importRows);
    expect(await send(list)).toMatchObject({ created: 5000, errors: [] });
    const saved = await server.database.read
      .selectFrom('parcels')
      .select('address')
      .where('projectId', '=', projectId)
      .execute();
    expect(new Set(saved.map(({ address }) => address))).toEqual(new Set(list.slice(1).map((row) => row[1])));

    await server.addParcels(owner, projectId, limits.parcelsPerProject - 5001);
    const twoMore = [HEADINGS, rows[0].with(0, 'B-1'), rows[1].with(0, 'B-2')];
    await expect(send(twoMore)).rejects.toMatchObject({ code: 'project_full' });
    expect(await send(twoMore.slice(0, 2))).toMatchObject({ created: 1 });
  });

  test('the template, once filled in, is read with every column', async () => {
    const { rawPayload } = await owner.inject({ url: '/import-template.xlsx' });
    const sheet = await firstSheetOf(rawPayload);
    expect(sheet.getColumn(1).numFmt).toBe('@');
    sheet.addRow([...rows[0], null, pilot.email]);
    const { mapping, created } = await send(Buffer.from(await sheet.workbook.xlsx.writeBuffer()));
    expect([created, Object.values(mapping.columns).sort().join(''), mapping.areaUnit]).toEqual([
      1,
      'ABCDEFGHIJ',
      'm2',
    ]);
  });

  test('a bad upload is refused with its cause', async () => {
    const list = [HEADINGS, ...rows];
    await expect(send(Buffer.alloc(limits.importBytes + 1))).rejects.toMatchObject({
      code: 'file_too_large',
    });
    await expect(send(Buffer.from('code,area\n'))).rejects.toMatchObject({ code: 'file_is_csv' });
    await expect(send([HEADINGS.with(0, '지번').with(1, '작물'), ...rows])).rejects.toThrow(
      'Parcel code has no column',
    );
    await expect(send(list, { mapping: { columns: { code: 1 } } })).rejects.toThrow('mapping.columns.code');
    await expect(send(list, { mapping: { sheet: '없음' } })).rejects.toThrow('no filled sheet "없음"');
    const cutOff = {
      payload: '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nPK',
      headers: { 'content-type': 'multipart/form-data; boundary=x' },
    };
    for (const request of [{ payload: {} }, { payload: new FormData() }, cutOff]) {
      const response = await owner.inject({
        method: 'POST',
        url: `/projects/${projectId}/import`,
        ...request,
      });
      expect(response.json().error.code).toBe('invalid_input');
    }
    expect(await parcels()).toEqual([]);
  });
});
