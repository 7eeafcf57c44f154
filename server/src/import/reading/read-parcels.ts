import {
  emailField,
  groupBy,
  parcelFieldsSchema,
  parcelTexts,
  perParcelText,
  type ParcelText,
  type ImportField,
  type ImportMapping,
  type Point,
  type RowError,
} from '@pestwork/core';
import { readArea, readCode, readDegrees, shownText } from './cell-values';
import type { Cell, SheetRow } from './load-sheets';
import { isSwapped, readPolygon, roundPoint } from './polygons';
import { checked, RowFault, toRowError } from './row-fault';

/** A valid row. What is undefined was unmapped or blank, and is left alone on a known parcel. */
export interface ListedParcel extends Partial<Record<ParcelText, string>> {
  row: number;
  code: string;
  areaM2?: number;
  position?: Point & { polygonWkt?: string };
  assigneeEmail?: string;
}

/** Neighbours may share an address or an assignee, but an area merged over two rows would count twice. */
const SHAREABLE: readonly ImportField[] = [...parcelTexts, 'assignee'];

type CellOf = (field: ImportField) => Cell | undefined;

function needed(cellOf: CellOf, field: ImportField) {
  const cell = cellOf(field);
  if (!cell) throw new RowFault(field, 'required');
  return cell;
}

function attempt<Value>(read: () => Value): Value | RowFault {
  try {
    return read();
  } catch (error) {
    if (error instanceof RowFault) return error;
    throw error;
  }
}

function readPoint(cellOf: CellOf): Point {
  const lat = readDegrees('lat', needed(cellOf, 'lat'));
  const lng = readDegrees('lng', needed(cellOf, 'lng'));
  if (isSwapped({ lat, lng })) throw new RowFault('lat', 'swapped_position');
  if (lat > 1000 && lng > 1000) throw new RowFault('lat', 'projected_position');
  const { shape } = parcelFieldsSchema;
  return roundPoint({ lat: checked('lat', shape.lat, lat), lng: checked('lng', shape.lng, lng) });
}

function readPosition(cellOf: CellOf, columns: ImportMapping['columns']): ListedParcel['position'] {
  const polygon = columns.polygon && !columns.lat ? needed(cellOf, 'polygon') : cellOf('polygon');
  if (!polygon) return columns.lat ? readPoint(cellOf) : undefined;
  const point = columns.lat ? attempt(() => readPoint(cellOf)) : undefined;
  return readPolygon(polygon.text, point instanceof RowFault ? undefined : point);
}

function readDetails(cellOf: CellOf, { columns, areaUnit }: ImportMapping) {
  const assignee = cellOf('assignee');
  return {
    ...perParcelText((name) => {
      const cell = cellOf(name);
      return (cell && checked(name, parcelFieldsSchema.shape[name], shownText(cell))) ?? undefined;
    }),
    areaM2: columns.area && areaUnit ? readArea(needed(cellOf, 'area'), areaUnit) : undefined,
    position: readPosition(cellOf, columns),
    assigneeEmail: assignee && checked('assignee', emailField, assignee.text),
  };
}

/** The first cells of merged ranges that reach into a later parcel's row. */
function sharedCells(rows: SheetRow[]) {
  const covered = rows.flatMap((row) =>
    [...row.cells.values()].flatMap((cell) =>
      cell.mergedFrom && cell.mergedFrom.row !== row.number ? cell.mergedFrom : [],
    ),
  );
  return new Set(covered.map(({ column, row }) => `${column}${row}`));
}

function cellReader(row: SheetRow, columns: ImportMapping['columns'], shared: Set<string>): CellOf {
  return (field) => {
    const letter = columns[field];
    const cell = letter && row.cells.get(letter);
    if (!cell || cell.mergedFrom?.row === row.number) return undefined;
    if (cell.fault) throw new RowFault(field, cell.fault);
    const isShared = cell.mergedFrom !== undefined || shared.has(`${letter}${row.number}`);
    if (isShared && !SHAREABLE.includes(field)) throw new RowFault(field, 'merged_cell');
    return cell;
  };
}

/** Gives each row a parcel or one error. */
export function readParcels(rows: SheetRow[], mapping: ImportMapping) {
  const shared = sharedCells(rows);
  const coded = rows.map((row) => {
    const cellOf = cellReader(row, mapping.columns, shared);
    const code = row.hidden
      ? new RowFault('code', 'hidden_row')
      : attempt(() => readCode(needed(cellOf, 'code')));
    return { row, cellOf, code };
  });
  const byCode = groupBy(coded, ({ code }) => code);
  const parcels: ListedParcel[] = [];
  const errors: RowError[] = [];
  for (const { row, cellOf, code } of coded) {
    const outcome = attempt((): ListedParcel => {
      if (code instanceof RowFault) throw code;
      const twin = byCode.get(code)?.find((other) => other.row !== row);
      if (twin) throw new RowFault('code', 'duplicate_code', { otherRow: twin.row.number });
      return { row: row.number, code, ...readDetails(cellOf, mapping) };
    });
    if (outcome instanceof RowFault) {
      errors.push(toRowError(row.number, outcome, row.cells.get(mapping.columns[outcome.field] ?? '')?.text));
    } else {
      parcels.push(outcome);
    }
  }
  return { parcels, errors };
}
