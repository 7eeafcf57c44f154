import {
  addressParts,
  emailField,
  groupBy,
  parcelFieldsSchema,
  perParcelText,
  readPlace,
  unitNamed,
  type AreaUnit,
  type ParcelText,
  type Point,
  type RowError,
} from '@pestwork/core';
import { joinAddress, type AddressTexts } from './addresses';
import { areaColumnOf, unitChangesAt, usableUnit } from './area-units';
import { readArea, readCode, readLabel, readText } from './cell-values';
import { cellIn } from './data-rows';
import { ANGLE_PARTS, checkedPoint, readDegrees, readPointText } from './points';
import { readGeometry, type Position } from './polygons';
import { cellReaders, needed, type CellOf } from './row-cells';
import { attempt, checked, RowFault, toRowError } from './row-fault';
import type { Table } from './tables';

/** A valid row. What is undefined was unmapped or blank, and is left alone on a known parcel. */
export interface ListedParcel extends Record<ParcelText, string | undefined> {
  row: number;
  code: string;
  /** It names a village at most, and so replaces no saved address. */
  isAddressPartial: boolean;
  areaM2?: number;
  position?: Position;
  assigneeEmail?: string;
}

const { shape } = parcelFieldsSchema;

/** Degrees may be followed by columns for their minutes and seconds. */
function readAngle(field: 'lat' | 'lng', cellOf: CellOf, { columns, header }: Table) {
  const cell = needed(cellOf, field);
  const at = header.columns.findIndex(({ letter }) => letter === columns[field]);
  const heading = header.columns[at]?.heading ?? '';
  // Under this heading, 35.4812 may mean 35°48'12".
  if (/도\W?분\W?초|dms/i.test(heading) && /^\d+\.\d+$/.test(cell.text))
    throw new RowFault(field, 'ambiguous_angle');

  const parts = ANGLE_PARTS.flatMap((part, step) => {
    const next = heading ? header.columns[at + 1 + step] : undefined;
    return next && (part.test(next.heading) || next.heading === heading)
      ? (cellOf(field, next.letter)?.text ?? '0')
      : [];
  });
  const isSplit = parts.length > 0 && /^\d+ ?[°도]?$/.test(cell.text);
  return readDegrees(field, isSplit ? { text: [cell.text, ...parts].join(' ') } : cell);
}

function readPoint(cellOf: CellOf, table: Table): Point {
  if (table.columns.lat === table.columns.lng) return readPointText('lat', needed(cellOf, 'lat').text);
  return checkedPoint({ lat: readAngle('lat', cellOf, table), lng: readAngle('lng', cellOf, table) });
}

function readPosition(cellOf: CellOf, table: Table): Position | undefined {
  const { columns } = table;
  const geometry = columns.polygon && !columns.lat ? needed(cellOf, 'polygon') : cellOf('polygon');
  if (!geometry) return columns.lat ? readPoint(cellOf, table) : undefined;
  const point = columns.lat ? attempt(() => readPoint(cellOf, table)) : undefined;
  return readGeometry(geometry.text, point instanceof RowFault ? undefined : point);
}

/** A warning may stand under 주의사항 in one row and under 비고 in the next, so all such columns are read. */
function readCautions(cellOf: CellOf, { columns, header }: Table) {
  if (!columns.caution) return undefined;
  const others = header.columns.filter(
    ({ letter, match }) => match?.field === 'caution' && !Object.values(columns).includes(letter),
  );
  const cautions = [columns.caution, ...others.map(({ letter }) => letter)].flatMap(
    (letter) => readText('caution', cellOf('caution', letter)) ?? [],
  );
  return [...new Set(cautions)].join('\n') || undefined;
}

function readListedArea(cellOf: CellOf, table: Table, areaUnit: AreaUnit | null) {
  const unitCell = cellOf('unit');
  const [beside, inHeading] = [
    unitCell && unitNamed(unitCell.text),
    usableUnit(areaColumnOf(table)?.match?.unit),
  ];
  if (beside && inHeading && beside !== inHeading) throw new RowFault('area', 'unit_in_doubt');
  return readArea(needed(cellOf, 'area'), areaUnit, unitCell);
}

function readAddress(cellOf: CellOf, { columns }: Table) {
  const texts: AddressTexts = {};
  for (const part of ['address', ...addressParts] as const) {
    const cell = cellOf(part);
    if (cell) texts[part] = readLabel(part, cell);
  }
  if (!addressParts.some((part) => columns[part])) return texts.address;

  const address = joinAddress(texts);
  const { village, lot } = readPlace(address);
  // Lots repeat from village to village, so half of the pair names no parcel.
  if (columns.village && !texts.village && !village && lot && !readPlace(texts.address).lot)
    throw new RowFault('village', 'required');
  if (!columns.code && columns.address && !columns.village && !texts.address)
    throw new RowFault('address', 'required');
  if (!columns.code && columns.lot && !texts.lot && !lot) throw new RowFault('lot', 'required');
  return address;
}

/** With no code column, the address is the code. */
function readIdentity(cellOf: CellOf, table: Table) {
  if (table.columns.code) return readCode(needed(cellOf, 'code'));
  return checked('address', shape.code, readAddress(cellOf, table));
}

/** The texts that several columns may make up. */
const spreadTexts: Partial<Record<ParcelText, typeof readAddress>> = {
  address: readAddress,
  caution: readCautions,
};

function readDetails(cellOf: CellOf, table: Table, areaUnit: AreaUnit | null) {
  const { columns } = table;
  const assignee = cellOf('assignee');
  return {
    ...perParcelText((name) => {
      const text = spreadTexts[name] ? spreadTexts[name](cellOf, table) : readText(name, cellOf(name));
      return (text && checked(name, shape[name], text)) ?? undefined;
    }),
    isAddressPartial: !columns.address && !columns.lot,
    areaM2: columns.area ? readListedArea(cellOf, table, areaUnit) : undefined,
    position: readPosition(cellOf, table),
    assigneeEmail: assignee && checked('assignee', emailField, assignee.text),
  };
}

function identifyRows(table: Table, areaUnit: AreaUnit | null) {
  const cellsOf = cellReaders(table);
  const unitEnd = unitChangesAt(table, areaUnit);
  const keyField = (['code', 'lot'] as const).find((field) => table.columns[field]) ?? 'address';
  return table.rows.map((row) => {
    const cellOf = cellsOf(row);
    const code = attempt(() => {
      if (table.isForeign) throw new RowFault(keyField, 'other_table', { otherRow: table.header.firstRow });
      if (row.hidden) throw new RowFault(keyField, 'hidden_row');
      return readIdentity(cellOf, table);
    });
    return { row, table, keyField, cellOf, code, areaUnit: row.number < unitEnd ? areaUnit : null } as const;
  });
}

/** Gives each row a parcel or one error. */
export function readParcels(tables: readonly { table: Table; areaUnit: AreaUnit | null }[]) {
  const identified = tables.flatMap(({ table, areaUnit }) => identifyRows(table, areaUnit));
  const byCode = groupBy(identified, ({ code }) => code);
  const parcels: ListedParcel[] = [];
  const errors: RowError[] = [];
  for (const { row, table, keyField, cellOf, code, areaUnit } of identified) {
    const outcome = attempt((): ListedParcel => {
      if (code instanceof RowFault) throw code;
      const twin = byCode.get(code)?.find((other) => other.row !== row);
      if (twin) throw new RowFault(keyField, 'duplicate_code', { otherRow: twin.row.number });
      return { row: row.number, code, ...readDetails(cellOf, table, areaUnit) };
    });
    if (outcome instanceof RowFault) {
      errors.push(toRowError(row.number, outcome, cellIn(row, table.columns[outcome.field])?.text));
    } else {
      parcels.push(outcome);
    }
  }
  return { parcels, errors };
}
