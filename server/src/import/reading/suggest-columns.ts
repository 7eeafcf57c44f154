import { importFields, readPlace, unitNamed, type ImportField, type MappingProblem } from '@pestwork/core';
import { cellIn, dataRows, type Columns } from './data-rows';
import type { Column } from './find-header';
import type { Cell, SheetRow } from './load-sheets';
import { ANGLE_PARTS, isPointText } from './points';
import type { Section } from './tables';
import { ABOUT_PRICE } from './unit-lines';

const CELLS_SAMPLED = 30;
/** From this rank on, a heading such as 주소 does not say whose address it is. */
const ANY_ADDRESS_RANK = 2;

/** A column with what its heading and its cells together say it holds. */
interface Candidate extends Column {
  cells: Cell[];
  fields: ImportField[];
}

function mostly<Item>(items: readonly Item[], holds: (item: Item) => unknown) {
  const sample = items.slice(0, CELLS_SAMPLED);
  return sample.filter(holds).length > sample.length / 2;
}

const isLot = ({ text }: Cell) => /^(산 ?)?\d/.test(text.normalize('NFKC'));

/** One heading, such as 소재지, may stand over a column for each part. */
const PART_LOOKS = [
  ['county', /^\S+[시군구]$/],
  ['town', /^\S+[읍면]$/],
  ['village', /^\S+[리동]$/],
  ['lot', /^(산 ?)?[\d-]+(번지)?$/],
] as const;

function partHeld(cells: Cell[], all: readonly Column[]) {
  const part = PART_LOOKS.find(([, look]) => mostly(cells, ({ text }) => look.test(text)))?.[0];
  return part === 'lot' && all.some(({ match }) => match?.field === 'lot') ? undefined : part;
}

/** 임야 is also a land category (지목), which does not make a 산 lot. */
const marksMountains = ({ heading }: Column, cells: Cell[]) =>
  !heading.includes('지목') &&
  cells.some(({ text }) => /^(산|임야)$/.test(text)) &&
  cells.every(({ text }) => /^(산|임야|일반|토지|-)$/.test(text));

function fieldsHeld(column: Column, cells: Cell[], all: readonly Column[]): ImportField[] {
  const { match } = column;
  const before = all[all.indexOf(column) - 1];
  const followsArea = before?.match?.field === 'area';
  // Away from the area, a unit in a table with prices may be theirs.
  const mayBeUnit = !(followsArea ? [column] : all).some(({ heading }) => ABOUT_PRICE.test(heading));
  if (mostly(cells, ({ text }) => unitNamed(text))) return mayBeUnit ? ['unit'] : [];
  if (marksMountains(column, cells)) return ['mountain'];
  if (!match) return [];
  const { field, rank } = match;
  const followsAssignee = before?.match?.field === 'assignee' && before.match.rank === 0;
  const provided = (holds: boolean) => (holds ? [field] : []);
  switch (field) {
    case 'address':
    case 'lat':
    case 'lng':
      if (mostly(cells, ({ text }) => /^(srid.*;\s*)?((multi)?polygon|point)\b/i.test(text)))
        return ['polygon'];
      if (mostly(cells, ({ text }) => isPointText(text))) return ['lat', 'lng'];
      if (field !== 'address')
        return provided(
          !ANGLE_PARTS.some((part) => part.test(column.heading)) || before?.match?.field !== field,
        );
      return [partHeld(cells, all) ?? field];
    case 'subLot':
      // A bare 호 is also the number of a flat.
      return provided(!column.heading.endsWith('호') || before?.match?.field === 'lot');
    case 'lot':
      if (!mostly(cells, ({ text }) => readPlace(text).village)) return provided(cells.some(isLot));
      return all.some((other) => other.match?.field === 'address') ? [field] : ['address'];
    case 'mountain':
      return provided(
        mostly(cells, ({ text }) => /^(산|임야|일반|토지|.$)/.test(text) && !/^[논밭답전]$/.test(text)),
      );
    case 'unit':
      return provided(
        mayBeUnit && (cells.some(({ text }) => unitNamed(text)) || (followsArea && !before.match?.unit)),
      );
    case 'growerPhone':
      return provided(rank === 0 || !followsAssignee);
    case 'assignee':
      // 담당자 usually holds names, which identify no account, and a bare 이메일 is usually the grower's.
      return provided(
        (rank === 0 || followsAssignee) &&
          (cells.length === 0 || cells.some(({ text }) => text.includes('@'))),
      );
    default:
      return [field];
  }
}

const areaKind = ({ heading }: Column) =>
  /^[^([]*?(면적|area|size|평수)/i.exec(heading.replace(/\s/g, ''))?.[0];

/** The same area given in several units is no dilemma: m² needs no rounding. */
function withoutConversions(candidates: Column[]) {
  const inM2 = candidates.filter((column) => column.match?.unit === 'm2');
  const isConversion = (column: Column) =>
    column.match?.unit &&
    column.match.unit !== 'm2' &&
    inM2.some((other) => [areaKind(other), '평수'].includes(areaKind(column)));
  return candidates.filter((column) => !isConversion(column));
}

function bestFor(field: ImportField, candidates: readonly Candidate[]): Column[] {
  const named = candidates.filter(({ fields }) => fields.includes(field));
  const filled = named.filter(({ cells }) => cells.length > 0);
  const usable = filled.length > 0 ? filled : named;
  // A 소재지 that holds villages is the paddy's for sure, while a 마을 may be the grower's.
  const rankOf = ({ match }: Column) =>
    match?.field === field || (field === 'village' && match?.field === 'address') ? match.rank : Infinity;
  const best = Math.min(...usable.map(rankOf));
  const likeliest = withoutConversions(usable.filter((column) => rankOf(column) === best));
  // The other columns of cautions are read with the one chosen.
  return field === 'caution' ? likeliest.slice(0, 1) : likeliest;
}

/** Beside the paddy's village and lot, an address that names other ones is where the grower lives. */
function isHomeAddress(columns: Columns, rows: readonly SheetRow[]) {
  const filled = rows.filter((row) => cellIn(row, columns.address));
  return filled.some((row) => {
    const [address = '', ownColumn, lot = ''] = [columns.address, columns.village, columns.lot].map(
      (letter) => cellIn(row, letter)?.text,
    );
    const village = ownColumn ?? readPlace(lot).village;
    if (!village || !lot) return false;
    const [ownLot, listedLot] = [address, lot].map((text) => /\d+/.exec(readPlace(text).lot ?? '')?.[0]);
    return (
      (/\d/.test(address) && ownLot !== listedLot) ||
      (!!readPlace(address).village && !address.includes(village))
    );
  });
}

/** The column of each field, and the fields that several columns fit equally. */
export function suggestColumns({ header, body }: Section): { columns: Columns; problems: MappingProblem[] } {
  const rows = dataRows(body, {});
  const candidates = header.columns.map((column): Candidate => {
    const cells = rows.flatMap((row) => row.cells.get(column.letter) ?? []);
    return { ...column, cells, fields: fieldsHeld(column, cells, header.columns) };
  });

  // One heading over two columns of lots: the second holds what follows the hyphen.
  const [main, sub, ...more] = candidates.filter(({ fields }) => fields.includes('lot'));
  const areNumbers = main?.cells.every(({ text }) => !text.includes('-')) && more.length === 0;
  if (sub && areNumbers && main?.heading === sub.heading) sub.fields = ['subLot'];

  const columns: Columns = {};
  const problems: MappingProblem[] = [];
  for (const field of importFields) {
    const letters = bestFor(field, candidates).map((column) => column.letter);
    if (letters.length === 1) columns[field] = letters[0];
    if (letters.length > 1) problems.push({ field, code: 'ambiguous', columns: letters });
  }
  const addressRank = candidates.find(({ letter }) => letter === columns.address)?.match?.rank ?? 0;
  if (addressRank >= ANY_ADDRESS_RANK && isHomeAddress(columns, rows)) {
    const { address, lot, ...others } = columns;
    return { columns: { ...others, [columns.village ? 'lot' : 'address']: lot }, problems };
  }
  return { columns, problems };
}
