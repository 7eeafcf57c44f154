import { expect, test } from 'vitest';
import { JOIN_CODE_ALPHABET, makeJoinCode, tidyJoinCode } from './join-code';

test('a code has six characters, drawn from the whole alphabet, with no look-alikes', () => {
  expect(makeJoinCode(() => 0)).toBe('AAAAAA');
  expect(makeJoinCode((size) => size - 1)).toBe('999999');
  expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

test.each(['k7m2px', ' K7M 2PX\n', 'Ｋ７Ｍ　２ＰＸ'])('%j is typed for K7M2PX', (typed) => {
  expect(tidyJoinCode(typed)).toBe('K7M2PX');
});
