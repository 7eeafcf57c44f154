import { expect, test } from 'vitest';
import { JOIN_CODE_ALPHABET, joinLink, makeJoinCode, readJoinCode, tidyJoinCode } from './join-code';

test('a code has six characters, drawn from the whole alphabet, with no look-alikes', () => {
  expect(makeJoinCode(() => 0)).toBe('AAAAAA');
  expect(makeJoinCode((size) => size - 1)).toBe('999999');
  expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

test.each(['k7m2px', ' K7M 2PX\n', 'Ｋ７Ｍ　２ＰＸ'])('%j is typed for K7M2PX', (typed) => {
  expect(tidyJoinCode(typed)).toBe('K7M2PX');
});

test.each([
  'k7m 2px',
  joinLink('https://spray.example.com', 'K7M2PX'),
  'Join “SUMMER” with the code K7M2PX.\nhttps://spray.example.com/?join=K7M2PX',
  '[김팀장] [오전 6:10] 방제 작업 관리 앱에서 코드 K7M2PX(으)로 “7월 방제”에 참여하세요.',
])('%j holds the code K7M2PX', (text) => {
  expect(readJoinCode(text)).toBe('K7M2PX');
});

test.each(['Join “SUMMER” with the code K7M2PX', '/?join=K7M2PXA', '/?join=K7M2PX /?join=AAAAAA'])(
  '%j gives no code, since it would be a guess',
  (text) => {
    expect(readJoinCode(text)).not.toHaveLength(6);
  },
);
