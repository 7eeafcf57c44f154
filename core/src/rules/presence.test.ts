import { expect, test } from 'vitest';
import { isPresent } from './presence';

test('a member is present until their position is more than two minutes old', () => {
  const seen = '2027-07-14T00:00:00.000Z';
  expect(isPresent(seen, Date.parse('2027-07-14T00:02:00.000Z'))).toBe(true);
  expect(isPresent(seen, Date.parse('2027-07-14T00:02:00.001Z'))).toBe(false);
});
