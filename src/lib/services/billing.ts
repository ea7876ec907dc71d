import type { AxiosInstance } from 'axios';
import { openBrowserAsync } from 'expo-web-browser';
import { fetchCheckoutUrl, fetchSubscriptionStatus } from '@/lib/api/account';
import type { SubscriptionStatus } from '@/lib/api/types';

/** Each method resolves to the status that the server holds afterwards. */
export interface Billing {
  status(): Promise<SubscriptionStatus>;
  purchase(): Promise<SubscriptionStatus>;
  restore(): Promise<SubscriptionStatus>;
}

/** Access belongs to the account and changes only when the server receives a billing event. */
export function createServerBilling(client: AxiosInstance): Billing {
  return {
    status: () => fetchSubscriptionStatus(client),
    restore: () => fetchSubscriptionStatus(client),
    async purchase() {
      await openBrowserAsync(await fetchCheckoutUrl(client));
      return fetchSubscriptionStatus(client);
    },
  };
}
