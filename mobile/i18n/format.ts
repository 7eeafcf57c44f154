import {
  formatNumber,
  fromM2,
  koreanDay,
  koreanWallClock,
  type AreaUnit,
  type Instant,
} from '@pestwork/core';
import dayjs from 'dayjs';

export type Language = 'en' | 'ko';

export { formatNumber };

/** The parts that are there, with a dot between them. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

const upTo = (value: number, decimals: number) =>
  formatNumber(value, decimals).replace(/(\.\d*[1-9])0+$|\.0+$/, '$1');

const wording = {
  en: {
    pyeong: ' pyeong',
    of: ' of ',
    day: 'D MMM YYYY',
    shortDay: 'D MMM',
    withinMonth: ['D', 'D MMM'],
    inYear: (days: string, year: string) => `${days} ${year}`,
  },
  ko: {
    pyeong: '평',
    of: ' / ',
    day: 'YYYY년 M월 D일',
    shortDay: 'M월 D일',
    withinMonth: ['M월 D일', 'D일'],
    inYear: (days: string, year: string) => `${year}년 ${days}`,
  },
} as const;

const HECTARE_M2 = 10_000;

const hectareDecimals = (areaM2: number) => (areaM2 < 10 * HECTARE_M2 ? 2 : 1);

const hectares = (areaM2: number) => formatNumber(fromM2(areaM2, 'ha'), hectareDecimals(areaM2));

/** Rounded, but never up to the whole while something is left. */
function partOf(partM2: number, wholeM2: number, unit: AreaUnit, decimals: number) {
  const part = fromM2(partM2, unit);
  const justShort = Number(fromM2(wholeM2, unit).toFixed(decimals)) - 10 ** -decimals;
  return formatNumber(partM2 < wholeM2 ? Math.max(0, Math.min(part, justShort)) : part, decimals);
}

function createFormat(language: Language) {
  const words = wording[language];
  const squareMetres = (areaM2: number) => `${upTo(areaM2, 2)} m²`;
  const pyeong = (areaM2: number) => formatNumber(fromM2(areaM2, 'pyeong')) + words.pyeong;
  const area = (areaM2: number) => (areaM2 < HECTARE_M2 ? squareMetres(areaM2) : `${hectares(areaM2)} ha`);
  const day = (isoDay: string) => dayjs(isoDay).format(words.day);
  const shortDay = (isoDay: string) => dayjs(isoDay).format(words.shortDay);
  const clock = (instant: Instant) => koreanWallClock(instant).toISOString().slice(11, 16);

  return {
    language,
    /** 1,240, with up to `decimals` places */
    number: (value: number, decimals = 0) => upTo(value, decimals),
    /** 62.4% */
    percent: (value: number) => `${upTo(value, 1)}%`,
    /** 3,967 m² */
    squareMetres,
    /** 1,200 pyeong */
    pyeong,
    /** m² below a hectare, then ha */
    area,
    /** 0.2 ha: in the unit of the whole, for a column of its parts */
    areaWithin(partM2: number, wholeM2: number) {
      if (wholeM2 < HECTARE_M2) return squareMetres(partM2);
      const decimals = hectareDecimals(wholeM2);
      const figure = formatNumber(fromM2(partM2, 'ha'), decimals);
      return partM2 > 0 && Number(figure) === 0
        ? `< ${formatNumber(10 ** -decimals, decimals)} ha`
        : `${figure} ha`;
    },
    /** 318.4 ha · 963,156 pyeong */
    areaWithPyeong: (areaM2: number) => `${area(areaM2)} · ${pyeong(areaM2)}`,
    /** 3,967 m² · 1,200 pyeong: one parcel, never rounded to hectares */
    parcelArea: (areaM2: number) => `${squareMetres(areaM2)} · ${pyeong(areaM2)}`,
    /** 193.4 of 309.9 ha */
    areaOf: (partM2: number, wholeM2: number) =>
      (wholeM2 < HECTARE_M2 ? upTo(partM2, 2) : partOf(partM2, wholeM2, 'ha', hectareDecimals(wholeM2))) +
      words.of +
      area(wholeM2),
    /** 585,032 of 937,443 pyeong */
    pyeongOf: (partM2: number, wholeM2: number) =>
      partOf(partM2, wholeM2, 'pyeong', 0) + words.of + pyeong(wholeM2),
    /** 40 m, 1.2 km */
    distance: (metres: number) =>
      metres < 995 ? `${Math.round(metres / 10) * 10} m` : `${formatNumber(metres / 1000, 1)} km`,
    /** 14 Jul 2027, from `YYYY-MM-DD` */
    day,
    /** 14 Jul */
    shortDay,
    /** 14 – 16 Jul 2027, without the year if it is that of `today` */
    dayRange(first: string, last: string, today = '') {
      const year = first.slice(0, 4);
      if (!last.startsWith(year)) return `${day(first)} – ${day(last)}`;
      const [from, to] = last.startsWith(first.slice(0, 7))
        ? words.withinMonth
        : [words.shortDay, words.shortDay];
      const days =
        first === last ? shortDay(first) : `${dayjs(first).format(from)} – ${dayjs(last).format(to)}`;
      return today.startsWith(year) ? days : words.inYear(days, year);
    },
    /** 14 Jul 2027 06:12, Korean time */
    dayAndClock: (instant: Instant) => `${day(koreanDay(instant))} ${clock(instant)}`,
    /** 06:12 if it was today, else 14 Jul 06:12 */
    moment(instant: Instant, now: Instant = Date.now()) {
      const itsDay = koreanDay(instant);
      return itsDay === koreanDay(now) ? clock(instant) : `${shortDay(itsDay)} ${clock(instant)}`;
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

export const formats: Record<Language, Format> = { en: createFormat('en'), ko: createFormat('ko') };
