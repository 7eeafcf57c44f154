import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS, koreanDay } from '../korean-time';
import {
  afterChange,
  isRefusedCompletion,
  judgeChange,
  settleWorkTime,
  untouchedWork,
} from './status-change';
import { needsReason, statuses } from '../transitions';

const pilot = { userId: 'pilot', role: 'member' };
const parcel = { id: 'p', code: 'A-001', areaM2: 3000, assigneeId: 'pilot', ...untouchedWork };
const NOW = '2027-07-14T00:00:00.000Z';

describe('judgeChange', () => {
  test.each([
    ['a legal change at the current version', {}, { version: 1, status: 'completed' }, null],
    ['an older version', { version: 2 }, { version: 1, status: 'completed' }, 'stale_version'],
    ['a guessed later version', {}, { version: 2, status: 'completed' }, 'stale_version'],
    ['the version before the transition', { version: 2 }, { version: 1, status: 'pending' }, 'stale_version'],
    [
      'pending to interrupted',
      {},
      { version: 1, status: 'interrupted', reason: 'wind' },
      'illegal_transition',
    ],
    ['a reassigned parcel', { assigneeId: 'other' }, { version: 1, status: 'completed' }, 'not_assignee'],
    ['an exclusion with no reason', {}, { version: 1, status: 'excluded', reason: null }, 'reason_required'],
  ])('judges %s', (_, stored, change, refusal) => {
    expect(judgeChange({ ...parcel, ...stored }, change, pilot)).toBe(refusal);
  });

  test.each([
    [{ version: 2 }, null],
    [{ version: 1 }, 'stale_version'],
    ['refused', 'predecessor_refused'],
    ['unknown', 'stale_version'],
  ])('a follower whose predecessor is %j gets %s, whatever version it carries', (fate, refusal) => {
    const started = { ...parcel, status: 'in_progress', version: 2 };
    for (const version of [1, 2]) {
      expect(judgeChange(started, { version, status: 'completed' }, pilot, fate)).toBe(refusal);
    }
  });
});

test('the owner hears of a completion that lost a race, and of no other refusal', () => {
  const raced = ['stale_version', 'not_assignee', 'predecessor_refused', 'not_found'];
  const codes = [...raced, 'illegal_transition', 'action_id_reused'];
  expect(codes.filter((code) => isRefusedCompletion({ status: 'completed' }, code))).toEqual(raced);
  expect(isRefusedCompletion({ status: 'in_progress' }, 'stale_version')).toBe(false);
});

describe('settleWorkTime', () => {
  const nowMs = Date.parse(NOW);

  test.each([0, 120_000, -90 * DAY_MS])('believes a tap %i ms from now', (offset) => {
    const workTime = new Date(nowMs + offset).toISOString();
    expect(settleWorkTime(workTime, nowMs)).toEqual({ workTime, timeAdjusted: false });
  });

  test.each([120_001, -90 * DAY_MS - 1, 365 * DAY_MS, -365 * DAY_MS])('replaces one %i ms away', (offset) => {
    const clientTime = new Date(nowMs + offset).toISOString();
    expect(settleWorkTime(clientTime, nowMs)).toEqual({ workTime: NOW, timeAdjusted: true });
  });

  test('stores a Korean dawn in UTC, on its Korean day', () => {
    const { workTime } = settleWorkTime('2027-07-14T05:30:00+09:00', nowMs);
    expect([workTime, koreanDay(workTime)]).toEqual(['2027-07-13T20:30:00.000Z', '2027-07-14']);
  });
});

describe('afterChange', () => {
  test('keeps the last note until a new one is written', () => {
    const noted = afterChange(parcel, { status: 'in_progress', note: 'gate locked' }, 'pilot', NOW);
    expect(afterChange(noted, { status: 'completed' }, 'pilot', NOW).note).toBe('gate locked');
    expect(afterChange(noted, { status: 'completed', note: 'done' }, 'pilot', NOW).note).toBe('done');
  });

  test('along any path, the reason and the completion belong to the current status alone', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...statuses), { minLength: 1 }), (path) => {
        const last = path.reduce(
          (held, status) => afterChange(held, { status, reason: 'wind', aircraftId: 'T40' }, 'pilot', NOW),
          parcel,
        );
        const done = path.at(-1) === 'completed';
        expect(last).toEqual({
          ...parcel,
          status: path.at(-1),
          version: 1 + path.length,
          statusReason: needsReason(last.status) ? 'wind' : null,
          completedAt: done ? NOW : null,
          completedBy: done ? 'pilot' : null,
          aircraftId: done ? 'T40' : null,
          updatedBy: 'pilot',
          updatedAt: NOW,
        });
      }),
      { seed: 3 },
    );
  });
});
