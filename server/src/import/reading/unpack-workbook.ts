import { Refusal } from '@pestwork/core';
import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';

const MOST_UNZIPPED_BYTES = 80 * 1024 * 1024;

/** Leaves room for blank and subtotal rows between the most parcels that a file may hold. */
export const LAST_ROW_READ = 20_000;

const NEEDED_PART =
  /^xl\/(workbook|sharedStrings|styles|worksheets\/[^/]+)\.xml$|^xl\/_rels\/workbook\.xml\.rels$/;
const ZIP_SIGNATURE = Buffer.from('PK');
const OLE_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const ENCRYPTED_STREAM = Buffer.from('EncryptedPackage', 'utf16le');

const startsWith = (file: Buffer, signature: Buffer) => file.subarray(0, signature.length).equals(signature);

function refuseOtherFormats(file: Buffer) {
  if (file.length === 0) throw new Refusal('file_empty');
  if (startsWith(file, ZIP_SIGNATURE)) return;
  if (startsWith(file, OLE_SIGNATURE)) {
    throw new Refusal(file.includes(ENCRYPTED_STREAM) ? 'file_protected' : 'file_is_xls');
  }
  const looksDelimited = /^[\t\r\n -\xff]*[,;\t][\t\r\n -\xff]*$/.test(file.toString('latin1', 0, 500));
  throw new Refusal(looksDelimited ? 'file_is_csv' : 'file_not_xlsx');
}

/** Keeps the first row past the end, which tells the reader that there was more. */
function cutLongSheet(xml: string) {
  for (const row of xml.matchAll(/<row [^>]*?\br="(\d+)"/g)) {
    if (Number(row[1]) <= LAST_ROW_READ) continue;
    return xml.slice(0, xml.indexOf('</row>', row.index)) + '</row>' + xml.slice(xml.indexOf('</sheetData>'));
  }
  return xml;
}

const simplifySheet = (xml: string) =>
  cutLongSheet(
    xml
      // Formatting alone can fill a million rows.
      .replace(/<c [^>]*\br="[^>]*(\/>|><\/c>)/g, '')
      .replace(/<row [^>]*(\/>|><\/row>)/g, '')
      // exceljs reads a formula that gave "" as one that was never calculated.
      .replace(/(t="str"[^>]*><f[^<]*(?:<\/f>)?)<v(?: ?\/>|><\/v>)/g, '$1<v> </v>'),
  );

const simplifyStyles = (xml: string) =>
  xml
    // exceljs does not know the built-in East Asian date formats, and takes an escaped \m for a month.
    .replace(/(<xf [^>]*numFmtId=")(2[7-9]|3[0-6]|5[0-8])"/g, (_, start: string) => `${start}14"`)
    .replace(/formatCode="[^"]*"/g, (code) =>
      code.replace(/&quot;.*?&quot;|\\([^&"])/g, (quoted, escaped?: string) =>
        escaped ? `&quot;${escaped}&quot;` : quoted,
      ),
    );

// exceljs expands a whole-column name cell by cell, and refuses a sheet called History.
const simplifyBook = (xml: string) =>
  xml.replace(/<definedNames>.*<\/definedNames>/s, '').replace('name="History"', 'name="History "');

function simplifyPart(name: string, bytes: Uint8Array) {
  // Hancom Cell puts a namespace prefix on every element.
  const xml = new TextDecoder().decode(bytes).replace(/(<\/?)\w+:(?=\w)/g, '$1');
  if (name === 'xl/workbook.xml') return simplifyBook(xml);
  if (name === 'xl/styles.xml') return simplifyStyles(xml);
  return name.startsWith('xl/worksheets/') ? simplifySheet(xml) : xml;
}

/** Repacks a workbook with only its cells, since exceljs throws or stalls on much of the rest. */
export function unpackWorkbook(file: Buffer): Uint8Array {
  refuseOtherFormats(file);
  let unzippedBytes = 0;
  const filter = ({ name, originalSize }: UnzipFileInfo) => {
    if (!NEEDED_PART.test(name)) return false;
    unzippedBytes += originalSize;
    if (unzippedBytes > MOST_UNZIPPED_BYTES) throw new Refusal('file_too_complex');
    return true;
  };
  const parts = unzipSync(file, { filter });
  if (!parts['xl/workbook.xml']) throw new Refusal('file_not_xlsx');
  const simplified = Object.entries(parts).map(
    ([name, bytes]) => [name, Buffer.from(simplifyPart(name, bytes))] as const,
  );
  return zipSync(Object.fromEntries(simplified), { level: 0 });
}
