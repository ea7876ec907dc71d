import type { AxiosInstance } from 'axios';
import type {
  CollectionName,
  Profile,
  ProfileChanges,
  Schemas,
  SyncedRecord,
  SyncPage,
} from './types';

export const MAX_LIST_LENGTH = 500;

type RecordBody = Pick<SyncedRecord, 'id' | 'updatedAt'>;
export type WriteResult = Omit<Schemas['WriteResult_OwnerRecord_'], 'record'> & {
  record: SyncedRecord | null;
};

/** "valueHistories" gives "/value-histories". */
export function getCollectionPath(collection: CollectionName): string {
  return `/${collection.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}

export async function fetchSyncPage(client: AxiosInstance, cursor: string): Promise<SyncPage> {
  return (await client.get<SyncPage>('/sync', { params: { since: cursor } })).data;
}

export async function postRecord(
  client: AxiosInstance,
  collection: CollectionName,
  body: RecordBody,
): Promise<SyncedRecord> {
  return (await client.post<SyncedRecord>(getCollectionPath(collection), body)).data;
}

export async function putRecords(
  client: AxiosInstance,
  collection: CollectionName,
  bodies: RecordBody[],
): Promise<WriteResult[]> {
  return (await client.put<WriteResult[]>(getCollectionPath(collection), bodies)).data;
}

export async function deleteRecords(
  client: AxiosInstance,
  collection: CollectionName,
  bodies: RecordBody[],
): Promise<WriteResult[]> {
  const deletions = bodies.map(({ id, updatedAt }) => ({ id, updatedAt }));
  return (await client.post<WriteResult[]>(`/sync/deletions/${collection}`, deletions)).data;
}

export async function putProfile(client: AxiosInstance, changes: ProfileChanges): Promise<Profile> {
  return (await client.put<Profile>('/profile', changes)).data;
}
