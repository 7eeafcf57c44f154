import { unitNamed, unitSpellings } from '@pestwork/core';
import { fold, OTHER_UNIT, type StatedUnit } from './headings';
import { ownCells, type SheetRow } from './load-sheets';

const UNIT = `(${Object.values(unitSpellings).join('|')})`;
const ENDING = '(?:임|입니다|이다|으?로(?:기재|표기|표시|작성|입력)(?:함|됨|합니다)?)?';

/** `(단위: 평, 원)`, `단위 평`, `Unit - ha`. */
const LISTED = /(?:단위|\bunits?)(?:[은는:=([-]|is|are|ofarea)*([^\]]*)/;
const LIST_ITEM = new RegExp(`^(?:면적|area)?[:=-]?(.*?)${ENDING}\\.?$`);
/** `면적은 평 기준`, `Areas are in pyeong`, `(평 단위)`, and a closing `(평)`. */
const SENTENCES = [
  `(?:면적|areas?)(?:[은는:=(]|are|is|given|in)*${UNIT}(?:단위|기준)?${ENDING}(?:$|[).,])`,
  `(?:^|[※*([])${UNIT}(?:단위|기준)${ENDING}(?:$|[)\\].,])`,
  `(?<!\\d)[([]${UNIT}[)\\]]$`,
].map((source) => new RegExp(source));

export const ABOUT_PRICE = /단가|방제비|요금|금액|비용|price|fee\b|\d원/i;
const ABOUT_TOTAL = /(총|합계|전체)면적|totalarea/;

export const hasFigure = (row: SheetRow) => ownCells(row).some(([, { text }]) => /^\d[\d,.]*$/.test(text));

/** The one unit that all of these state. */
export function agreedUnit(stated: readonly (StatedUnit | undefined)[]) {
  const [unit, ...others] = new Set(stated.filter(Boolean));
  return others.length > 0 ? 'unknown' : unit;
}

/** The unit that a title or footnote plainly states. A price per pyeong or a conversion states none. */
export function unitInText(text: string): StatedUnit | undefined {
  const line = fold(text.replace(/\s(?=units?\b)/gi, ','));
  if (ABOUT_TOTAL.test(line)) return undefined;
  // Beside a price, only a sentence that names the area counts.
  const isPriced = ABOUT_PRICE.test(line);
  const listed = (!isPriced && LISTED.exec(line)?.[1]?.split(/[,·;()]/)) || [];
  const names = [
    ...listed.map((item) => LIST_ITEM.exec(item)),
    ...SENTENCES.slice(0, isPriced ? 1 : undefined).map((pattern) => pattern.exec(line)),
  ];
  return agreedUnit(
    names
      .map((found) => found?.[1] ?? '')
      .map((name) => (OTHER_UNIT.test(name) ? 'unknown' : unitNamed(name))),
  );
}

/** The words may stand in one cell, or in two side by side. A unit beside a figure is that figure's. */
export function unitInLine(row: SheetRow) {
  if (hasFigure(row)) return undefined;
  const texts = ownCells(row).map(([, { text }]) => text);
  return agreedUnit(
    texts.map((text, at) => unitInText(text) ?? unitInText(`${text} ${texts[at + 1] ?? ''}`)),
  );
}
