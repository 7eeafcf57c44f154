import { fromHundredths, fromM2, koreanDay, Refusal } from '@pestwork/core';
import type ExcelJS from 'exceljs';
import type { ProjectContext } from '../access/context';
import type { WorkbookFile } from '../spreadsheets/send-workbook';
import {
  aligned,
  bodyStyle,
  headingStyle,
  heightFor,
  literal,
  numberFormats,
  type CellValue,
} from '../spreadsheets/cells';
import { DELETED_ACCOUNT, TOTAL } from '../spreadsheets/labels';
import { ROWS_PER_BATCH, tableSheet, writeWorkbook, type TableColumn } from '../spreadsheets/write-table';
import { findReport, readReportRows, type ReportRecord, type ReportRow } from './queries';

const { day: DAY, amount: AMOUNT } = numberFormats;

const dayCell = (instant: string) => new Date(koreanDay(instant));

const litresOn = (hundredths: number, report: ReportRecord) =>
  fromM2(fromHundredths(hundredths), 'ha') * report.doseLPerHa;

const columnsOf = (report: ReportRecord): TableColumn<ReportRow>[] => [
  { heading: ['연번', 'No.'], width: 7, value: (row) => row.position },
  { heading: ['방제일', 'Date'], width: 12, format: DAY, value: (row) => dayCell(row.completedAt) },
  { heading: ['필지번호', 'Parcel code'], width: 22, value: (row) => row.code },
  { heading: ['소재지', 'Address'], width: 34, align: 'left', value: (row) => row.address },
  { heading: ['작물', 'Crop'], width: 10, value: () => report.crop },
  {
    heading: ['면적(㎡)', 'Area (m²)'],
    width: 16,
    format: AMOUNT,
    align: 'right',
    value: (row) => fromHundredths(row.areaHundredths),
  },
  { heading: ['농약', 'Pesticide'], width: 22, value: () => report.pesticide },
  { heading: ['살포량(L/ha)', 'Dose'], width: 13, value: () => report.doseLPerHa },
  {
    heading: ['사용량(L)', 'Amount'],
    width: 14,
    format: AMOUNT,
    align: 'right',
    value: (row) => litresOn(row.areaHundredths, report),
  },
  { heading: ['방제자', 'Sprayed by'], width: 14, value: (row) => row.sprayerName ?? DELETED_ACCOUNT },
  { heading: ['기체번호', 'Aircraft ID'], width: 15, value: (row) => row.aircraftId },
];

type Fact = readonly [label: string, value: CellValue, format?: string];

const factsOf = (report: ReportRecord): (readonly [Fact, Fact])[] => [
  [
    ['사업명 Project', report.projectName],
    ['작성일 Date of report', dayCell(report.createdAt), DAY],
  ],
  [
    ['소속 Organisation', report.organisation],
    ['방제업자 Operator', report.operatorName],
  ],
  [
    ['신고번호 Registration no.', report.operatorRegNo],
    ['기체번호 Aircraft ID', report.aircraftFlown],
  ],
  [
    ['시작일 Period start', new Date(report.periodStart), DAY],
    ['종료일 Period end', new Date(report.periodEnd), DAY],
  ],
  [
    ['농약 Pesticide', report.pesticide],
    ['살포량 Dose (L/ha)', report.doseLPerHa],
  ],
  [
    ['필지 수 Parcels', report.parcelCount],
    ['총면적 Total area (m²)', fromHundredths(report.totalAreaHundredths), AMOUNT],
  ],
];

/** The first and last column of the label and the value, for the two facts on a line. */
const FACT_SPANS = [
  { label: [1, 3], value: [4, 5] },
  { label: [6, 7], value: [8, 11] },
] as const;
const LAST_COLUMN = 11;
const FACT_VALUE_WIDTH = 44;

function addHeaderBlock(sheet: ExcelJS.Worksheet, report: ReportRecord) {
  const put = (
    row: ExcelJS.Row,
    [from, to]: readonly [number, number],
    value: CellValue,
    style: Partial<ExcelJS.Style>,
  ) => {
    Object.assign(row.getCell(from), { value: literal(value), style });
    sheet.mergeCells(row.number, from, row.number, to);
  };
  const title = Object.assign(sheet.addRow([]), { height: 36 });
  put(title, [1, LAST_COLUMN], '항공방제 실적 보고서  Aerial Pest-Control Performance Report', {
    font: { ...headingStyle.font, size: 16 },
    alignment: headingStyle.alignment,
  });
  const alignment = aligned('left');
  for (const facts of factsOf(report)) {
    const row = sheet.addRow([]);
    row.height = 5 + Math.max(...facts.map(([, value]) => heightFor(value, FACT_VALUE_WIDTH)));
    FACT_SPANS.forEach((spans, side) => {
      const [label, value, numFmt] = facts[side] as Fact;
      put(row, spans.label, label, { ...headingStyle, alignment });
      put(row, spans.value, value, { ...bodyStyle, alignment, numFmt });
    });
  }
  const gap = Object.assign(sheet.addRow([]), { height: 12 });
  put(gap, [1, LAST_COLUMN], null, { font: bodyStyle.font });
}

export async function reportFile({ database }: ProjectContext, reportId: string): Promise<WorkbookFile> {
  const report = await findReport(database.read, reportId);
  if (!report) throw new Refusal('not_found');
  const area = report.totalAreaHundredths;
  const sheet = tableSheet({
    name: '방제 실적 Report',
    columns: columnsOf(report),
    batches: () => readReportRows(database.read, report, ROWS_PER_BATCH),
    above: (sheet) => addHeaderBlock(sheet, report),
    total: [null, TOTAL, null, null, null, fromHundredths(area), null, null, litresOn(area, report)],
  });
  return {
    nameParts: [report.projectName, '방제실적', 'report', report.periodStart, report.periodEnd],
    content: await writeWorkbook(sheet),
  };
}
