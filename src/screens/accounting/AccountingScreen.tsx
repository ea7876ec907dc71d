import type { ComponentType } from 'react';
import type { AccountingView, TabScreenProps } from '@/navigation/routes';
import { BookingsView } from '@/screens/bookings/BookingsView';
import { TransactionsView } from './TransactionsView';

const VIEWS: Record<AccountingView, ComponentType> = {
  bookings: BookingsView,
  transactions: TransactionsView,
};

export function AccountingScreen({ route }: TabScreenProps<'Accounting'>) {
  const SelectedView = VIEWS[route.params?.view ?? 'transactions'];
  return <SelectedView />;
}
