import type { Clock } from '@/lib/services/clock';

/** Issues timestamps above every one seen, so a slow phone clock cannot make a new edit lose. */
export class WriteClock {
  latestMs = 0;

  constructor(private readonly clock: Clock) {}

  observeTimestamp(timestampMs: number): void {
    this.latestMs = Math.max(this.latestMs, timestampMs);
  }

  issueTimestamp(): string {
    this.latestMs = Math.max(this.clock.getNowMs(), this.latestMs + 1);
    return new Date(this.latestMs).toISOString();
  }
}
