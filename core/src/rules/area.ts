import { plainText } from './places';

export const areaUnits = ['m2', 'pyeong', 'ha'] as const;
export type AreaUnit = (typeof areaUnits)[number];

const m2PerUnit: Record<AreaUnit, number> = { m2: 1, pyeong: 3.3058, ha: 10_000 };

/** Areas are stored and summed in whole hundredths of a m², so that totals never drift. */
export const toHundredths = (areaM2: number) => Math.round(areaM2 * 100);
export const fromHundredths = (hundredths: number) => hundredths / 100;

export const toM2 = (value: number, unit: AreaUnit) => fromHundredths(toHundredths(value * m2PerUnit[unit]));
export const fromM2 = (areaM2: number, unit: AreaUnit) => areaM2 / m2PerUnit[unit];

export const sumAreaM2 = (items: readonly { areaM2: number }[]) =>
  fromHundredths(items.reduce((sum, item) => sum + toHundredths(item.areaM2), 0));

/** As patterns, for text in NFKC and lower case with no spaces. */
export const unitSpellings: Record<AreaUnit, string> = {
  m2: 'm\\^?2|sq\\.?m\\.?|squaremet(?:er|re)s?|제곱미터|평방미터|평방m',
  pyeong: '평|坪|pyeong|pyung|py',
  ha: 'hectares?|ha|헥타르?|핵타르?',
};

const unitPatterns = areaUnits.map((unit) => [unit, new RegExp(`^(?:${unitSpellings[unit]})$`)] as const);

/** The unit that this text is the name of, however it is spelled: `㎡`, `(M 2)`, `평`. */
export function unitNamed(text: string): AreaUnit | undefined {
  const name = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s()[\]]/g, '');
  return unitPatterns.find(([, pattern]) => pattern.test(name))?.[0];
}

const PLAIN_NUMBER = /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+)(\.\d*)?$|^\.\d+$/;

/** Undefined for a blank. Commas only group thousands: `12,5` and `0,800` are NaN, rather than 125 and 800. */
export function readNumber(typed: string) {
  const text = plainText(typed);
  if (text === '') return undefined;
  return PLAIN_NUMBER.test(text) ? Number(text.replace(/[, ]/g, '')) : NaN;
}

/** Takes `1,200 평` apart into its digits and whatever follows them. */
export function splitAmount(typed: string) {
  const text = plainText(typed);
  const digits = /^[+-]?[\d,. ]*/.exec(text)?.[0] ?? '';
  return { digits: digits.trim(), suffix: text.slice(digits.length) };
}

/** Reads `300평` or `1,200`. `unit` is set only when the text names one; `value` is as `readNumber` gives it. */
export function readTypedArea(typed: string): { value: number | undefined; unit?: AreaUnit } {
  const { digits, suffix } = splitAmount(typed);
  if (!suffix) return { value: readNumber(digits) };
  const unit = unitNamed(suffix);
  return { value: unit ? (readNumber(digits) ?? NaN) : NaN, unit };
}
