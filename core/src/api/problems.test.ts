import { expect, test } from 'vitest';
import { parcelFieldsSchema } from './parcel-details';
import { assignmentSchema } from './parcels';
import { parseInput, problem, readProblem } from './problems';

function refusalOf(schema, input) {
  try {
    return parseInput(schema, input);
  } catch (refusal) {
    return refusal;
  }
}

test('a problem is read back with its limit', () => {
  expect(readProblem(problem('too_long', 200))).toEqual({ name: 'too_long', limit: 200 });
  expect(readProblem(problem('required'))).toEqual({ name: 'required' });
});

test.each(['Invalid input: expected string', 'constructor', ''])('%j is no problem of ours', (message) => {
  expect(readProblem(message)).toBeNull();
});

test('bad input is refused with each field and its cause', () => {
  const refusal = refusalOf(parcelFieldsSchema, { code: 'A'.repeat(65), areaM2: 0, lat: 36, lng: 127 });
  expect(refusal.status).toBe(400);
  expect(refusal.toReply().error).toEqual({
    code: 'invalid_input',
    message: 'code can have up to 64 characters; areaM2 must be greater than 0.',
    fields: { code: 'too_long:64', areaM2: 'not_positive' },
  });
});

test('a body that is no object is named as the body', () => {
  expect(Object.keys(refusalOf(parcelFieldsSchema, 'text').fields)).toEqual(['body']);
});

test('a refusal stays short however much is wrong', () => {
  const refusal = refusalOf(assignmentSchema, { assigneeId: null, parcelIds: Array(500).fill('?') });
  expect(Object.keys(refusal.fields)).toHaveLength(10);
});
