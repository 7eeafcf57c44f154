import { randomUUID } from 'node:crypto';
import {
  fromHundredths,
  koreanDay,
  Refusal,
  reportSchema,
  sumAreaM2,
  type Report,
  type ReportHeader,
  type ReportSummary,
} from '@pestwork/core';
import { logAction } from '../ledger/log';
import type { ProjectContext } from '../access/context';
import { findProject } from '../projects/queries';
import { writeProject } from '../ledger/project-write';
import {
  findTotals,
  findWorkSpan,
  insertReport,
  selectLines,
  selectReports,
  type Period,
  type ReportRecord,
} from './queries';

const toReport = (record: ReportRecord): Report =>
  reportSchema.parse({ ...record, totalAreaM2: fromHundredths(record.totalAreaHundredths) });

export const listReports = async ({ database, projectId }: ProjectContext) =>
  (await selectReports(database.read, projectId)).map(toReport);

export async function summariseReport(
  { database: { read: db }, projectId, user }: ProjectContext,
  asked: Partial<Period>,
): Promise<ReportSummary> {
  const project = await findProject(db, projectId);
  const work = await findWorkSpan(db, projectId);
  const [lastReport] = await selectReports(db, projectId);
  // Rain moves jobs, so work is often done outside the project's planned days.
  const [firstDay, lastDay] = [work.first, work.last].map((instant) => instant && koreanDay(instant));
  const period = {
    periodStart:
      asked.periodStart ?? (firstDay && firstDay < project.startDate ? firstDay : project.startDate),
    periodEnd: asked.periodEnd ?? (lastDay && lastDay > project.endDate ? lastDay : project.endDate),
  };
  const lines = (await selectLines(db, projectId, period)).map(({ areaHundredths, ...line }) => ({
    ...line,
    areaM2: fromHundredths(areaHundredths),
  }));
  return {
    ...period,
    parcelCount: lines.length,
    totalAreaM2: sumAreaM2(lines),
    outsidePeriod: Math.max(0, work.count - lines.length),
    lines,
    prefill: {
      operatorRegNo: user.operatorRegNo ?? lastReport?.operatorRegNo,
      aircraftId: lastReport?.aircraftId,
      pesticide: lastReport?.pesticide ?? project.defaultPesticide ?? undefined,
      doseLPerHa: lastReport?.doseLPerHa,
    },
  };
}

export const createReport = (context: ProjectContext, header: ReportHeader) =>
  writeProject(context, async (write) => {
    const { tx, projectId, now } = write;
    const totals = await findTotals(tx, projectId, header);
    if (totals.parcelCount === 0) throw new Refusal('nothing_to_report');
    const { name: projectName, crop } = await findProject(tx, projectId);
    const { id: createdBy, displayName: operatorName, organisation } = context.user;
    const record: ReportRecord = {
      ...header,
      ...totals,
      id: randomUUID(),
      projectId,
      projectName,
      crop,
      createdBy,
      operatorName,
      organisation,
      createdAt: now,
    };
    await insertReport(tx, record);
    await logAction(write, 'report', { count: totals.parcelCount });
    return toReport(record);
  });
