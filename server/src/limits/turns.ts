import { Refusal, type RefusalCode } from '@pestwork/core';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Client } from './client';

interface LineRules {
  atOnce: number;
  /** The most jobs in one line, running or waiting, and the answer to one more. */
  full?: { at: number; refusal: RefusalCode };
}

/**
 * A line for each key. Put in front of a limit that all keys share, it makes them take turns:
 * however many jobs one key sends, only `atOnce` of them stand ahead of another's.
 */
export function createLines({ atOnce, full }: LineRules) {
  const lines = new Map<string, { limit: LimitFunction; jobs: number }>();

  return async <Result>(key: string, work: () => Promise<Result>) => {
    const line = lines.get(key) ?? { limit: pLimit(atOnce), jobs: 0 };
    if (full && line.jobs >= full.at) throw new Refusal(full.refusal);
    lines.set(key, line);
    line.jobs++;
    try {
      return await line.limit(work);
    } finally {
      if (--line.jobs === 0) lines.delete(key);
    }
  };
}

/** Lets a key's jobs start in order. Each keeps its place for its `pause`, however long it runs. */
export function createTurnstile(rules: LineRules) {
  const inLine = createLines(rules);
  return (key: string, pause: () => Promise<void>) =>
    new Promise<void>((letIn, refuse) => {
      inLine(key, () => {
        letIn();
        return pause();
      }).catch(refuse);
    });
}

export function dropIfGone(client: Client) {
  if (client.hasGone()) throw new Refusal('invalid_input', { message: 'The connection was closed.' });
}
