import type { BookingSelection } from '@/hooks/bookings/useBookings';
import type { LedgerSelection } from '@/hooks/ledger/useLedger';
import { useFilters } from '@/hooks/useFilters';
import type { TabScreenProps } from '@/navigation/routes';
import { BillsView } from '@/screens/bills/BillsView';
import { BookingsView } from '@/screens/bookings/BookingsView';
import { TaxYearView } from '@/screens/tax/TaxYearView';
import { TransactionsView } from './TransactionsView';

/** Holds the filters, so they persist across views. Transactions and Tax year share the year. */
export function AccountingScreen({ route }: TabScreenProps<'Accounting'>) {
  const ledgerFilters = useFilters<LedgerSelection>({});
  const bookingFilters = useFilters<BookingSelection>({});

  switch (route.params?.view ?? 'transactions') {
    case 'transactions':
      return <TransactionsView filters={ledgerFilters} />;
    case 'bills':
      return <BillsView />;
    case 'bookings':
      return <BookingsView filters={bookingFilters} />;
    case 'taxYear':
      return <TaxYearView filters={ledgerFilters} />;
  }
}
