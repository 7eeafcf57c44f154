import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupByVillage, koreanDay, placeOf, sortByTitle } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { inChunks } from '../database/bulk';
import { readTeamNames } from '../history/team-names';
import { findProject } from '../projects/queries';
import { DELETED_ACCOUNT } from '../spreadsheets/labels';
import type { WorkbookFile } from '../spreadsheets/send-workbook';
import { ROWS_PER_BATCH, tableSheet, writeWorkbook } from '../spreadsheets/write-table';
import { BILLING_COLUMNS, parcelColumns, type NameOf } from './parcel-columns';
import { selectResults, withOutlines } from './queries';
import { totalSheets } from './total-sheets';

export async function resultList({
  database: { read: db },
  projectId,
  now,
}: ProjectContext): Promise<WorkbookFile> {
  const project = await findProject(db, projectId);
  const parcels = await selectResults(db, projectId);
  const names = await readTeamNames(db, projectId);
  const nameOf: NameOf = (userId) => userId && (names.get(userId) ?? DELETED_ACCOUNT);
  // Each address is read once and remembered. Doing that in slices lets other requests in.
  for (const slice of inChunks(parcels)) {
    await nextTurn();
    slice.forEach(placeOf);
  }

  async function* byVillageAndLot() {
    for (const village of groupByVillage(parcels)) {
      for (const batch of inChunks(sortByTitle(village.parcels), ROWS_PER_BATCH))
        yield await withOutlines(db, batch);
    }
  }

  const content = await writeWorkbook(
    tableSheet({
      name: '필지 Parcels',
      columns: parcelColumns(nameOf),
      frozenColumns: 2,
      printedColumns: BILLING_COLUMNS,
      batches: byVillageAndLot,
    }),
    ...totalSheets(parcels, nameOf),
  );
  return { nameParts: [project.name, '방제결과', 'results', koreanDay(now)], content };
}
