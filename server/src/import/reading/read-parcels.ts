import {
  addressParts,
  emailField,
  groupBy,
  parcelFieldsSchema,
  perParcelText,
  readPlace,
  type AreaUnit,
  type ParcelText,
  type Point,
  type RowError,
} from '@pestwork/core';
import { joinAddress, type AddressTexts } from './addresses';
import { unitChangesAt } from './area-units';
import { readArea, readCode, readLabel, readText } from './cell-values';
import { cellIn, type Columns } from './data-rows';
import { checkedPoint, readDegrees, readPointText } from './points';
import { readGeometry, type Position } from './polygons';
import { cellReaders, needed, type CellOf } from './row-cells';
import { attempt, checked, RowFault, toRowError } from './row-fault';
import type { Table } from './tables';

/** A valid row. What is undefined was unmapped or blank, and is left alone on a known parcel. */
export interface ListedParcel extends Record<ParcelText, string | undefined> {
  row: number;
  code: string;
  areaM2?: number;
  position?: Position;
  assigneeEmail?: string;
}

const { shape } = parcelFieldsSchema;

function readPoint(cellOf: CellOf, columns: Columns): Point {
  if (columns.lat === columns.lng) return readPointText('lat', needed(cellOf, 'lat').text);
  return checkedPoint({
    lat: readDegrees('lat', needed(cellOf, 'lat')),
    lng: readDegrees('lng', needed(cellOf, 'lng')),
  });
}

function readPosition(cellOf: CellOf, columns: Columns): Position | undefined {
  const geometry = columns.polygon && !columns.lat ? needed(cellOf, 'polygon') : cellOf('polygon');
  if (!geometry) return columns.lat ? readPoint(cellOf, columns) : undefined;
  const point = columns.lat ? attempt(() => readPoint(cellOf, columns)) : undefined;
  return readGeometry(geometry.text, point instanceof RowFault ? undefined : point);
}

function readAddress(cellOf: CellOf, { columns, header }: Table) {
  const texts: AddressTexts = {};
  for (const part of ['address', ...addressParts] as const) {
    const cell = cellOf(part);
    if (cell) texts[part] = readLabel(part, cell);
  }
  if (!addressParts.some((part) => columns[part])) return texts.address;

  const address = joinAddress(
    texts,
    header.columns.find(({ letter }) => letter === columns.mountain)?.heading,
  );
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

function readDetails(cellOf: CellOf, table: Table, areaUnit: AreaUnit | null) {
  const { columns } = table;
  const assignee = cellOf('assignee');
  return {
    ...perParcelText((name) => {
      const text = name === 'address' ? readAddress(cellOf, table) : readText(name, cellOf(name));
      return (text && checked(name, shape[name], text)) ?? undefined;
    }),
    areaM2: columns.area ? readArea(needed(cellOf, 'area'), areaUnit, cellOf('unit')) : undefined,
    position: readPosition(cellOf, columns),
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
