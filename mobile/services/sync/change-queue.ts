import { DAY_MS, limits, workStateOf, type ChangeOutcome, type ServerStamp } from '@pestwork/core';
import type { ChangeStore, SavedChange } from '@/storage/change-store';
import { createTurns } from '@/storage/in-turn';
import { idOf, isPending, withFollowers } from './chains';

const KEEP_APPLIED_MS = 7 * DAY_MS;

// A change that keeps failing travels in ever smaller company, so that it is flagged alone.
const BATCH_SIZE_BY_ATTEMPTS = [limits.changesPerBatch, 25, 5, 1, 1];
export const MOST_ATTEMPTS = BATCH_SIZE_BY_ATTEMPTS.length;

export type NewChange = Omit<SavedChange, 'sequence' | 'state' | 'attempts' | 'neverSent' | 'outcome'>;

type Revision = (change: SavedChange) => Partial<SavedChange> | false | undefined;

const backToWaiting = { state: 'waiting', attempts: 0, outcome: undefined } as const;

/** One account's saved changes, in tap order. Every step takes its turn, and storage is written first. */
export class ChangeQueue {
  changes: readonly SavedChange[] = [];

  private readonly inTurn = createTurns();

  constructor(
    private readonly store: ChangeStore,
    private readonly onChange: (changes: readonly SavedChange[]) => void,
  ) {}

  async load() {
    this.publish(await this.store.readAll());
    await this.dropReplaced();
  }

  /** `plan` runs in turn, so the second of two quick taps sees the first. */
  add<Plan extends { changes: NewChange[] }>(plan: () => Plan): Promise<Plan> {
    return this.inTurn(async () => {
      const planned = plan();
      if (planned.changes.length === 0) return planned;
      const first = (this.changes.at(-1)?.sequence ?? 0) + 1;
      const added = planned.changes.map((change, at): SavedChange => ({
        ...change,
        ...backToWaiting,
        sequence: first + at,
        neverSent: true,
      }));
      await this.store.add(added);
      this.publish([...this.changes, ...added]);
      await this.dropReplaced();
      return planned;
    });
  }

  /** Takes back one tap and what followed it on that parcel. False once it may have reached the server. */
  withdraw(actionId: string) {
    return this.inTurn(async () => {
      const tapId = this.changes.find((change) => idOf(change) === actionId)?.tapId;
      const taken = withFollowers(this.changes, (change) => change.tapId === tapId);
      if (taken.length === 0 || !taken.every((change) => change.neverSent)) return false;
      await this.drop(taken);
      return true;
    });
  }

  /** Gives up a flagged, stranded or refused change, with its followers. */
  discard(actionId: string) {
    const isStuck = ({ state }: SavedChange) => state !== 'waiting' && state !== 'applied';
    return this.inTurn(() =>
      this.drop(withFollowers(this.changes, (change) => idOf(change) === actionId && isStuck(change))),
    );
  }

  /** One flagged change, or all of them. */
  unflag(actionId?: string) {
    return this.revise(
      (change) => change.state === 'flagged' && (actionId ?? idOf(change)) === idOf(change) && backToWaiting,
    );
  }

  /** The next changes to send: in tap order, of one project, and none from behind a flagged change. */
  nextBatch(): SavedChange[] {
    const held = new Set(
      withFollowers(this.changes, ({ state }) => state === 'flagged' || state === 'stranded'),
    );
    const ready = this.changes.filter((change) => change.state === 'waiting' && !held.has(change));
    const [first] = ready;
    if (!first) return [];
    return ready
      .filter(({ projectId }) => projectId === first.projectId)
      .slice(0, BATCH_SIZE_BY_ATTEMPTS[first.attempts] ?? 1);
  }

  /** The next batch, which from now on cannot be withdrawn. */
  takeBatch() {
    return this.inTurn(async () => {
      const batch = this.nextBatch();
      const firstTime = new Set(batch.filter((change) => change.neverSent));
      if (firstTime.size === 0) return batch;
      await this.store.markSent([...firstTime]);
      this.publish(
        this.changes.map((change) => (firstTime.has(change) ? { ...change, neverSent: false } : change)),
      );
      return batch;
    });
  }

  settle(outcomes: readonly ChangeOutcome[], { databaseId, serverTime }: ServerStamp) {
    const byId = new Map(outcomes.map((outcome) => [outcome.actionId, outcome]));
    return this.revise((change) => {
      const answer = byId.get(idOf(change));
      if (!answer) return false;
      const { refusal, parcel } = answer;
      return {
        state: refusal ? 'refused' : 'applied',
        outcome: { refusal, work: parcel && workStateOf(parcel), databaseId, at: serverTime },
      };
    });
  }

  countFailure(batch: readonly SavedChange[]) {
    const ids = new Set(batch.map(idOf));
    return this.revise((change) => {
      if (change.state !== 'waiting' || !ids.has(idOf(change))) return false;
      // Only a change that failed alone is known to be the one at fault.
      const attempts =
        batch.length === 1 ? change.attempts + 1 : Math.min(change.attempts + 1, MOST_ATTEMPTS - 1);
      return { attempts, state: attempts >= MOST_ATTEMPTS ? 'flagged' : 'waiting' };
    });
  }

  strand(projectId: string) {
    return this.revise(
      (change) => change.projectId === projectId && isPending(change) && { state: 'stranded' },
    );
  }

  /** For a member who has been let back in. */
  unstrand(projectIds: readonly string[]) {
    return this.revise(
      ({ state, projectId }) => state === 'stranded' && projectIds.includes(projectId) && backToWaiting,
    );
  }

  /** Queues acknowledged changes again, which their ids make safe. */
  resendApplied(mayBeLost: (change: SavedChange) => boolean) {
    return this.revise((change) => change.state === 'applied' && mayBeLost(change) && backToWaiting);
  }

  forgetOldApplied(serverNowMs: number) {
    const isOld = ({ state, outcome }: SavedChange) =>
      state === 'applied' && outcome && serverNowMs - Date.parse(outcome.at) > KEEP_APPLIED_MS;
    return this.inTurn(() => this.drop(this.changes.filter(isOld)));
  }

  /** A retry is saved before the refused changes are removed; this finishes the job, after a kill too. */
  private dropReplaced() {
    const replaced = new Set(this.changes.flatMap((change) => change.replaces ?? []));
    return this.drop(this.changes.filter((change) => replaced.has(idOf(change))));
  }

  private async drop(changes: readonly SavedChange[]) {
    if (changes.length === 0) return;
    await this.store.remove(changes);
    const dropped = new Set(changes);
    this.publish(this.changes.filter((change) => !dropped.has(change)));
  }

  private revise(revision: Revision) {
    return this.inTurn(async () => {
      const next = this.changes.map((change) => {
        const fields = revision(change);
        return fields ? { ...change, ...fields } : change;
      });
      const revised = next.filter((change, at) => change !== this.changes[at]);
      if (revised.length === 0) return;
      await this.store.update(revised);
      this.publish(next);
    });
  }

  private publish(changes: SavedChange[]) {
    this.changes = Object.freeze(changes);
    this.onChange(this.changes);
  }
}
