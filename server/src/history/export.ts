import { endpoints, koreanDay, limits, Refusal, type HistoryFilter } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import type { ProjectContext } from '../access/context';
import { route } from '../http/route';
import { takeTurn } from '../http/take-turn';
import { findProject } from '../projects/queries';
import { writeProject } from '../ledger/project-write';
import { sendWorkbook, type WorkbookFile } from '../spreadsheets/send-workbook';
import { ROWS_PER_BATCH, tableSheet, writeWorkbook } from '../spreadsheets/write-table';
import { historyColumns } from './export-columns';
import { logAction } from '../ledger/log';
import { findEntrySpan, readShownEntries } from './queries';
import { readTeamNames } from './team-names';

async function exportHistory(context: ProjectContext, filter: HistoryFilter): Promise<WorkbookFile> {
  const { database, projectId } = context;
  const { count, first, last } = await findEntrySpan(database.read, projectId, filter);
  if (count > limits.exportRows) throw new Refusal('export_too_large');

  const span = { first: first ?? 1, last: last ?? 0, batchSize: ROWS_PER_BATCH };
  const content = await writeWorkbook(
    tableSheet({
      name: '작업 이력 History',
      columns: historyColumns(await readTeamNames(database.read, projectId)),
      batches: () => readShownEntries(database.read, projectId, filter, span),
    }),
  );

  const project = await writeProject(context, async (write) => {
    await logAction(write, 'export', { count });
    return findProject(write.tx, write.projectId);
  });
  return { nameParts: [project.name, '작업이력', 'history', koreanDay(context.now)], content };
}

export function historyExportRoutes(app: FastifyInstance) {
  route(app, endpoints.exportHistory, async (context, { query, request, reply }) =>
    sendWorkbook(reply, await takeTurn(context, request, () => exportHistory(context, query))),
  );
}
