import {
  aircraftFlown,
  koreanDay,
  Refusal,
  reportPeriod,
  reportPrefill,
  sumAreaM2,
  type Report,
  type reportEndpoints,
  type ReportLine,
  type ReportPeriod,
} from '@pestwork/core';
import { found, writeLog, type Handlers, type InProject, type ProjectRecord } from './records';
import { downloadOf } from './workbooks';

interface Filing {
  /** Newest first. */
  reports: { report: Report; lines: ReportLine[]; requestId?: string }[];
  /** The lines of each different summary given, as JSON. Its place here is its fingerprint. */
  summaries: string[];
}

const filings = new WeakMap<ProjectRecord, Filing>();

function filingOf(project: ProjectRecord) {
  const filing = filings.get(project) ?? { reports: [], summaries: [] };
  filings.set(project, filing);
  return filing;
}

export const filedAs = (project: ProjectRecord, reportId: unknown) =>
  filingOf(project).reports.find(({ report }) => report.id === reportId);

function summarise({ records, project }: InProject, asked: Partial<ReportPeriod>) {
  const completed = [...project.parcels.values()]
    .flatMap(({ code, address, areaM2, completedAt, completedBy, aircraftId }) =>
      completedAt
        ? { code, address, areaM2, completedAt, aircraftId, workerName: records.nameOf(completedBy) }
        : [],
    )
    .sort((a, b) => (a.completedAt + a.code < b.completedAt + b.code ? -1 : 1));
  const period = reportPeriod(
    asked,
    project.fields,
    completed.map(({ completedAt }) => completedAt),
  );
  const lines = completed.filter(({ completedAt }) => {
    const day = koreanDay(completedAt);
    return day >= period.periodStart && day <= period.periodEnd;
  });

  const { summaries } = filingOf(project);
  const content = JSON.stringify(lines);
  if (!summaries.includes(content)) summaries.push(content);
  return {
    totals: { ...period, parcelCount: lines.length, totalAreaM2: sumAreaM2(lines) },
    fingerprint: `summary-${summaries.indexOf(content)}`,
    outsidePeriod: completed.length - lines.length,
    lines,
  };
}

export const reportHandlers: Pick<Handlers, keyof typeof reportEndpoints> = {
  readReportSummary(scope, { query }) {
    const { project, user } = scope;
    const { totals, ...summary } = summarise(scope, query);
    const reported = project.decisions.filter(
      ({ entry, state }) => state === 'waiting' && entry.action === 'refused_completion',
    );
    return {
      ...totals,
      ...summary,
      undecided: new Set(reported.map(({ entry }) => entry.parcelId)).size,
      prefill: reportPrefill(user, project.fields, filingOf(project).reports[0]?.report),
    };
  },

  createReport(scope, { body: { requestId, fingerprint: shown, ...header } }) {
    const { records, project, user } = scope;
    const { reports } = filingOf(project);
    const first = requestId && reports.find((filed) => filed.requestId === requestId);
    if (first) return { report: first.report };

    const { totals, lines, fingerprint } = summarise(scope, header);
    if (shown && shown !== fingerprint) throw new Refusal('summary_outdated');
    if (lines.length === 0) throw new Refusal('nothing_to_report');
    const report = {
      ...header,
      ...totals,
      id: records.newId('report'),
      projectId: project.fields.id,
      aircraftFlown: aircraftFlown(lines, header.aircraftId),
      createdBy: user.id,
      createdAt: records.now(),
    };
    reports.unshift({ report, lines, requestId });
    writeLog(scope, 'report', { count: lines.length });
    return { report };
  },

  listReports: ({ project }) => ({ reports: filingOf(project).reports.map(({ report }) => report) }),

  readReportFile({ project }, { reportId }) {
    const { report, lines } = found(filedAs(project, reportId));
    return downloadOf(`${project.fields.name}_report`, { ...report, lines });
  },
};
