import { describe, expect, test } from 'vitest';
import { isTransition, moveObstacle, needsReason, pathObstacle, sheetPath, statuses } from './transitions';

const anyoneMay = [
  'pending → in_progress',
  'pending → completed',
  'pending → excluded',
  'in_progress → completed',
  'in_progress → interrupted',
  'interrupted → in_progress',
  'interrupted → completed',
];
const onlyOwnerMay = ['completed → pending', 'excluded → pending'];

const owner = { userId: 'lead', role: 'owner' };
const pilot = { userId: 'pilot', role: 'member' };

describe.each(statuses.flatMap((from) => statuses.map((to) => [from, to])))('%s → %s', (from, to) => {
  const move = `${from} → ${to}`;
  const isLegal = [...anyoneMay, ...onlyOwnerMay].includes(move);
  const obstacleFor = (actor, assigneeId) => moveObstacle({ status: from, assigneeId }, to, actor);

  test('follows the table for the owner, whoever is assigned', () => {
    expect(isTransition(from, to)).toBe(isLegal);
    for (const assigneeId of [null, 'lead', 'pilot']) {
      expect(obstacleFor(owner, assigneeId)).toBe(isLegal ? null : 'illegal_transition');
    }
  });

  test("is open to a member on their own and unassigned parcels, and never on another's", () => {
    const refusal = isLegal ? 'owner_only' : 'illegal_transition';
    const expected = anyoneMay.includes(move) ? null : refusal;
    expect([obstacleFor(pilot, 'pilot'), obstacleFor(pilot, null)]).toEqual([expected, expected]);
    expect(obstacleFor(pilot, 'lead')).toBe('not_assignee');
  });
});

test('interrupting and excluding need a reason', () => {
  expect(statuses.filter(needsReason)).toEqual(['interrupted', 'excluded']);
});

test("a pending parcel's sheet interrupts it in two legal steps", () => {
  const parcel = { status: 'pending', assigneeId: 'pilot' };
  expect(sheetPath('pending', 'interrupted')).toEqual(['in_progress', 'interrupted']);
  expect(pathObstacle(parcel, sheetPath('pending', 'interrupted'), pilot)).toBeNull();
  expect(sheetPath('in_progress', 'interrupted')).toEqual(['interrupted']);
});

test('a path is judged from where each step leaves the parcel', () => {
  const parcel = { status: 'pending', assigneeId: null };
  expect(pathObstacle(parcel, ['in_progress', 'excluded'], owner)).toBe('illegal_transition');
  expect(pathObstacle(parcel, ['completed', 'pending'], pilot)).toBe('owner_only');
});
