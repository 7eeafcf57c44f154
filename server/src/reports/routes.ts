import { reportEndpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { sendWorkbook } from '../spreadsheets/send-workbook';
import { reportFile } from './report-file';
import { createReport, listReports, summariseReport } from './reports';

export function reportRoutes(app: FastifyInstance) {
  route(app, reportEndpoints.readReportSummary, (context, { query }) => summariseReport(context, query));
  route(app, reportEndpoints.createReport, async (context, { body }) => ({
    report: await createReport(context, body),
  }));
  route(app, reportEndpoints.listReports, async (context) => ({ reports: await listReports(context) }));
  route(app, reportEndpoints.readReportFile, async (context, { params, reply }) =>
    sendWorkbook(reply, await reportFile(context, params.reportId)),
  );
}
