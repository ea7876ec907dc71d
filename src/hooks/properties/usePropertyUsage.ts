import { useMemo } from 'react';
import { countTransactions } from '@/domain/ledger/ledger';
import { usePropertyBookings } from '@/hooks/bookings/useBookings';
import { useInspections } from '@/hooks/inspections/useInspections';
import { usePropertyPhotos } from '@/hooks/photos/usePropertyPhotos';
import { useAppSelector, useRecords } from '@/hooks/records/useRecords';
import { selectTransactionsByMonth } from '@/store/ledgerSelectors';
import { useValuations } from './useProperties';

export function usePropertyTransactionCount(propertyId: string): number {
  const transactionsByMonth = useAppSelector(selectTransactionsByMonth);
  return useMemo(
    () =>
      countTransactions(
        transactionsByMonth,
        (transaction) => transaction.propertyId === propertyId,
      ),
    [propertyId, transactionsByMonth],
  );
}

/** Returns what deleting the property also deletes. */
export function usePropertyDependents(propertyId: string): { count: number; noun: string }[] {
  const bills = useRecords('recurringBills').filter((bill) => bill.propertyId === propertyId);
  return [
    { count: usePropertyTransactionCount(propertyId), noun: 'transaction' },
    { count: bills.length, noun: 'bill' },
    { count: usePropertyBookings(propertyId).length, noun: 'booking' },
    { count: useValuations(propertyId).length, noun: 'valuation' },
    { count: useInspections(propertyId).length, noun: 'inspection' },
    { count: usePropertyPhotos(propertyId).length, noun: 'photo' },
  ].filter(({ count }) => count > 0);
}
