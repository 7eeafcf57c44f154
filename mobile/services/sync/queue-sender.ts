import { Refusal } from '@pestwork/core';
import type { SavedChange } from '@/storage/change-store';
import type { AppServices } from '../app-services';
import type { ChangeQueue } from './change-queue';
import type { ServerLink } from './server-link';

const FIRST_BACKOFF_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

/** Empties the queue whenever the server can be reached, and keeps looking when it cannot. */
export class QueueSender {
  private running: Promise<void> | null = null;
  private askedAgain = false;
  private failedRuns = 0;
  private stopped = false;
  private cancelTimer = () => {};

  constructor(
    private readonly queue: ChangeQueue,
    private readonly link: ServerLink,
    private readonly services: Pick<AppServices, 'schedule' | 'random'>,
    private readonly onAnswered: (projectId: string) => void,
  ) {}

  /** Resolves when the queue is empty or has to wait. Never rejects. */
  flush(): Promise<void> {
    this.askedAgain = true;
    return (this.running ??= this.run());
  }

  stop() {
    this.stopped = true;
    this.cancelTimer();
  }

  private async run() {
    this.cancelTimer();
    let drained = true;
    // After a failure the timer decides, whoever has asked meanwhile: five attempts must take a while.
    while (drained && this.askedAgain) {
      this.askedAgain = false;
      drained = await this.drain().catch(() => false);
    }
    this.running = null;
    this.failedRuns = drained ? 0 : this.failedRuns + 1;
    if (!this.stopped) this.cancelTimer = this.services.schedule(() => void this.flush(), this.nextWaitMs());
  }

  private nextWaitMs() {
    const backoff = this.failedRuns === 0 ? Infinity : FIRST_BACKOFF_MS * 2 ** (this.failedRuns - 1);
    return Math.min(backoff, LONGEST_WAIT_MS) * (0.5 + this.services.random() / 2);
  }

  private async drain(): Promise<boolean> {
    const { link, queue } = this;
    while (!this.stopped) {
      // Asking first keeps a change withdrawable while there is no signal.
      const mustAsk = !link.reachable || (!link.hasFreshContact && queue.nextBatch().length > 0);
      if (mustAsk && !(await link.probe())) return false;

      const { databaseId } = link;
      if (databaseId === null) return true;
      await queue.resendApplied(({ outcome }) => outcome?.databaseId !== databaseId);

      const batch = await queue.takeBatch();
      const [first] = batch;
      if (!first) break;
      if (!(await this.send(first.projectId, batch, databaseId))) return false;
    }
    if (!this.stopped && link.hasFreshContact) await queue.forgetOldApplied(link.now());
    return true;
  }

  /** Answers whether to go on. */
  private async send(projectId: string, batch: SavedChange[], databaseId: string) {
    const changes = batch.map((change) => change.payload);
    try {
      const reply = await this.link.api.sendChanges({ projectId, body: { databaseId, changes } });
      // A restored database applies nothing until the changes that it lost are back at the head of the queue.
      if (this.stopped || reply.databaseId !== databaseId) return true;
      if (reply.outcomes.length !== batch.length) throw new Error('The server left changes unanswered.');
      await this.queue.settle(reply.outcomes, reply);
      this.failedRuns = 0;
      this.onAnswered(projectId);
      return true;
    } catch (error) {
      const code = error instanceof Refusal ? error.code : null;
      if (code === 'not_member') return true;
      const isExcused = code === 'not_signed_in' || code === 'too_many_tries';
      if (!isExcused && (await this.link.probe()) && !this.stopped) await this.queue.countFailure(batch);
      return false;
    }
  }
}
