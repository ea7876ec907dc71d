import type { ComponentType } from 'react';
import type { AccountingView, TabScreenProps } from '@/navigation/routes';
import { BillsView } from '@/screens/bills/BillsView';
import { BookingsView } from '@/screens/bookings/BookingsView';
import { TaxYearView } from '@/screens/tax/TaxYearView';
import { TransactionsView } from './TransactionsView';

const VIEWS: Record<AccountingView, ComponentType> = {
  bills: BillsView,
  bookings: BookingsView,
  taxYear: TaxYearView,
  transactions: TransactionsView,
};

export function AccountingScreen({ route }: TabScreenProps<'Accounting'>) {
  const SelectedView = VIEWS[route.params?.view ?? 'transactions'];
  return <SelectedView />;
}
