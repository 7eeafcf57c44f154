import { listColumns } from '../spreadsheets/labels';
import type { WorkbookFile } from '../spreadsheets/send-workbook';
import { tableSheet, writeWorkbook } from '../spreadsheets/write-table';

const columns = Object.values(listColumns).map((look) => ({ ...look, value: () => null }));

export const importTemplate = async (): Promise<WorkbookFile> => ({
  nameParts: ['필지목록', 'parcels'],
  content: await writeWorkbook(tableSheet({ name: '필지 Parcels', columns, batches: () => [] })),
});
