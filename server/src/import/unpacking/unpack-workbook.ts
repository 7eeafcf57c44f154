import { Refusal } from '@pestwork/core';
import { zipSync } from 'fflate';
import { openPackage } from './open-package';
import { plainSheet, plainStrings, plainStyles, sharedTexts } from './plain-parts';
import { attribute, elements } from './xml';

/** exceljs refuses some names that other programs allow. */
const acceptedName = (name: string) => name.replace(/[*?:\\/[\]]|^'|'$/g, ' ').replace(/^(History)?$/, '$& ');

/** Repacks a workbook with only its cells, written as Excel would: exceljs throws or stalls on much else. */
export function unpackWorkbook(file: Buffer): Uint8Array {
  const { read, relationshipsOf } = openPackage(file);
  const bookPart =
    relationshipsOf('/').find(({ kind }) => kind === 'officeDocument')?.part ?? '/xl/workbook.xml';
  const book = read(bookPart);
  if (!book.includes('<workbook')) throw new Refusal('file_not_xlsx');

  const links = relationshipsOf(bookPart);
  const readLinked = (wanted: string) => read(links.find(({ kind }) => kind === wanted)?.part);
  const texts = sharedTexts(readLinked('sharedStrings'));
  const sheets = elements(book, 'sheet').flatMap((sheet, index) => {
    const link = links.find(({ id }) => id === attribute(sheet, 'id'));
    if (link?.kind !== 'worksheet') return [];
    const [id, name] = [index + 1, acceptedName(attribute(sheet, 'name') ?? '')];
    const target = `worksheets/sheet${id}.xml`;
    return {
      target,
      entry: `<sheet name="${name}" sheetId="${id}" state="${attribute(sheet, 'state') ?? 'visible'}" r:id="${id}"/>`,
      link: `<Relationship Id="${id}" Target="${target}"/>`,
      xml: plainSheet(read(link.part), texts),
    };
  });
  if (links.length === 0) throw new Refusal('file_damaged');

  const parts = {
    'workbook.xml': `<workbook><sheets>${sheets.map(({ entry }) => entry).join('')}</sheets></workbook>`,
    '_rels/workbook.xml.rels': `<Relationships>${sheets.map(({ link }) => link).join('')}</Relationships>`,
    'sharedStrings.xml': plainStrings(texts),
    'styles.xml': plainStyles(readLinked('styles')),
    ...Object.fromEntries(sheets.map(({ target, xml }) => [target, xml])),
  };
  const packed = Object.entries(parts).map(([name, xml]) => [`xl/${name}`, Buffer.from(xml)] as const);
  return zipSync(Object.fromEntries(packed), { level: 0 });
}
