import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { areaField, dayField, emailField, optionalText, parcelLatField, requiredText } from './fields';
import { endpoints } from './index';
import { newProjectSchema } from './projects';

const problemsOf = (schema, input) => schema.safeParse(input).error?.issues.map(({ message }) => message);

describe('text', () => {
  const reason = requiredText(200);

  test('is trimmed and composed', () => {
    expect(reason.parse(`\u3000 ${'강풍'.normalize('NFD')}\n`)).toBe('강풍');
  });

  test.each(['a', '🐝', '한'.normalize('NFD')])('is counted in code points of %s', (letter) => {
    expect(problemsOf(reason, letter.repeat(200))).toBeUndefined();
    expect(problemsOf(reason, letter.repeat(201))).toEqual(['too_long:200']);
  });

  test.each([undefined, null, '', '  \t'])('%j is missing', (blank) => {
    expect(problemsOf(reason, blank)).toEqual(['required']);
  });

  test.each(['a\u0000b', 'a\u001Bb', 'half \uD83D'])('%j cannot be stored', (text) => {
    expect(problemsOf(reason, text)).toEqual(['bad_characters']);
  });

  test('optional text tells cleared from left out', () => {
    const parsed = [' ', null, undefined, ' 벼 '].map((value) => optionalText(10).parse(value));
    expect(parsed).toEqual([null, null, undefined, '벼']);
  });

  test('what is accepted is accepted again unchanged, as when a form and then the server parse it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 20 }), (typed) => {
        const first = reason.safeParse(typed);
        fc.pre(first.success);
        expect(reason.parse(first.data)).toBe(first.data);
      }),
      { seed: 13, numRuns: 1000 },
    );
  });
});

test('an e-mail address is lower-cased', () => {
  expect(emailField.parse(' Kim@Farm.Example ')).toBe('kim@farm.example');
});

test.each([
  [emailField, 'kim@farm', 'not_email'],
  [dayField, '2027-02-29', 'not_date'],
  [dayField, '0027-07-14', 'not_date'],
  [dayField, '', 'required'],
  [areaField, 0, 'not_positive'],
  [areaField, 0.004, 'not_positive'],
  [areaField, NaN, 'not_number'],
  [areaField, '12', 'not_number'],
  [areaField, 1e9, 'too_big:100000000'],
  [parcelLatField, 127, 'latitude_range'],
])('bad value %# names its problem first', (schema, input, problem) => {
  expect(problemsOf(schema, input)[0]).toBe(problem);
});

test('dates out of order are reported together with the other problems of a form', () => {
  const project = { name: '', type: 'joint', startDate: '2027-07-14', endDate: '2027-07-13' };
  expect(problemsOf(newProjectSchema, project)).toEqual(['required', 'end_before_start']);
  expect(problemsOf(newProjectSchema, { ...project, name: 'July', endDate: '2027-07-14' })).toBeUndefined();
});

test('no request schema throws, whatever it is given', () => {
  const schemas = Object.values(endpoints).flatMap(({ body, query }) => body ?? query ?? []);
  fc.assert(
    fc.property(fc.constantFrom(...schemas), fc.jsonValue(), (schema, value) => {
      const inEveryField = Object.fromEntries(Object.keys(schema.shape).map((field) => [field, value]));
      expect(() => [schema.safeParse(value), schema.safeParse(inEveryField)]).not.toThrow();
    }),
    { seed: 17, numRuns: 1000, examples: schemas.map((schema) => [schema, { toString: '' }]) },
  );
});
