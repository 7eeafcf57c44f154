import { historyFileEndpoints, koreanDay, limits, Refusal, type HistoryFilter } from '@pestwork/core';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import type { ProjectContext } from '../http/context';
import { route } from '../http/route';
import { findProject } from '../projects/queries';
import { writeProject } from '../projects/write';
import { sendWorkbook, type WorkbookFile } from '../spreadsheets/send-workbook';
import { writeTable } from '../spreadsheets/write-table';
import { historyColumns } from './export-columns';
import { logAction } from './log';
import { filteredEntries, toHistoryEntry } from './queries';

const ENTRIES_PER_READ = 1000;
const EXPORTS_AT_ONCE = 2;

async function exportHistory(context: ProjectContext, filter: HistoryFilter): Promise<WorkbookFile> {
  const entries = filteredEntries(context.database.read, context.projectId, filter);
  const pastLimit = entries.clearSelect().select('entry.number').offset(limits.exportRows).limit(1);
  if (await pastLimit.executeTakeFirst()) throw new Refusal('export_too_large');

  let count = 0;
  async function* batches() {
    let rows = await entries.limit(ENTRIES_PER_READ).execute();
    for (let last = rows.at(-1); last; last = rows.at(-1)) {
      count += rows.length;
      yield rows.map(toHistoryEntry);
      rows = await entries.where('entry.number', '<', last.number).limit(ENTRIES_PER_READ).execute();
    }
  }
  const content = await writeTable({
    sheetName: '작업 이력 History',
    columns: historyColumns,
    batches: batches(),
  });

  const project = await writeProject(context, async (write) => {
    await logAction(write, 'export', { count });
    return findProject(write.tx, write.projectId);
  });
  return { nameParts: [project.name, '작업이력', 'history', koreanDay(context.now)], content };
}

export function historyExportRoutes(app: FastifyInstance) {
  const inTurn = pLimit(EXPORTS_AT_ONCE);
  route(app, historyFileEndpoints.exportHistory, async (context, { query, reply }) =>
    sendWorkbook(reply, await inTurn(exportHistory, context, query)),
  );
}
