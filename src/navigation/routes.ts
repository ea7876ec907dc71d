import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LedgerSelection } from '@/hooks/ledger/useLedger';
import type { CollectionName, Draft } from '@/lib/api/types';

/** draft is a whole record to edit, or the fields that a new record starts with. */
export type FormParams<Name extends CollectionName> = { draft?: Partial<Draft<Name>> } | undefined;

export type AccountingView = 'transactions' | 'bookings';

export type TabParams = {
  Dashboard: undefined;
  Properties: undefined;
  Accounting: { view: AccountingView } | undefined;
  Tools: undefined;
  More: undefined;
};

export type RootParams = {
  BondCalculator: undefined;
  BuyToLet: undefined;
  BookingForm: FormParams<'bookings'>;
  CalendarLinkForm: FormParams<'calendarLinks'>;
  CalendarLinks: { propertyId: string } | undefined;
  GoalForm: FormParams<'goals'>;
  Goals: undefined;
  Growth: undefined;
  NotSaved: undefined;
  OwnerForm: FormParams<'owners'>;
  Owners: undefined;
  Paywall: undefined;
  PropertyBookings: { propertyId: string };
  PropertyDetail: { propertyId: string };
  PropertyForm: FormParams<'properties'>;
  PurchaseCosts: undefined;
  SaleForm: { propertyId: string };
  StressTest: undefined;
  SyncStatus: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TransactionForm: FormParams<'transactions'>;
  Transactions: { selection: LedgerSelection };
  ValuationForm: { propertyId: string; valuation?: Draft<'valueHistories'> };
  ValueHistory: { propertyId: string };
};

export type ScreenProps<Route extends keyof RootParams> = NativeStackScreenProps<RootParams, Route>;
export type TabScreenProps<Route extends keyof TabParams> = BottomTabScreenProps<TabParams, Route>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootParams {}
  }
}
