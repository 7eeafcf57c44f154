import { areaUnits, readNumber, toM2, unitNamed, type AreaUnit } from '@pestwork/core';
import { areaSuffix } from './cell-values';
import { cellIn } from './data-rows';
import type { StatedUnit } from './headings';
import { ownCells, type SheetRow } from './load-sheets';
import { measureOutline } from './polygons';
import type { Table } from './tables';
import { agreedUnit, unitInLine, unitInText } from './unit-lines';

const AGREES_WITHIN = 1.3;
const LEAST_SHARE_AGREEING = 0.7;

export const areaColumnOf = ({ header, columns }: Table) =>
  header.columns.find(({ letter }) => letter === columns.area);

/** What the table's heading, titles and footnotes say. */
export function statedUnit(table: Table): StatedUnit | undefined {
  const { columns } = table.header;
  const inHeading = areaColumnOf(table)?.match?.unit;
  // Among several areas, a line may be about any of them.
  if (inHeading && columns.filter(({ match }) => match?.field === 'area').length > 1) return inHeading;
  const besideHeadings = columns.map(({ heading, match }) =>
    match?.field === 'area' ? undefined : unitInText(heading),
  );
  return agreedUnit([inHeading, ...besideHeadings, ...table.lines.map(unitInLine)]);
}

/** The unit that the outlines bear out, if they bear out no other. */
function measuredUnit({ columns }: Table, rows: readonly SheetRow[]): StatedUnit | undefined {
  const fits = rows.flatMap((row) => {
    const [area, polygon] = [cellIn(row, columns.area), cellIn(row, columns.polygon)];
    const [value, measured] = [
      area?.number ?? readNumber(area?.text ?? ''),
      polygon && measureOutline(polygon.text),
    ];
    if (!value || !measured) return [];
    return [
      areaUnits.find((unit) => Math.abs(Math.log(toM2(value, unit) / measured)) < Math.log(AGREES_WITHIN)),
    ];
  });
  return fits.filter(Boolean).length >= fits.length * LEAST_SHARE_AGREEING ? agreedUnit(fits) : undefined;
}

/** The unit of a table's bare numbers: undefined if nothing in the file tells, 'unknown' if it is in doubt. */
export function evidentUnit(table: Table): StatedUnit | undefined {
  const { columns, rows } = table;
  const stated = statedUnit(table);
  if (stated !== 'unknown' && areaColumnOf(table)?.match?.unit) return stated;

  const filled = rows.flatMap((row) => {
    const area = cellIn(row, columns.area);
    return area && !area.fault ? { row, ownUnit: areaSuffix(area) || cellIn(row, columns.unit)?.text } : [];
  });
  const bare = filled.filter(({ ownUnit }) => !ownUnit).map(({ row }) => row);
  if (bare.length === 0) return filled.map(({ ownUnit = '' }) => unitNamed(ownUnit)).find(Boolean) ?? stated;
  return agreedUnit([stated, measuredUnit(table, bare)]);
}

export const usableUnit = (unit: StatedUnit | undefined): AreaUnit | null =>
  unit && unit !== 'unknown' ? unit : null;

/**
 * A later table has its own unit. It shares that of the one before only under the same heading, and then only if it
 * says the same, or says nothing and is just the next page.
 */
export function unitOfLater(table: Table, previous: Table, previousUnit: AreaUnit | null) {
  const [stated, evident] = [statedUnit(table), evidentUnit(table)];
  if (areaColumnOf(table)?.heading !== areaColumnOf(previous)?.heading || evident !== stated)
    return usableUnit(evident);
  if (!stated && table.above.some(unitInLine)) return null;
  const isNextPage = !stated && !table.lines.some((line) => ownCells(line).length === 1);
  return isNextPage || stated === statedUnit(previous) ? previousUnit : usableUnit(evident);
}

/** The row from which on `unit` cannot be trusted, because a line in the table names another. */
export const unitChangesAt = ({ interjections }: Table, unit: AreaUnit | null) =>
  interjections.find((line) => (unitInLine(line) ?? unit) !== unit)?.number ?? Infinity;
