import { dayEnd, dayStart, toHundredths, type ReportLine, type ReportPeriod } from '@pestwork/core';
import { insertRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import { areaInM2 } from '../parcels/rows';

export type ReportRecord = Tables['reports'];
export type ReportRow = Tables['reportRows'];

const completed = (db: Sql, projectId: string) =>
  db.selectFrom('parcels').where('projectId', '=', projectId).where('status', '=', 'completed');

const completedIn = (db: Sql, projectId: string, { periodStart, periodEnd }: ReportPeriod) =>
  completed(db, projectId)
    .where('completedAt', '>=', dayStart(periodStart))
    .where('completedAt', '<', dayEnd(periodEnd));

export const findWorkSpan = (db: Sql, projectId: string) =>
  completed(db, projectId)
    .select(({ fn }) => [
      fn.min('completedAt').as('first'),
      fn.max('completedAt').as('last'),
      fn.countAll<number>().as('count'),
    ])
    .executeTakeFirstOrThrow();

export const selectLines = (db: Sql, projectId: string, period: ReportPeriod) =>
  completedIn(db, projectId, period)
    .select(['code', 'address', areaInM2, 'completedAt', 'aircraftId', 'completedBy'])
    .orderBy('completedAt')
    .orderBy('code')
    .$narrowType<{ completedAt: string }>()
    .execute();

export async function countUndecided(db: Sql, projectId: string) {
  const { count } = await db
    .selectFrom('decisions')
    .select(({ fn }) => fn.count<number>('parcelId').distinct().as('count'))
    .where('projectId', '=', projectId)
    .where('state', '=', 'waiting')
    .where('kind', '=', 'refused_completion')
    .executeTakeFirstOrThrow();
  return count;
}

/** Copies the rows, so that later changes to the parcels leave the report as it was filed. */
export async function insertReport(
  tx: Sql,
  report: ReportRecord,
  lines: readonly (ReportLine & { completedBy: string | null })[],
) {
  await tx.insertInto('reports').values(report).execute();
  const rows = lines.map(({ code, address, completedAt, ...line }, index) => ({
    position: index + 1,
    code,
    address,
    completedAt,
    areaHundredths: toHundredths(line.areaM2),
    sprayerId: line.completedBy,
    sprayerName: line.workerName,
    aircraftId: line.aircraftId ?? report.aircraftId,
  }));
  await insertRows(tx, 'reportRows', rows, { reportId: report.id });
}

export const selectReports = (db: Sql, projectId: string) =>
  db
    .selectFrom('reports')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();

export const findReport = (db: Sql, id: string) =>
  db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();

export const findRequestedReport = (db: Sql, projectId: string, requestId: string) =>
  db
    .selectFrom('reports')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('requestId', '=', requestId)
    .executeTakeFirst();

export async function* readReportRows(db: Sql, { id, parcelCount }: ReportRecord, batchSize: number) {
  const rows = db.selectFrom('reportRows').selectAll().where('reportId', '=', id).orderBy('position');
  for (let taken = 0; taken < parcelCount; taken += batchSize) {
    yield await rows
      .where('position', '>', taken)
      .where('position', '<=', taken + batchSize)
      .execute();
  }
}
