const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Schedules a callback with exponential backoff and jitter. */
export class RetryTimer {
  private attemptCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  scheduleRetry(callback: () => void): void {
    clearTimeout(this.timer);
    const maxDelayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** this.attemptCount);
    this.attemptCount += 1;
    this.timer = setTimeout(callback, maxDelayMs * (0.5 + Math.random() / 2));
  }

  resetBackoff(): void {
    clearTimeout(this.timer);
    this.attemptCount = 0;
  }
}
