import type { LinkMemory } from '@/storage/document-kinds';
import type { AppServices } from '../app-services';

// A slower round trip says too little about when the server read its clock.
const MOST_ROUND_TRIP_MS = 10_000;
const NOISE_MS = 2000;
const REMEMBER_EVERY_MS = 60_000;

/** A clock that is further out than this is wrong, not merely inexact. */
export const WRONG_CLOCK_MS = 2 * 60_000;

/** The server's time: the phone's clock plus the offset last learned, which follows when that clock is set. */
export class ServerClock {
  private offsetMs = 0;
  private remembered: LinkMemory = { clockOffsetMs: 0, lastSyncedAt: null };
  private lead: number;

  constructor(
    private readonly phone: Pick<AppServices, 'now' | 'steadyNow'>,
    private readonly remember: (memory: LinkMemory) => void,
  ) {
    this.lead = phone.now() - phone.steadyNow();
  }

  recall(memory: LinkMemory) {
    this.remembered = memory;
    // Time does not run backwards, so a fast clock was put right while the app was closed.
    const wasPutRight =
      this.phone.now() + memory.clockOffsetMs < Date.parse(memory.lastSyncedAt ?? '') - WRONG_CLOCK_MS;
    this.offsetMs = wasPutRight ? 0 : memory.clockOffsetMs;
  }

  now() {
    this.followJump();
    return this.phone.now() + this.offsetMs;
  }

  learn(serverTime: string, roundTripMs: number) {
    this.followJump();
    if (Math.abs(roundTripMs) <= MOST_ROUND_TRIP_MS) {
      this.offsetMs = Math.round(Date.parse(serverTime) + roundTripMs / 2 - this.phone.now());
    }
    this.keep(serverTime);
  }

  /** A jump forward may be a sleep, so it counts as setting the clock only when it cancels the offset. */
  private followJump() {
    const lead = this.phone.now() - this.phone.steadyNow();
    const jump = Math.round(lead - this.lead);
    this.lead = lead;
    if (jump > -NOISE_MS && Math.abs(jump - this.offsetMs) >= this.offsetMs / 100) return;
    this.offsetMs -= jump;
    this.keep(this.remembered.lastSyncedAt);
  }

  private keep(lastSyncedAt: string | null) {
    const before = this.remembered;
    const age = Date.parse(lastSyncedAt ?? '') - Date.parse(before.lastSyncedAt ?? '');
    if (Math.abs(age) <= REMEMBER_EVERY_MS && Math.abs(before.clockOffsetMs - this.offsetMs) <= NOISE_MS)
      return;
    this.remembered = { clockOffsetMs: this.offsetMs, lastSyncedAt };
    this.remember(this.remembered);
  }
}
