import { areaUnits, type AreaUnit } from '@pestwork/core';

const SPELLINGS: Record<AreaUnit, string> = {
  m2: 'm\\^?2|sq\\.?m|squaremet(?:er|re)s?|제곱미터|평방미터',
  pyeong: '평|坪|pyeong|pyung|py',
  ha: 'ha|hectares?|헥타르?',
};

const unitPatterns = areaUnits.map((unit) => [unit, new RegExp(`^(?:${SPELLINGS[unit]})$`)] as const);

/** Folds case, width and spacing, so that `㎡`, `m²` and `M 2` are one spelling. */
export const fold = (text: string) => text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

export function unitNamed(text: string): AreaUnit | undefined {
  const name = fold(text).replace(/[()[\]]/g, '');
  return unitPatterns.find(([, pattern]) => pattern.test(name))?.[0];
}
