import { describe, expect, it } from 'vitest';
import { batched } from './batched';
import { StorageFailure } from './database';

describe('batched', () => {
  const database = {};

  function doubling(onBatch = () => {}, weightOf) {
    const batches = [];
    const double = batched(async (_, numbers, lane) => {
      batches.push(numbers);
      await onBatch(numbers, lane);
      return numbers.map((number) => number * 2);
    }, weightOf);
    return { batches, double: (number, lane) => double(database, number, lane) };
  }

  it('shares a run among calls made together, but never one that had started before a call', async () => {
    let late;
    const { batches, double } = doubling(() => void (late ??= [double(3), double(4)]));

    expect(await Promise.all([double(1), double(2)])).toEqual([2, 4]);
    expect(await Promise.all(late)).toEqual([6, 8]);
    expect(batches.map(String)).toEqual(['1,2', '3,4']);
  });

  it('takes heavy calls one at a time, and light ones ahead of those that wait', async () => {
    const { batches, double } = doubling(undefined, (number) => number);
    await Promise.all([100, 101, 102, 2, 1].map((number) => double(number)));
    expect(batches.map(String)).toEqual(['100,2,1', '101', '102']);
  });

  it.each([
    ['only the item at fault', new Error('a bug'), ['fulfilled', 'rejected', 'fulfilled']],
    ['all at once when storage fails', new StorageFailure(new Error('full')), Array(3).fill('rejected')],
  ])('fails %s', async (_, error, fates) => {
    const { double } = doubling((numbers) => numbers.includes(2) && Promise.reject(error));
    const results = await Promise.allSettled([1, 2, 3].map((number) => double(number)));
    expect(results.map(({ status }) => status)).toEqual(fates);
  });

  it('lets other calls pass a lane that is stuck', async () => {
    const { double } = doubling((_, lane) => lane && new Promise(() => {}));
    void double(1, 'stuck');
    expect(await double(2)).toBe(4);
  });
});
