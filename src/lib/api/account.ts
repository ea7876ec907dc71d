import type { AxiosInstance } from 'axios';
import type { Profile, Schemas, SubscriptionStatus } from './types';

export async function fetchSubscriptionStatus(client: AxiosInstance): Promise<SubscriptionStatus> {
  return (await client.get<Profile>('/profile')).data.subscription;
}

export async function fetchCheckoutUrl(client: AxiosInstance): Promise<string> {
  return (await client.get<Schemas['Checkout']>('/billing/checkout')).data.url;
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  await client.delete('/account');
}
