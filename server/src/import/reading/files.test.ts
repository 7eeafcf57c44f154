import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { workbookOf } from '../../testing/workbooks';
import { HEADINGS, listRows } from '../../testing/lists';
import { readList } from './read-list';

const table = [HEADINGS, ...listRows(3)];
const SHEET = 'xl/worksheets/sheet1.xml';

/** Rewrites the XML of each part, as other programs would have written it. */
async function rewritten(edit, adjust?) {
  const parts = Object.entries(unzipSync(await workbookOf(table, adjust)));
  const edited = parts.map(([name, bytes]) => [name, strToU8(edit(strFromU8(bytes), name))]);
  return Buffer.from(zipSync(Object.fromEntries(edited), { level: 1 }));
}

describe('workbooks that exceljs alone cannot read', () => {
  const prefixed = (xml, name) =>
    /^xl\/(workbook|styles|sharedStrings|worksheets\/sheet1)\.xml/.test(name)
      ? xml.replace(/<(\/?)(?=[a-zA-Z]+[ />])/g, '<$1x:').replace('xmlns=', 'xmlns:x=')
      : xml;
  const wholeColumns = (xml) =>
    xml
      .replace(
        '</sheets>',
        '$&<definedNames><definedName name="자료">필지!$A$1:$Z$1048576</definedName></definedNames>',
      )
      .replace(
        '</sheetData>',
        '$&<dataValidations><dataValidation type="list" sqref="F2:O1048576"/></dataValidations>',
      );
  const emptyRows = Array.from(
    { length: 30_000 },
    (_, i) => `<row r="${i + 5}"><c r="A${i + 5}" s="1"/></row>`,
  );

  test.each([
    ["Hancom Cell's prefixed XML", prefixed],
    [
      'other prefixes',
      (xml, name) =>
        prefixed(xml, name)
          .replace(/(<\/?)x:/g, '$1ss-main:')
          .replace(' r:id=', ' d3p1:id='),
    ],
    ['rows and cells with no reference', (xml) => xml.replace(/(<(?:row|c)) r="\w+"/g, '$1')],
    [
      'single quotes and line breaks',
      (xml) => xml.replace(/ (\w+)="([^"']*)"/g, "\n$1='$2'").replaceAll('><c', '>\n<c'),
    ],
    [
      'inline text in runs, with a pronunciation guide',
      (xml) =>
        xml.replace(
          /<c r="B2".*?<\/c>/,
          '<c r="B2" t="inlineStr"><is><t>가온군 </t><r><rPr><b/></rPr><t>새들면 </t></r><r><t><![CDATA[들녘리 210-1]]></t></r><rPh sb="0" eb="1"><t>ga</t></rPh></is></c>',
        ),
    ],
    ['whole-column names and rules', wholeColumns],
    ['formatting far below the list', (xml) => xml.replace('</sheetData>', `${emptyRows.join('')}$&`)],
    ['a raw > in an attribute', (xml) => xml.replace('name="필지"', 'name="&lt;1차>"')],
    ['a sheet called History', (xml) => xml.replace('name="필지"', 'name="History"')],
    [
      'a comment in an unexpected place',
      (xml) => xml.replace('../comments1.xml', '/xl/comments/comment1.xml'),
    ],
  ])('%s', async (_, edit) => {
    const file = await rewritten(edit, (sheet) => (sheet.getCell('B2').note = '진입로 좁음'));
    const { parcels, errors } = await readList(file);
    expect({ parcels, errors }).toEqual({
      parcels: (await readList(await workbookOf(table))).parcels,
      errors: [],
    });
  });

  test('parts are found through their relationships, whatever they are called', async () => {
    const rename = (text) =>
      text
        .replace('worksheets/sheet1.xml', 'My%20Data/list.xml')
        .replace('workbook.xml', 'book.xml')
        .replace('sharedStrings.xml', 'texts.xml');
    const parts = Object.entries(unzipSync(await rewritten(rename)));
    const file = zipSync(
      Object.fromEntries(parts.map(([name, bytes]) => [rename(name).toUpperCase(), bytes])),
    );
    expect((await readList(Buffer.from(file))).parcels.map(({ address }) => address)).toEqual(
      table.slice(1).map((row) => row[1]),
    );
  });

  test('an empty cell with no reference keeps its place, and an ISO date is no number', async () => {
    const rows = ['<c t="str"><v>B-1</v></c><c/>', '<c t="d"><v>2027-03-01</v></c><c/>'].map(
      (start) => `<row>${start}${[500, 35.8, 127].map((value) => `<c><v>${value}</v></c>`).join('')}</row>`,
    );
    const list = await readList(
      await rewritten((xml) => xml.replace('</sheetData>', `<row/>${rows.join('')}$&`)),
    );
    expect(list.parcels.at(-1)).toMatchObject({ row: 6, code: 'B-1', address: undefined, areaM2: 500 });
    expect(list.errors).toMatchObject([{ row: 7, code: 'became_date' }]);
  });

  test('a style with an alternative counts once', async () => {
    const file = await rewritten(
      (xml) =>
        xml.replace(
          /(<cellXfs[^>]*>)(<xf [^>]*\/>)/,
          '$1<mc:AlternateContent><mc:Choice Requires="hs">$2</mc:Choice><mc:Fallback>$2</mc:Fallback></mc:AlternateContent>',
        ),
      (sheet) => Object.assign(sheet.getCell('C2'), { value: 600, numFmt: '0"평"' }),
    );
    expect((await readList(file)).parcels[0].areaM2).toBe(1983.48);
  });

  test('a date in a built-in Korean format is not taken for a numeric code', async () => {
    const file = await rewritten(
      (xml) => xml.replace('numFmtId="14"', 'numFmtId="31"'),
      (sheet) => (sheet.getCell('A2').value = new Date('2027-03-01')),
    );
    expect((await readList(file)).errors).toMatchObject([{ row: 2, code: 'became_date' }]);
  });
});

describe('a file is refused by its kind', () => {
  const ole = Buffer.from('d0cf11e0a1b11ae1', 'hex');
  const farRow = '<row r="50000"><c r="A50000"><v>1</v></c></row>';

  test.each([
    ['file_empty', () => Buffer.alloc(0)],
    ['file_empty', () => workbookOf([[' ']])],
    ['file_is_csv', () => Buffer.from(table.join('\r\n'))],
    ['file_is_xls', () => Buffer.concat([ole, Buffer.from('Workbook', 'utf16le')])],
    ['file_protected', () => Buffer.concat([ole, Buffer.from('EncryptedPackage', 'utf16le')])],
    ['file_not_xlsx', () => Buffer.from('89504e470d0a1a0a', 'hex')],
    ['file_not_xlsx', () => Buffer.from(zipSync({ 'content.xml': strToU8('<office/>') }))],
    ['file_damaged', async () => (await workbookOf(table)).subarray(0, 3000)],
    ['file_damaged', () => rewritten((xml, name) => (name === SHEET ? xml.slice(0, -300) : xml))],
    [
      'file_too_complex',
      () => Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(81 * 1024 ** 2) }, { level: 0 })),
    ],
    ['file_too_complex', () => rewritten((xml) => xml.replace('</sheetData>', `${farRow}$&`))],
    ['too_many_rows', () => workbookOf([HEADINGS, ...listRows(5001)])],
  ])('%s (%#)', async (code, make) => {
    await expect(readList(await make())).rejects.toMatchObject({ code });
  });
});
