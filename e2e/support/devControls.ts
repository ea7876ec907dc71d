import axios from 'axios';
import { createHmac } from 'node:crypto';
import { getAccountId } from '@/lib/api/tokenSession';
import type { SubscriptionStatus } from '@/lib/api/types';
import type { TestAccount } from './account';
import { API_URL } from './environment';

// The dev server's billing_event_secret.
const BILLING_EVENT_SECRET = 'development-only-secret-for-billing-events';

export async function setSubscription(
  { client }: TestAccount,
  status: SubscriptionStatus,
): Promise<void> {
  await client.put('/dev/subscription', { status });
}

/** Reports a payment as the operator's billing system does. */
export async function sendBillingEvent(
  { tokens }: TestAccount,
  event: { occurredAt: string; accessUntil: string },
): Promise<void> {
  const body = JSON.stringify({ userId: getAccountId(tokens), ...event });
  const signature = createHmac('sha256', BILLING_EVENT_SECRET).update(body).digest('hex');
  await axios.post(`${API_URL}/billing/events`, body, {
    headers: { 'Content-Type': 'application/json', 'Billing-Signature': signature },
  });
}

/** Without now, resets the server's clock to the system time. */
export async function setServerClock(now = new Date().toISOString()): Promise<void> {
  await axios.put(`${API_URL}/dev/clock`, { now });
}

export async function runJob({ client }: TestAccount, name: string): Promise<void> {
  await client.post(`/dev/jobs/${name}`);
}

/** Runs a job with the server's clock at now, and resets the clock. */
export async function runJobAt(account: TestAccount, name: string, now: string): Promise<void> {
  await setServerClock(now);
  try {
    await runJob(account, name);
  } finally {
    await setServerClock();
  }
}
