import type { KeyValueStore } from '@/storage/key-value';
import type { SecretStore } from '@/storage/session-vault';
import type { ApiClient, Credentials } from './api/api-client';
import type { HttpTransport } from './api/http-transport';

export type Wake = 'foreground' | 'network_found' | 'network_lost';

/** Everything that the store and the sync code take from the phone. Tests and the simulation pass their own. */
export interface AppServices {
  connect(credentials: Credentials): ApiClient;
  /** For workbooks, which are not part of `ApiClient`. */
  openTransport(credentials: Credentials): HttpTransport;
  keyValue: KeyValueStore;
  secrets: SecretStore;
  newId(): string;
  now(): number;
  random(): number;
  /** Returns a function that cancels it. */
  schedule(task: () => void, delayMs: number): () => void;
  /** Runs `task` once what has just changed is on the screen. */
  afterPaint(task: () => void): void;
  /** Returns a function that stops watching. */
  watchWakes(listener: (wake: Wake) => void): () => void;
}
