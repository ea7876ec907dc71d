import { useSelector } from 'react-redux';
import type { CollectionName, SyncedRecord } from '@/lib/api/types';
import {
  selectIsLoaded,
  selectPendingIds,
  selectRecord,
  selectRecords,
  selectRecordsById,
  type RecordsById,
} from '@/store/recordSelectors';
import type { RootState } from '@/store/store';

export const useAppSelector = useSelector.withTypes<RootState>();

/** Transactions are read through selectTransactionsByMonth instead, which is incremental. */
type SmallCollectionName = Exclude<CollectionName, 'transactions'>;

export function useRecords<Name extends SmallCollectionName>(
  collection: Name,
): readonly SyncedRecord<Name>[] {
  return useAppSelector((state) => selectRecords(state, collection));
}

export function useRecordsById<Name extends SmallCollectionName>(
  collection: Name,
): RecordsById<Name> {
  return useAppSelector((state) => selectRecordsById(state, collection));
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): SyncedRecord<Name> | undefined {
  return useAppSelector((state) => selectRecord(state, collection, id));
}

export function useIsLoaded(collection: CollectionName): boolean {
  return useAppSelector((state) => selectIsLoaded(state, collection));
}

export function useIsPending(id: string): boolean {
  return useAppSelector((state) => selectPendingIds(state).has(id));
}
