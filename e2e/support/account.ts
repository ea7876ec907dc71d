import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { fetchSyncPage, getCollectionPath } from '@/lib/api/records';
import type {
  CollectionName,
  CountryCode,
  Draft,
  Property,
  SyncedRecord,
  TokenPair,
} from '@/lib/api/types';
import { API_URL } from './environment';

export interface TestAccount {
  tokens: TokenPair;
  client: AxiosInstance;
}

export async function signIn(email: string): Promise<TestAccount> {
  const { data: tokens } = await axios.post<TokenPair>(`${API_URL}/auth/google`, {
    idToken: `dev:${email}`,
  });
  return {
    tokens,
    client: axios.create({
      baseURL: API_URL,
      headers: { Authorization: `Bearer ${tokens.accessToken}` },
    }),
  };
}

/** Returns an empty account that has completed Country setup. */
export async function createAccount(country: CountryCode = 'ZA'): Promise<TestAccount> {
  const account = await signIn(`member@${randomUUID().slice(0, 8)}.example.com`);
  await account.client.put('/profile', { country, timeZone: 'Africa/Johannesburg' });
  return account;
}

export async function createRecord<Name extends CollectionName>(
  { client }: TestAccount,
  collection: Name,
  fields: Partial<Draft<Name>>,
): Promise<SyncedRecord<Name>> {
  const body = { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields };
  return (await client.post(getCollectionPath(collection), body)).data;
}

/** Also creates the owner "Trust A" unless fields has an ownerId. */
export async function createProperty(
  account: TestAccount,
  fields: Partial<Property> = {},
): Promise<Property> {
  const ownerId =
    fields.ownerId ??
    (await createRecord(account, 'owners', { name: 'Trust A', kind: 'trust', taxRatePct: '30' }))
      .id;
  return createRecord(account, 'properties', {
    name: 'Oak House',
    currentValue: '2000000',
    ...fields,
    ownerId,
  });
}

export function getToday(): string {
  return new Intl.DateTimeFormat('en-CA', { timeZone: 'Africa/Johannesburg' }).format(new Date());
}

export function createTransaction(
  account: TestAccount,
  property: Property,
  fields: Partial<Draft<'transactions'>> = {},
) {
  return createRecord(account, 'transactions', {
    propertyId: property.id,
    ownerId: property.ownerId,
    date: getToday(),
    kind: 'expense',
    category: 'repairs',
    amount: '1250',
    ...fields,
  });
}

export async function listRecords<Name extends CollectionName>(
  { client }: TestAccount,
  collection: Name,
): Promise<SyncedRecord<Name>[]> {
  const records: SyncedRecord<Name>[] = (await fetchSyncPage(client, '0')).changes[collection];
  return records.filter(({ deletedAt }) => deletedAt === null);
}
