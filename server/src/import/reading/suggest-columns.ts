import { importFields, readPlace, unitNamed, type ImportField, type MappingProblem } from '@pestwork/core';
import { cellIn, dataRows, type Columns } from './data-rows';
import type { Column } from './find-header';
import type { Cell, SheetRow } from './load-sheets';
import { isPointText } from './points';
import type { Section } from './tables';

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

const partHeld = (cells: Cell[]) =>
  PART_LOOKS.find(([, look]) => mostly(cells, ({ text }) => look.test(text)))?.[0];

function fieldsHeld(column: Column, cells: Cell[], all: readonly Column[]): ImportField[] {
  const { match } = column;
  const before = all[all.indexOf(column) - 1];
  if (mostly(cells, ({ text }) => unitNamed(text))) return ['unit'];
  if (cells.some(({ text }) => text === '산') && cells.every(({ text }) => /^(산|일반|-)$/.test(text)))
    return ['mountain'];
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
      return [(field === 'address' && partHeld(cells)) || field];
    case 'lot':
      if (!mostly(cells, ({ text }) => readPlace(text).village)) return provided(cells.some(isLot));
      return all.some((other) => other.match?.field === 'address') ? [field] : ['address'];
    case 'mountain':
      return provided(
        mostly(cells, ({ text }) => /^(산|임야|일반|토지|.$)/.test(text) && !/^[논밭답전]$/.test(text)),
      );
    case 'unit':
      return provided(
        cells.some(({ text }) => unitNamed(text)) || (before?.match?.field === 'area' && !before.match.unit),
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
  const rankOf = ({ match }: Column) => (match?.field === field ? match.rank : Infinity);
  const best = Math.min(...usable.map(rankOf));
  return withoutConversions(usable.filter((column) => rankOf(column) === best));
}

/** Beside columns for the village and the lot, an address that names other ones is where the grower lives. */
function isHomeAddress(columns: Columns, rows: readonly SheetRow[]) {
  if (!columns.village || !columns.lot) return false;
  const filled = rows.filter((row) => cellIn(row, columns.address));
  return filled.some((row) => {
    const [address = '', village = '', lot = ''] = [columns.address, columns.village, columns.lot].map(
      (letter) => cellIn(row, letter)?.text,
    );
    const [ownLot, listedLot] = [address, lot].map((text) => /\d+/.exec(readPlace(text).lot ?? '')?.[0]);
    return (
      (/\d/.test(address) && ownLot !== listedLot) ||
      (!!readPlace(address).village && !address.includes(village))
    );
  });
}

/** The column of each field, and the fields that several columns fit equally. */
export function suggestColumns({ header, body }: Section) {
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
  if (addressRank >= ANY_ADDRESS_RANK && isHomeAddress(columns, rows)) delete columns.address;
  return { columns, problems };
}
