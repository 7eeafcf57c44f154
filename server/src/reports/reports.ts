import { createHash, randomUUID } from 'node:crypto';
import {
  aircraftFlown,
  fromHundredths,
  Refusal,
  reportPeriod,
  reportPrefill,
  reportSchema,
  sumAreaM2,
  toHundredths,
  type BodyOf,
  type Endpoints,
  type Report,
  type ReportPeriod,
  type ReportSummary,
} from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import type { Sql } from '../database/sql';
import { readTeamNames } from '../history/team-names';
import { logAction } from '../ledger/log';
import { writeProject } from '../ledger/project-write';
import { claimStorage, recordBytes } from '../limits/quota';
import { findProject } from '../projects/queries';
import {
  countUndecided,
  findRequestedReport,
  findWorkSpan,
  insertReport,
  selectLines,
  selectReports,
  type ReportRecord,
} from './queries';

const toReport = (record: ReportRecord): Report =>
  reportSchema.parse({ ...record, totalAreaM2: fromHundredths(record.totalAreaHundredths) });

export const listReports = async ({ database, projectId }: ProjectContext) =>
  (await selectReports(database.read, projectId)).map(toReport);

/** The summary and the report both come from here, so equal fingerprints mean equal rows. */
async function readWork(db: Sql, projectId: string, period: ReportPeriod) {
  const rows = await selectLines(db, projectId, period);
  const names = await readTeamNames(db, projectId);
  const lines = rows.map((row) =>
    Object.assign(row, { workerName: names.get(row.completedBy ?? '') ?? null }),
  );
  return { lines, fingerprint: createHash('sha256').update(JSON.stringify(lines)).digest('base64url') };
}

export async function summariseReport(
  { database: { read: db }, projectId, user }: ProjectContext,
  asked: Partial<ReportPeriod>,
): Promise<ReportSummary> {
  const project = await findProject(db, projectId);
  const { first, last, count } = await findWorkSpan(db, projectId);
  const [lastReport] = await selectReports(db, projectId);
  const period = reportPeriod(asked, project, first && last ? [first, last] : []);
  const { lines, fingerprint } = await readWork(db, projectId, period);
  return {
    ...period,
    fingerprint,
    parcelCount: lines.length,
    totalAreaM2: sumAreaM2(lines),
    outsidePeriod: Math.max(0, count - lines.length),
    undecided: await countUndecided(db, projectId),
    lines: lines.map(({ completedBy, ...line }) => line),
    prefill: reportPrefill(user, project, lastReport),
  };
}

export const createReport = (
  context: ProjectContext,
  { requestId, fingerprint: shown, ...header }: BodyOf<Endpoints['createReport']>,
) =>
  writeProject(
    context,
    async (write) => {
      const { tx, projectId, now } = write;
      const first = requestId && (await findRequestedReport(tx, projectId, requestId));
      if (first) return toReport(first);

      const { lines, fingerprint } = await readWork(tx, projectId, header);
      if (shown && shown !== fingerprint) throw new Refusal('summary_outdated');
      if (lines.length === 0) throw new Refusal('nothing_to_report');
      await claimStorage(write, recordBytes(lines.length));

      const { name: projectName, crop } = await findProject(tx, projectId);
      const { id: createdBy, displayName: operatorName, organisation } = context.user;
      const record: ReportRecord = {
        ...header,
        id: randomUUID(),
        requestId: requestId ?? null,
        projectId,
        projectName,
        crop,
        createdBy,
        operatorName,
        organisation,
        aircraftFlown: aircraftFlown(lines, header.aircraftId),
        parcelCount: lines.length,
        totalAreaHundredths: toHundredths(sumAreaM2(lines)),
        createdAt: now,
      };
      await insertReport(tx, record, lines);
      await logAction(write, 'report', { count: lines.length });
      return toReport(record);
    },
    { long: true },
  );
