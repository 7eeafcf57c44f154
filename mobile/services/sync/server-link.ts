import { Refusal, serverStampSchema, type ServerStamp } from '@pestwork/core';
import type { StoredDocument } from '@/storage/document';
import { callByName, clientFrom, Unreachable, type AnyCall, type ApiClient } from '../api/api-client';

export interface LinkState {
  /** False only after a failed request or a hint from the phone; any answer sets it again. */
  reachable: boolean;
  lastSyncedAt: string | null;
}

export interface LinkMemory {
  clockOffsetMs: number;
  lastSyncedAt: string | null;
}

export interface LinkListener {
  changed(state: LinkState): void;
  /** The server is back, or answers from another database than before. */
  reconnected(): void;
  signedOut(): void;
  accessLost(projectId: string): void;
}

const FRESH_CONTACT_MS = 15_000;
// A slower round trip says too little about when the server read its clock.
const MOST_ROUND_TRIP_MS = 10_000;
const CLOCK_NOISE_MS = 2000;
const REMEMBER_EVERY_MS = 60_000;

/** Watches every request of one account, and learns from the answers: reachability, the clock, lost access. */
export class ServerLink {
  readonly api: ApiClient;
  databaseId: string | null = null;

  private state: LinkState = { reachable: true, lastSyncedAt: null };
  private clockOffsetMs = 0;
  private remembered: LinkMemory = { clockOffsetMs: 0, lastSyncedAt: null };
  private lastContactMs = -Infinity;

  constructor(
    api: ApiClient,
    private readonly phoneNow: () => number,
    private readonly memory: StoredDocument<LinkMemory>,
    private readonly listener: LinkListener,
  ) {
    this.api = clientFrom((name, call) => this.watch(call, () => callByName(api, name, call)));
  }

  async load() {
    this.remembered = (await this.memory.read()) ?? this.remembered;
    this.clockOffsetMs = this.remembered.clockOffsetMs;
    this.setState({ lastSyncedAt: this.remembered.lastSyncedAt });
  }

  /** The server's time, as well as this phone knows it. */
  now = () => this.phoneNow() + this.clockOffsetMs;

  get reachable() {
    return this.state.reachable;
  }

  get hasFreshContact() {
    return this.reachable && Math.abs(this.phoneNow() - this.lastContactMs) < FRESH_CONTACT_MS;
  }

  markUnreachable() {
    this.setState({ reachable: false });
  }

  probe() {
    return this.api.checkHealth({}).then(
      () => true,
      () => false,
    );
  }

  async watch<T>(call: AnyCall, request: () => Promise<T>): Promise<T> {
    const sentMs = this.phoneNow();
    try {
      const reply = await request();
      this.noteAnswer(serverStampSchema.safeParse(reply).data, sentMs);
      return reply;
    } catch (error) {
      if (error instanceof Unreachable) this.markUnreachable();
      if (error instanceof Refusal) this.noteRefusal(error, call);
      throw error;
    }
  }

  private noteRefusal({ code }: Refusal, { projectId }: AnyCall) {
    this.setState({ reachable: true });
    if (code === 'not_signed_in') this.listener.signedOut();
    if (code === 'not_member' && typeof projectId === 'string') this.listener.accessLost(projectId);
  }

  private noteAnswer(stamp: ServerStamp | undefined, sentMs: number) {
    const isNews = !this.reachable || (stamp && stamp.databaseId !== this.databaseId);
    if (stamp) this.learn(stamp, sentMs);
    this.setState({ reachable: true, lastSyncedAt: stamp?.serverTime ?? this.state.lastSyncedAt });
    if (isNews) this.listener.reconnected();
  }

  private learn({ serverTime, databaseId }: ServerStamp, sentMs: number) {
    this.databaseId = databaseId;
    this.lastContactMs = this.phoneNow();
    const serverMs = Date.parse(serverTime);
    if (Math.abs(this.lastContactMs - sentMs) <= MOST_ROUND_TRIP_MS) {
      this.clockOffsetMs = Math.round(serverMs - (sentMs + this.lastContactMs) / 2);
    }

    const { clockOffsetMs, lastSyncedAt } = this.remembered;
    const isOld = !lastSyncedAt || Math.abs(serverMs - Date.parse(lastSyncedAt)) > REMEMBER_EVERY_MS;
    if (isOld || Math.abs(clockOffsetMs - this.clockOffsetMs) > CLOCK_NOISE_MS) {
      this.remembered = { clockOffsetMs: this.clockOffsetMs, lastSyncedAt: serverTime };
      void this.memory.write(this.remembered);
    }
  }

  private setState(change: Partial<LinkState>) {
    const next = { ...this.state, ...change };
    if (next.reachable === this.state.reachable && next.lastSyncedAt === this.state.lastSyncedAt) return;
    this.state = next;
    this.listener.changed(next);
  }
}
