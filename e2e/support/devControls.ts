import type { SubscriptionStatus } from '@/lib/api/types';
import type { TestAccount } from './account';

export async function setSubscription(
  { client }: TestAccount,
  status: SubscriptionStatus,
): Promise<void> {
  await client.put('/dev/subscription', { status });
}

/** Runs a job with the server's clock at now, and resets the clock. */
export async function runJobAt({ client }: TestAccount, name: string, now: string): Promise<void> {
  await client.put('/dev/clock', { now });
  try {
    await client.post(`/dev/jobs/${name}`);
  } finally {
    await client.put('/dev/clock', { now: new Date().toISOString() });
  }
}
