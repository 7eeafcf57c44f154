import { expect, test } from 'vitest';
import { queuedActionSchema } from '../../api/changes';
import { contentOf } from './kinds';

const tap = { actionId: 'a', parcelId: 'p', clientTime: '2027-07-14T09:00:00+09:00' };

test.each([
  [{ version: 1, status: 'completed' }, 'status_change'],
  [{ version: 1, status: 'completed', note: 'done' }, 'status_change'],
  [{ note: 'gate locked' }, 'note'],
  [{ version: 2, note: 'wrong paddy', kind: 'reset_request' }, 'reset_request'],
])('%j is a %s', (fields, kind) => {
  expect(queuedActionSchema.parse({ ...tap, ...fields }).kind).toBe(kind);
});

test("a status change has the content that 0.1.0's stored outcomes were hashed from", () => {
  const beside = { lat: 35.8, lng: 126.9, parcelCode: 'A-001', receipt: 'r' };
  const change = queuedActionSchema.parse({
    ...tap,
    ...beside,
    version: 1,
    status: 'excluded',
    reason: 'bees',
  });
  expect(contentOf(change)).toBe('["p",1,null,"excluded",1815523200000,"bees",null,null]');
});
