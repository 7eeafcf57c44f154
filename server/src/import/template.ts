import type { WorkbookFile } from '../spreadsheets/send-workbook';
import { writeTable, type TableColumn } from '../spreadsheets/write-table';

/** Keeps Excel from making a date of 3-1, or rounding a 19-digit land code. */
const TEXT = '@';

const blank = (korean: string, english: string, width: number, format?: string): TableColumn<never> => ({
  heading: [korean, `(${english})`],
  width,
  format,
  value: () => null,
});

const columns = [
  blank('필지번호', 'Parcel code', 24, TEXT),
  blank('소재지', 'Address', 40, TEXT),
  blank('면적(㎡)', 'Area', 14),
  blank('위도', 'Latitude', 14),
  blank('경도', 'Longitude', 14),
  blank('경계', 'WKT polygon', 30, TEXT),
  blank('담당자 이메일', 'Assignee e-mail', 28, TEXT),
];

export const importTemplate = async (): Promise<WorkbookFile> => ({
  nameParts: ['필지목록', 'parcels'],
  content: await writeTable({ sheetName: '필지 Parcels', columns, batches: [] }),
});
