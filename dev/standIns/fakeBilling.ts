import type { AxiosInstance } from 'axios';
import type { SubscriptionStatus } from '@/lib/api/types';
import { createServerBilling, type Billing } from '@/lib/services/billing';

/** purchase() skips the checkout and has the dev server store purchasedStatus. */
export function createFakeBilling(
  client: AxiosInstance,
  purchasedStatus: SubscriptionStatus = 'active',
): Billing {
  const billing = createServerBilling(client);
  return {
    ...billing,
    async purchase() {
      await client.put('/dev/subscription', { status: purchasedStatus });
      return billing.status();
    },
  };
}
