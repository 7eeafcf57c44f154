import { fromM2, koreanWallClock, parcelTexts, placeOf, creditedTo, type ParcelText } from '@pestwork/core';
import { numberFormats } from '../spreadsheets/cells';
import { listColumns, statusLabels } from '../spreadsheets/labels';
import type { TableColumn } from '../spreadsheets/write-table';
import type { ResultRow } from './queries';

export type NameOf = (userId: string | null) => string | null;

const textColumn = (name: ParcelText): TableColumn<ResultRow> => ({
  ...listColumns[name],
  value: ({ parcel }) => parcel[name],
});

const WHOSE: readonly ParcelText[] = ['grower', 'growerPhone'];

/** From the village to the aircraft. */
export const BILLING_COLUMNS = 11;

/** What a bill needs comes first, and what only an import needs comes last. */
export const parcelColumns = (nameOf: NameOf): TableColumn<ResultRow>[] => [
  { heading: ['리', 'Village'], width: 11, value: ({ parcel }) => placeOf(parcel).village },
  {
    heading: ['지번', 'Lot'],
    width: 11,
    format: numberFormats.text,
    value: ({ parcel }) => placeOf(parcel).lot,
  },
  ...WHOSE.map(textColumn),
  { ...listColumns.area, value: ({ parcel }) => parcel.areaM2 },
  {
    heading: ['면적(평)', 'Area (pyeong)'],
    width: 15,
    format: numberFormats.pyeong,
    align: 'right',
    value: ({ parcel }) => fromM2(parcel.areaM2, 'pyeong'),
  },
  { heading: ['상태', 'Status'], width: 20, value: ({ parcel }) => statusLabels[parcel.status] },
  { heading: ['사유', 'Reason'], width: 22, align: 'left', value: ({ parcel }) => parcel.statusReason },
  {
    heading: ['방제한 사람', 'Sprayed by'],
    width: 15,
    value: ({ parcel }) => parcel.completedAt && nameOf(creditedTo(parcel)),
  },
  {
    heading: ['방제 일시', 'Sprayed at (KST)'],
    width: 19,
    format: numberFormats.time,
    value: ({ parcel }) => parcel.completedAt && koreanWallClock(parcel.completedAt),
  },
  { heading: ['기체번호', 'Aircraft ID'], width: 14, value: ({ parcel }) => parcel.aircraftId },
  { heading: ['배정', 'Assigned'], width: 15, value: ({ parcel }) => nameOf(parcel.assigneeId) },
  {
    heading: ['결정 필요', 'To decide'],
    width: 20,
    value: ({ parcel }) => parcel.reportedAt && '방제 보고 Reported',
  },
  { heading: ['최근 메모', 'Latest note'], width: 28, align: 'left', value: ({ parcel }) => parcel.note },
  ...parcelTexts.filter((name) => !WHOSE.includes(name)).map(textColumn),
  { ...listColumns.code, value: ({ parcel }) => parcel.code },
  { ...listColumns.lat, value: ({ parcel }) => parcel.lat },
  { ...listColumns.lng, value: ({ parcel }) => parcel.lng },
  { ...listColumns.polygon, value: ({ polygonWkt }) => polygonWkt },
];
