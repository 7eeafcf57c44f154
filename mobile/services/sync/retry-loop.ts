import type { AppServices } from '../app-services';

const FIRST_BACKOFF_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

/** Runs a task on request and on a timer, which backs off with jitter while the task fails. */
export class RetryLoop {
  private running: Promise<void> | null = null;
  private askedAgain = false;
  private failedRuns = 0;
  private stopped = false;
  private cancelTimer = () => {};

  constructor(
    private readonly task: () => Promise<void>,
    private readonly services: Pick<AppServices, 'schedule' | 'random'>,
  ) {}

  /** Resolves when the task is done or has to wait. Never rejects. */
  run(): Promise<void> {
    this.askedAgain = true;
    return (this.running ??= Promise.resolve().then(() => this.runUntilSettled()));
  }

  /** A run that fails after getting somewhere is soon tried again. */
  noteProgress() {
    this.failedRuns = 0;
  }

  stop() {
    this.stopped = true;
    this.cancelTimer();
  }

  private async runUntilSettled() {
    this.cancelTimer();
    try {
      while (this.askedAgain && !this.stopped) {
        this.askedAgain = false;
        await this.task();
      }
      this.failedRuns = 0;
    } catch {
      // The timer decides now, whoever has asked meanwhile: five attempts must take a while.
      this.failedRuns += 1;
    }
    this.running = null;
    if (!this.stopped) this.cancelTimer = this.services.schedule(() => void this.run(), this.nextWaitMs());
  }

  private nextWaitMs() {
    const backoff = this.failedRuns === 0 ? Infinity : FIRST_BACKOFF_MS * 2 ** (this.failedRuns - 1);
    return Math.min(backoff, LONGEST_WAIT_MS) * (0.5 + this.services.random() / 2);
  }
}
