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
