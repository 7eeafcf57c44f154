import { endpoints } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { takeTurn } from '../http/take-turn';
import { sendWorkbook } from '../spreadsheets/send-workbook';
import { reportFile } from './report-file';
import { createReport, listReports, summariseReport } from './reports';

export function reportRoutes(app: FastifyInstance) {
  route(app, endpoints.readReportSummary, (context, { query, request }) =>
    takeTurn(context, request, () => summariseReport(context, query)),
  );
  route(app, endpoints.createReport, async (context, { body, request }) => ({
    report: await takeTurn(context, request, () => createReport(context, body)),
  }));
  route(app, endpoints.listReports, async (context) => ({ reports: await listReports(context) }));
  route(app, endpoints.readReportFile, async (context, { params, request, reply }) =>
    sendWorkbook(reply, await takeTurn(context, request, () => reportFile(context, params.reportId))),
  );
}
