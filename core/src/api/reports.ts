import { z } from 'zod';
import { limits } from '../limits';
import { koreanDay } from '../rules/korean-time';
import type { Endpoint } from './endpoint';
import { dayField, daysInOrder, idField, positiveField, requiredText } from './fields';

const periodFields = z.object({ periodStart: dayField, periodEnd: dayField });
const periodInOrder = daysInOrder('periodStart', 'periodEnd');

export const reportPeriodSchema = periodFields.check(periodInOrder);
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

export const reportHeaderSchema = periodFields
  .extend({
    operatorRegNo: requiredText(limits.shortText),
    aircraftId: requiredText(limits.shortText),
    pesticide: requiredText(limits.shortText),
    doseLPerHa: positiveField(0.001, limits.doseLPerHa),
  })
  .check(periodInOrder);
export type ReportHeader = z.infer<typeof reportHeaderSchema>;

export const reportSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  createdBy: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  operatorRegNo: z.string(),
  aircraftId: z.string().describe('For the rows that recorded none'),
  aircraftFlown: z.string().describe('Every aircraft in the rows, as the header names them'),
  pesticide: z.string(),
  doseLPerHa: z.number(),
  totalAreaM2: z.number(),
  parcelCount: z.number(),
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

const reportLineSchema = z.object({
  code: z.string(),
  address: z.string().nullable(),
  areaM2: z.number(),
  completedAt: z.string(),
  workerName: z.string().nullable().describe('Null once the account is deleted'),
  aircraftId: z.string().nullable().describe("As recorded at completion; without one, the header's is used"),
});
export type ReportLine = z.infer<typeof reportLineSchema>;

export const reportSummarySchema = z.object({
  fingerprint: z.string().describe('Changes whenever the lines do'),
  periodStart: z.string(),
  periodEnd: z.string(),
  parcelCount: z.number(),
  totalAreaM2: z.number(),
  outsidePeriod: z.number().describe('Completed parcels that the period leaves out'),
  undecided: z.number().describe('Parcels reported as sprayed, which wait for the owner to decide'),
  lines: z.array(reportLineSchema).describe('In the order completed'),
  prefill: reportSchema
    .pick({ operatorRegNo: true, aircraftId: true, pesticide: true, doseLPerHa: true })
    .partial()
    .describe('From the profile, the project and its last report'),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportEndpoints = {
  readReportSummary: {
    method: 'GET',
    path: '/projects/:projectId/report-summary',
    access: 'owner',
    summary:
      "What a report for the period would hold. The default period is the project's, widened to take in all completed work.",
    query: periodFields.partial().check(periodInOrder),
    reply: reportSummarySchema,
  },
  createReport: {
    method: 'POST',
    path: '/projects/:projectId/report',
    access: 'owner',
    summary: 'Record a performance report of the parcels completed in the period.',
    body: reportHeaderSchema.safeExtend({
      requestId: idField.optional().describe('The same id again returns the first report'),
      fingerprint: idField
        .optional()
        .describe("The summary's. Refused with summary_outdated if the work has moved since"),
    }),
    reply: z.object({ report: reportSchema }),
  },
  listReports: {
    method: 'GET',
    path: '/projects/:projectId/reports',
    access: 'owner',
    summary: 'Earlier reports, newest first.',
    reply: z.object({ reports: z.array(reportSchema) }),
  },
  readReportFile: {
    method: 'GET',
    path: '/reports/:reportId/file',
    access: 'owner',
    summary: 'The report as a workbook, with the rows that it had when it was made.',
    download: true,
  },
} as const satisfies Record<string, Endpoint>;

/** Each aircraft once, in the order first flown. `fallback` stands for lines that recorded none. */
export const aircraftFlown = (lines: readonly Pick<ReportLine, 'aircraftId'>[], fallback: string) =>
  [...new Set(lines.map(({ aircraftId }) => aircraftId ?? fallback))].join(', ');

/** The period asked for. An end left out is the project's, widened to take in work that the weather moved. */
export function reportPeriod(
  asked: Partial<ReportPeriod>,
  { startDate, endDate }: { startDate: string; endDate: string },
  completionTimes: readonly string[],
): ReportPeriod {
  const days = [startDate, endDate, ...completionTimes.map((instant) => koreanDay(instant))].sort();
  return {
    periodStart: asked.periodStart ?? days[0] ?? startDate,
    periodEnd: asked.periodEnd ?? days.at(-1) ?? endDate,
  };
}

export const reportPrefill = (
  user: { operatorRegNo: string | null },
  project: { defaultPesticide: string | null },
  lastReport?: ReportHeader,
): ReportSummary['prefill'] => ({
  operatorRegNo: user.operatorRegNo ?? lastReport?.operatorRegNo,
  aircraftId: lastReport?.aircraftId,
  pesticide: lastReport?.pesticide ?? project.defaultPesticide ?? undefined,
  doseLPerHa: lastReport?.doseLPerHa,
});
