import { areaUnits, readNumber, toM2, unitNamed, type AreaUnit } from '@pestwork/core';
import { areaSuffix } from './cell-values';
import { cellIn } from './data-rows';
import type { StatedUnit } from './headings';
import { ownCells, type SheetRow } from './load-sheets';
import { measureOutline } from './polygons';
import type { Table } from './tables';
import { agreedUnit, unitInLine, unitInText } from './unit-lines';

/** As a factor. Just under halfway from m² to pyeong, so that no row fits both. */
const ROW_AGREES_WITHIN = 1.8;
const TOTAL_AGREES_WITHIN = 1.5;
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
    match?.field !== 'area' && /^[※*([\s]*(단위|unit)/i.test(heading) ? unitInText(heading) : undefined,
  );
  return agreedUnit([inHeading, ...besideHeadings, ...table.lines.map(unitInLine)]);
}

const unitFitting = ({ listed, measured }: { listed: number; measured: number }, within: number) =>
  areaUnits.find((unit) => Math.abs(Math.log(toM2(listed, unit) / measured)) < Math.log(within));

/** The unit that most outlines and their total bear out, if none bears out another. */
function measuredUnit({ columns }: Table, rows: readonly SheetRow[]): StatedUnit | undefined {
  const total = { listed: 0, measured: 0 };
  const fits: (AreaUnit | undefined)[] = [];
  for (const row of rows) {
    const [area, polygon] = [cellIn(row, columns.area), cellIn(row, columns.polygon)];
    const listed = area?.number ?? readNumber(area?.text ?? '');
    const measured = polygon && measureOutline(polygon.text);
    if (!listed || !measured) continue;
    fits.push(unitFitting({ listed, measured }, ROW_AGREES_WITHIN));
    total.listed += listed;
    total.measured += measured;
  }
  if (fits.filter(Boolean).length <= fits.length * LEAST_SHARE_AGREEING) return undefined;
  const unit = agreedUnit(fits);
  return unit === 'unknown' || unit === unitFitting(total, TOTAL_AGREES_WITHIN) ? unit : undefined;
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
