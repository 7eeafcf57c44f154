import type { KeyValueStore } from '@/storage/key-value';
import type { SecretStore } from '@/storage/session-vault';
import type { ApiClient, Credentials } from './api/api-client';

export type Wake = 'foreground' | 'background' | 'network_found' | 'network_lost';

/** A browser's other tabs use the same storage, with no lock, and their writes show here a moment later. */
export interface OtherTabs {
  watch(onWritten: () => void): void;
  /** Resolves once whatever they have written until now can be read here. */
  catchUp(): Promise<void>;
}

/** Everything that the store and the sync code take from the phone. Tests and the simulation pass their own. */
export interface AppServices {
  connect(credentials: Credentials): ApiClient;
  keyValue: KeyValueStore;
  secrets: SecretStore;
  /** Null where the app has its storage to itself. */
  otherTabs: OtherTabs | null;
  newId(): string;
  now(): number;
  /** Milliseconds that setting the clock does not move. They may stand still while the phone sleeps. */
  steadyNow(): number;
  random(): number;
  /** Returns a function that cancels it. */
  schedule(task: () => void, delayMs: number): () => void;
  /** Resolves once what has just changed has had time to reach the screen. */
  afterPaint(): Promise<void>;
  /** Returns a function that stops watching. */
  watchWakes(listener: (wake: Wake) => void): () => void;
}
