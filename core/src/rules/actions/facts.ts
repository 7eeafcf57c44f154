import type { ChangeOutcome } from '../../api/changes';
import type { HistoryEntry } from '../../api/history';
import type { Parcel } from '../../api/parcels';
import type { RefusalCode } from '../../refusals';
import type { Actor, Status } from '../transitions';
import type { EntryDetails } from './kinds';
import type { WorkState } from './status-change';
import type { DecisionKind, DecisionState, WaitingEntry } from './to-decide';

/** What is kept of an action's first outcome, to answer its resends and its followers. */
export interface FirstAnswer {
  userId: string | null;
  parcelId: string;
  contentHash: string;
  refusal: RefusalCode | null;
  /** Null when the parcel was gone. */
  work: WorkState | null;
}

/** An answer that a restore has lost, as its receipt tells it. */
export interface LostAnswer {
  answeredAt: string;
  refusal: RefusalCode | null;
  fromStatus: Status | null;
  /** The version at which it left the parcel. */
  version: number;
  /** Whether the parcel has yet to reach that version, has passed through it, or has gone another way. */
  parcelIs: 'earlier' | 'later' | 'elsewhere';
}

/** Everything that the decision on one action rests on. */
export interface ActionFacts<Waiting extends WaitingEntry> {
  actor: Actor;
  sharesLocation: boolean;
  now: string;
  /** `contentOf(action)`, or a digest of it. */
  contentHash: string;
  parcel: Parcel | null;
  /** The code that the parcel had, if it was removed. */
  removedCode?: string | null;
  /** By action id. It holds at least this action's and its predecessor's, if they were answered. */
  answers: ReadonlyMap<string, FirstAnswer>;
  /** What waits for the owner on this parcel. */
  waiting: readonly Waiting[];
  lost?: LostAnswer;
}

export type ActionEntry = EntryDetails &
  WaitingEntry &
  Pick<HistoryEntry, 'parcelCode' | 'fromStatus' | 'lat' | 'lng' | 'timeAdjusted'> & { parcelId: string };

/** The outcome to send, and what to write before sending it. */
export interface ActionVerdict<Waiting> {
  outcome: ChangeOutcome;
  answer?: FirstAnswer;
  entry?: ActionEntry;
  /** The parcel, if it changed. */
  parcel?: Parcel;
  /** The entry goes before the owner, unless it is moot already. */
  filed?: { kind: DecisionKind; state: DecisionState };
  superseded?: Waiting[];
}
