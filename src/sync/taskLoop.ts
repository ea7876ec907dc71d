import { RetryTimer } from './retryTimer';

/** Runs a task on request, never concurrently, and retries it with backoff until it succeeds. */
export class TaskLoop {
  private currentRun: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
  private readonly retryTimer = new RetryTimer();

  /** runTask must report its own errors; the loop only retries. */
  constructor(private readonly runTask: () => Promise<void>) {}

  /** Resolves when a run that started after this call has ended. Never rejects. */
  requestRun(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isRequested = true;
    this.currentRun ??= this.runWhileRequested();
    return this.currentRun;
  }

  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.currentRun;
    this.retryTimer.resetBackoff();
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      try {
        await this.runTask();
        this.retryTimer.resetBackoff();
      } catch {
        this.retryTimer.scheduleRetry(() => this.requestRun());
      }
    }
    this.currentRun = null;
  }
}
