import { DAY_MS, Refusal } from '@pestwork/core';
import { attribute, attributeNamed, contentOf, elements, elementsNamed, type XmlElement } from './xml';

/** Leaves room for blank and subtotal rows between the most parcels that a file may hold. */
export const LAST_ROW_READ = 20_000;

const DATE_FORMAT = 14;
const EAST_ASIAN_DATE_FORMAT = /^(2[7-9]|3[0-6]|5[0-8])$/;
const EXCEL_DAY_OF_1970 = 25_569;

/** Put before the file's own: exceljs ignores the first style, and a date written as text needs the second. */
const ADDED_STYLES = [0, DATE_FORMAT];

const rowsIn = elementsNamed('row');
const cellsIn = elementsNamed('c');
const textsIn = elementsNamed('t');
const referenceOf = attributeNamed('r');
const typeOf = attributeNamed('t');
const styleOf = attributeNamed('s');
const hiddenOf = attributeNamed('hidden');

/** A string's runs as one text, without their pronunciation guides. */
const joinRuns = (xml: string) =>
  Array.from(textsIn(xml.replace(/<rPh\b.*?<\/rPh>/gs, '')), ({ content }) => content).join('');

export const sharedTexts = (xml: string) => elements(xml, 'si').map(({ content }) => joinRuns(content));

export const plainStrings = (texts: readonly string[]) =>
  `<sst>${texts.map((text) => `<si><t>${text || ' '}</t></si>`).join('')}</sst>`;

/** exceljs takes an escaped \m for a month. */
const quoteEscapes = (formatCode: string) =>
  formatCode.replace(/&quot;.*?&quot;|\\([^&])/g, (quoted, escaped?: string) =>
    escaped ? `&quot;${escaped}&quot;` : quoted,
  );

/** Only the number formats. */
export function plainStyles(xml: string) {
  const codes = new Map(
    elements(contentOf(xml, 'numFmts') ?? '', 'numFmt').map((format) => [
      attribute(format, 'numFmtId') ?? '',
      quoteEscapes(attribute(format, 'formatCode') ?? ''),
    ]),
  );
  const used = elements(contentOf(xml, 'cellXfs') ?? '', 'xf')
    .map((style) => attribute(style, 'numFmtId') ?? '0')
    .map((id) => (EAST_ASIAN_DATE_FORMAT.test(id) && !codes.has(id) ? DATE_FORMAT : id));
  const formats = [...codes].map(([id, code]) => `<numFmt numFmtId="${id}" formatCode="${code}"/>`);
  const styles = [...ADDED_STYLES, ...used].map((id) => `<xf numFmtId="${id}"/>`);
  return `<styleSheet><numFmts>${formats.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`;
}

/** Nothing for an empty cell: formatting alone can fill a million rows. Its text joins `texts`. */
function plainCell(cell: XmlElement, reference: string, texts: string[]) {
  const type = typeOf(cell) ?? 'n';
  const value = /<v(?:\s[^>]*)?>([^<]*)/.exec(cell.content)?.[1] ?? '';
  const written = (attributes: string, content: string | number) =>
    `<c r="${reference}" ${attributes}><v>${content}</v></c>`;

  const isText = type === 'str' || type === 'inlineStr';
  const text = isText && (joinRuns(cell.content) || value);
  if (text) return written('t="s"', texts.push(text) - 1);
  if (!value.trim()) {
    const wasCalculated = isText && /<(v|is)\b/.test(cell.content);
    return /<f\b/.test(cell.content) && !wasCalculated ? `<c r="${reference}"><f>0</f></c>` : '';
  }
  if (type === 'd') {
    return written(
      `s="${ADDED_STYLES.indexOf(DATE_FORMAT)}"`,
      EXCEL_DAY_OF_1970 + Date.parse(value) / DAY_MS,
    );
  }
  return written(`t="${type}" s="${ADDED_STYLES.length + Number(styleOf(cell) ?? 0)}"`, value);
}

function nextColumn(letters: string): string {
  if (letters === '') return 'A';
  const [start, last] = [letters.slice(0, -1), letters.slice(-1)];
  return last === 'Z' ? `${nextColumn(start)}A` : start + String.fromCharCode(last.charCodeAt(0) + 1);
}

/** Only values and merges. A row or cell with no reference follows the one before it. */
export function plainSheet(xml: string, texts: string[]) {
  if (!/<\/worksheet\s*>|<worksheet\b[^>]*\/>/.test(xml)) throw new Refusal('file_damaged');
  const rows: string[] = [];
  let number = 0;
  for (const row of rowsIn(xml)) {
    number = Number(referenceOf(row) ?? number + 1);
    let [column, cells] = ['', ''];
    for (const cell of cellsIn(row.content)) {
      column = referenceOf(cell)?.replace(/[\d$]/g, '').toUpperCase() || nextColumn(column);
      cells += plainCell(cell, `${column}${number}`, texts);
    }
    if (!cells) continue;
    rows.push(`<row r="${number}" hidden="${hiddenOf(row) ?? 0}">${cells}</row>`);
    // The first row past the end tells the reader that there was more.
    if (number > LAST_ROW_READ) break;
  }
  const merges = elements(xml, 'mergeCell').map(
    (merge) => `<mergeCell ref="${attribute(merge, 'ref') ?? ''}"/>`,
  );
  return `<worksheet><sheetData>${rows.join('')}</sheetData><mergeCells>${[...new Set(merges)].join('')}</mergeCells></worksheet>`;
}
