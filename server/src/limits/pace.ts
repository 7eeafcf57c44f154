import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { dayEnd, fairShares, koreanDay } from '@pestwork/core';
import { createLines, createTurnstile } from './turns';

/** From this size, making or parsing JSON holds up every other request for a time that adds up. */
export const BULKY_BYTES = 256 * 1024;
const BODY_BYTES_PER_MS = 4000;
const REPLY_BYTES_PER_MS = 20_000;
const BULKY_FOR_MS = 1000;
const REQUESTS_PER_TURN = 8;

/** A burst from one sender is started a few requests at a time, so that others' requests go in between. */
export function createBurstPace() {
  const letIn = createTurnstile({ atOnce: REQUESTS_PER_TURN });
  return (sender: string) => letIn(sender, nextTurn);
}

/** Bulky bodies that come in a stream are parsed at a pace that leaves time for everyone else. */
export function createBodyPace() {
  const letIn = createTurnstile({
    atOnce: 1,
    full: { at: fairShares.heavyJobsPerAccount, refusal: 'too_many_jobs' },
  });
  return (sender: string, bytes: number) => letIn(sender, () => sleep(bytes / BODY_BYTES_PER_MS));
}

/** After a bulky reply, its reader's next ones are made one at a time, with a pause if they came together. */
export function createReplyPace() {
  const inLine = createLines({ atOnce: 1 });
  const firstReplies = new Map<string, Promise<unknown>>();
  const bulkyReaders = new Map<string, { bytes: number; madeAt: number; expiry: NodeJS.Timeout }>();

  async function makeAndWeigh(reader: string, make: () => Promise<string>) {
    const reply = await make();
    if (reply.length >= BULKY_BYTES) {
      clearTimeout(bulkyReaders.get(reader)?.expiry);
      const expiry = setTimeout(() => bulkyReaders.delete(reader), BULKY_FOR_MS).unref();
      bulkyReaders.set(reader, { bytes: reply.length, madeAt: performance.now(), expiry });
    }
    return reply;
  }

  function makeFirst(reader: string, make: () => Promise<string>) {
    const reply = makeAndWeigh(reader, make);
    const forget = () => firstReplies.delete(reader);
    firstReplies.set(reader, reply.then(forget, forget));
    return reply;
  }

  return async (reader: string, make: () => Promise<string>) => {
    if (!bulkyReaders.has(reader) && !firstReplies.has(reader)) return makeFirst(reader, make);
    const askedAt = performance.now();
    // The first of a burst shows whether the rest are bulky.
    await firstReplies.get(reader);
    if (!bulkyReaders.has(reader)) return makeAndWeigh(reader, make);
    return inLine(reader, async () => {
      const last = bulkyReaders.get(reader);
      if (last && last.madeAt > askedAt) await sleep(last.bytes / REPLY_BYTES_PER_MS);
      return makeAndWeigh(reader, make);
    });
  };
}

/** Bounds what an account adds to the log, which no quota may refuse for good: tomorrow it goes through. */
export function createDailyAllowance() {
  const sent = new Map<string, number>();
  let todayEndsMs = 0;
  return (userId: string, bytes: number, nowMs: number) => {
    if (nowMs >= todayEndsMs) {
      sent.clear();
      todayEndsMs = Date.parse(dayEnd(koreanDay(new Date(nowMs).toISOString())));
    }
    const total = (sent.get(userId) ?? 0) + bytes;
    sent.set(userId, total);
    return total <= fairShares.sentMbPerAccountADay * 1_000_000;
  };
}
