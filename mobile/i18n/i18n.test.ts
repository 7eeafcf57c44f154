import { fieldProblems, problem, refusals } from '@pestwork/core';
import { i18n } from '.';
import { formats } from './format';
import en from './en.json';
import ko from './ko.json';
import { failureText, problemText } from './messages';

const leaves = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : leaves(value, `${prefix}${key}.`),
  );

const placeholders = (text) =>
  [...new Set(text.match(/{{\w+/g) ?? [])].filter((name) => name !== '{{count').sort();

describe('translations', () => {
  // Hermes has no Intl.PluralRules, so i18next asks for `_one` in Korean too.
  it('have the same keys and placeholders in both languages', () => {
    const outline = (tree) =>
      Object.fromEntries(leaves(tree).map(([key, text]) => [key, placeholders(text)]));
    expect(outline(ko)).toEqual(outline(en));
  });

  it('cover every refusal and field problem', () => {
    expect(Object.keys(en.failures)).toEqual(expect.arrayContaining(Object.keys(refusals)));
    expect(Object.keys(en.problems).sort()).toEqual(Object.keys(fieldProblems).sort());
  });

  it('state the same limits as the server does', () => {
    const figures = (text) => text.match(/\d[\d,]*\d/g) ?? [];
    for (const [code, [, message]] of Object.entries(refusals)) {
      expect([code, figures(en.failures[code]), figures(ko.failures[code])]).toEqual([
        code,
        figures(message),
        figures(message),
      ]);
    }
  });

  it('turn problems and failures into sentences', () => {
    const t = i18n.getFixedT('ko');
    expect(problemText(t, problem('too_long', 1000))).toBe('1,000자까지 입력할 수 있습니다.');
    expect(failureText(t, { code: 'from_a_newer_server', message: 'Not today.' })).toBe('Not today.');
  });

  it('leave a user’s text as it is', () => {
    const name = '<b>{{name}} & $t(common.back)';
    expect(i18n.getFixedT('en')('projects.greeting', { name })).toBe(`Hello, ${name}`);
  });
});

describe('formats', () => {
  it.each([
    [(f) => f.number(1234567), '1,234,567', '1,234,567'],
    [(f) => f.number(1200.5, 2), '1,200.5', '1,200.5'],
    [(f) => f.percent(0), '0%', '0%'],
    [(f) => f.percent(99.9), '99.9%', '99.9%'],
    [(f) => f.percent(100), '100%', '100%'],
    [(f) => f.parcelArea(3967), '3,967 m² · 1,200 pyeong', '3,967 m² · 1,200평'],
    [(f) => f.area(9999.99), '9,999.99 m²', '9,999.99 m²'],
    [(f) => f.area(12_345), '1.23 ha', '1.23 ha'],
    [(f) => f.areaOf(1_934_000, 3_099_000), '193.4 of 309.9 ha', '193.4 / 309.9 ha'],
    [(f) => f.areaOf(889_800, 890_100), '88.9 of 89.0 ha', '88.9 / 89.0 ha'],
    [(f) => f.areaOf(890_100, 890_100), '89.0 of 89.0 ha', '89.0 / 89.0 ha'],
    [(f) => f.areaWithin(2106, 3_000_000), '0.2 ha', '0.2 ha'],
    [(f) => f.areaWithin(300, 3_000_000), '< 0.1 ha', '< 0.1 ha'],
    [(f) => f.pyeongOf(3966, 3967), '1,199 of 1,200 pyeong', '1,199 / 1,200평'],
    [(f) => f.distance(43), '40 m', '40 m'],
    [(f) => f.distance(996), '1.0 km', '1.0 km'],
    [(f) => f.dayRange('2027-07-20', '2027-07-20'), '20 Jul 2027', '2027년 7월 20일'],
    [(f) => f.dayRange('2027-07-14', '2027-07-16'), '14 – 16 Jul 2027', '2027년 7월 14일 – 16일'],
    [(f) => f.dayRange('2027-07-14', '2027-07-16', '2027-01-07'), '14 – 16 Jul', '7월 14일 – 16일'],
    [(f) => f.dayRange('2027-07-30', '2027-08-02'), '30 Jul – 2 Aug 2027', '2027년 7월 30일 – 8월 2일'],
    [
      (f) => f.dayRange('2027-12-30', '2028-01-02'),
      '30 Dec 2027 – 2 Jan 2028',
      '2027년 12월 30일 – 2028년 1월 2일',
    ],
    [(f) => f.dayAndClock('2027-07-13T20:30:00Z'), '14 Jul 2027 05:30', '2027년 7월 14일 05:30'],
    [(f) => f.moment('2027-07-13T20:30:00Z', '2027-07-14T14:59:00Z'), '05:30', '05:30'],
    [(f) => f.moment('2027-07-13T20:30:00Z', '2027-07-14T15:00:00Z'), '14 Jul 05:30', '7월 14일 05:30'],
  ])('case %#', (write, english, korean) => {
    expect([write(formats.en), write(formats.ko)]).toEqual([english, korean]);
  });
});
