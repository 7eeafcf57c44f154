import { expect, test } from 'vitest';
import { expectRefusal, type World } from './world';

const HEADER = {
  periodStart: '2027-07-14',
  periodEnd: '2027-12-31',
  operatorRegNo: '2027-12',
  aircraftId: 'T40-1',
  pesticide: 'Tricyclazole',
  doseLPerHa: 0.8,
};

export function fileContract(world: World) {
  const complete = ({ api }, { id }, fields?) =>
    api.changeStatus({ parcelId: id, body: world.change('completed', fields) });

  test('an import asks for its unit, saves nothing until told to, and updates by code', async () => {
    const { owner, pilot, projectId } = await world.startJob();
    const rows = [600, 900, 0].map((area, at) => ({
      code: `A-00${at + 1}`,
      area,
      lat: 36 + at / 100,
      lng: 127,
    }));
    const file = await world.listFile({ unit: null, rows });
    const send = (form) => owner.api.importParcels({ projectId, file, form });
    await expectRefusal(pilot.api.importParcels({ projectId, file }), 'owner_only');
    expect(await send(undefined)).toMatchObject({
      created: 0,
      mapping: { areaUnit: null },
      mappingProblems: [{ code: 'unit_unknown' }],
    });
    await expectRefusal(send({ commit: true }), 'mapping_incomplete');

    const checked = await send({ mapping: { areaUnit: 'pyeong' } });
    expect(checked).toMatchObject({
      ...{ created: 1, updated: 1, totalAreaM2: 4958.7 },
      errors: [{ row: 4, field: 'area', code: 'not_positive' }],
      changes: [{ row: 2, values: [{ field: 'area', from: 3000, to: 1983.48 }] }],
    });
    expect((await owner.api.readProject({ projectId })).project.totalAreaM2).toBe(3000);
    await send({ mapping: checked.mapping, commit: true });
    expect((await owner.api.readProject({ projectId })).project).toMatchObject({
      parcelCount: 2,
      totalAreaM2: 4958.7,
    });
  });

  test('a report equals the summary that was shown, and is filed once, while work arrives', async () => {
    const { owner, pilot, projectId, parcel, addParcel } = await world.startJob();
    const summarise = () => owner.api.readReportSummary({ projectId });
    const file = (fields) => owner.api.createReport({ projectId, body: { ...HEADER, ...fields } });
    await expectRefusal(file({}), 'nothing_to_report');

    await complete(pilot, parcel);
    const outdated = await summarise();
    await complete(pilot, await addParcel('A-002'), { aircraftId: 'T40-2' });
    await expectRefusal(file({ requestId: 'first', fingerprint: outdated.fingerprint }), 'summary_outdated');

    const { fingerprint, totalAreaM2, lines } = await summarise();
    expect(lines).toMatchObject([{ code: 'A-001', workerName: 'Pilot' }, { aircraftId: 'T40-2' }]);
    const { report } = await file({ requestId: 'first', fingerprint });
    expect(report).toMatchObject({ totalAreaM2, parcelCount: 2, aircraftFlown: 'T40-1, T40-2' });

    await complete(pilot, await addParcel('A-003'));
    expect(await file({ requestId: 'first', fingerprint })).toEqual({ report });
    expect(await owner.api.listReports({ projectId })).toEqual({ reports: [report] });
    expect((await owner.api.listHistory({ projectId, query: { action: 'report' } })).entries).toHaveLength(1);
    expect((await summarise()).prefill).toMatchObject({ doseLPerHa: 0.8 });
    expect((await owner.api.readReportFile({ reportId: report.id })).name).toMatch(
      /^Rice field spray_.*\.xlsx$/,
    );
    await expectRefusal(pilot.api.readReportFile({ reportId: report.id }), 'owner_only');
  });

  test('the summary counts parcels reported as sprayed until they are decided', async () => {
    const { owner, pilot, projectId, parcel } = await world.startJob();
    await owner.api.assignParcels({ projectId, body: { parcelIds: [parcel.id], assigneeId: owner.id } });
    await pilot.api.sendChanges({
      projectId,
      body: { changes: [{ ...world.change('completed'), parcelId: parcel.id }] },
    });
    expect(await owner.api.readReportSummary({ projectId })).toMatchObject({ undecided: 1, parcelCount: 0 });

    const entryIds = (await owner.api.listDecisions({ projectId })).waiting.map(({ id }) => id);
    await owner.api.decide({ projectId, body: { decision: 'accept', entryIds } });
    expect(await owner.api.readReportSummary({ projectId })).toMatchObject({
      undecided: 0,
      lines: [{ workerName: 'Pilot' }],
    });
  });

  test('History has the address of a removed parcel, and tells a deleted assignee from none', async () => {
    const { owner, pilot, projectId, parcel } = await world.startJob();
    await owner.api.editParcel({ projectId, parcelId: parcel.id, body: { address: '들녘리 214-3' } });
    for (const assigneeId of [pilot.id, null])
      await owner.api.assignParcels({ projectId, body: { parcelIds: [parcel.id], assigneeId } });
    await pilot.api.deleteAccount({});
    await owner.api.removeParcel({ projectId, parcelId: parcel.id });
    expect((await owner.api.listHistory({ projectId, query: { action: 'assign' } })).entries).toMatchObject(
      [false, true].map((subjectDeleted) => ({
        subjectDeleted,
        subjectId: null,
        parcelAddress: '들녘리 214-3',
      })),
    );
  });

  test('workbooks come under their names, and only the history export is logged', async () => {
    const { owner, pilot, projectId } = await world.startJob();
    await expectRefusal(pilot.api.readResultList({ projectId }), 'owner_only');
    const downloads = {
      results: await owner.api.readResultList({ projectId }),
      parcels: await pilot.api.readImportTemplate({}),
      history: await pilot.api.exportHistory({ projectId, query: { action: 'join' } }),
    };
    for (const [word, { name, bytes }] of Object.entries(downloads)) {
      expect(name).toMatch(new RegExp(`${word}.*\\.xlsx$`));
      expect(bytes.length).toBeGreaterThan(0);
    }
    expect((await owner.api.listHistory({ projectId, query: { action: 'export' } })).entries).toMatchObject([
      { userId: pilot.id, count: 1 },
    ]);
  });
}
