import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalFile } from '@/domain/media/files';
import type { InterestMonth } from '@/domain/tax/bondInterest';
import type { LedgerSelection } from '@/hooks/ledger/useLedger';
import type { Article, CollectionName, Draft, Post, VaultTab } from '@/lib/api/types';
import type { FileDescription } from '@/lib/services/sharing';

/** draft is a whole record to edit, or the fields that a new record starts with. */
export type FormParams<Name extends CollectionName> = { draft?: Partial<Draft<Name>> } | undefined;

export type AccountingView = 'transactions' | 'bills' | 'bookings' | 'taxYear';

export type ImportTopic = 'statement' | 'payouts' | 'properties';

export type TabParams = {
  Dashboard: undefined;
  Properties: undefined;
  Accounting: { view: AccountingView } | undefined;
  Tools: undefined;
  More: undefined;
};

export type RootParams = {
  AccountantPack: { ownerId: string; taxYear: number };
  Advisor: undefined;
  Article: { article: Article };
  BillForm: FormParams<'recurringBills'>;
  BondInterestForm: { propertyId: string; months: InterestMonth[] };
  BondCalculator: undefined;
  BookingForm: FormParams<'bookings'>;
  BuyToLet: undefined;
  CalendarLinkForm: FormParams<'calendarLinks'>;
  CalendarLinks: { propertyId: string } | undefined;
  CaptionForm: { photo: Draft<'propertyPhotos'> };
  Community: undefined;
  ContactForm: FormParams<'contacts'>;
  Contacts: undefined;
  Document: { documentId: string };
  DocumentForm: { document: Draft<'documents'>; isJustAdded?: boolean };
  DisplayNameForm: undefined;
  GoalForm: FormParams<'goals'>;
  Goals: undefined;
  Growth: undefined;
  ImportFile: { file: LocalFile };
  Imports: { topic: ImportTopic } | undefined;
  Inspection: { inspectionId: string };
  InspectionForm: FormParams<'inspections'>;
  InspectionItemForm: { item: Draft<'inspectionItems'> };
  InspectionPhoto: { itemId: string; mediaId: string };
  Inspections: { propertyId?: string } | undefined;
  Learn: undefined;
  Moderation: undefined;
  NotSaved: undefined;
  OwnerForm: FormParams<'owners'>;
  Owners: undefined;
  OwnerTax: { ownerId: string; taxYear: number };
  Paywall: undefined;
  Photo: { mediaId: string; title: string; file?: FileDescription };
  Post: { post: Post };
  PostForm: undefined;
  PropertyBookings: { propertyId: string };
  PropertyDetail: { propertyId: string };
  PropertyForm: FormParams<'properties'>;
  PropertyPhoto: { propertyId: string; photoId: string };
  PropertyPhotos: { propertyId: string };
  PurchaseCosts: undefined;
  RoomForm: { inspectionId: string; roomName?: string };
  SaleForm: { propertyId: string };
  Settings: undefined;
  StressTest: undefined;
  SyncStatus: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TaxYearForm: undefined;
  TransactionForm: FormParams<'transactions'>;
  Transactions: { selection: LedgerSelection };
  Uploads: undefined;
  ValuationForm: { propertyId: string; valuation?: Draft<'valueHistories'> };
  ValueHistory: { propertyId: string };
  Vault: { propertyId?: string } | undefined;
  VaultTabForm: { tab: VaultTab } | undefined;
  VaultTabs: undefined;
};

export type ScreenProps<Route extends keyof RootParams> = NativeStackScreenProps<RootParams, Route>;
export type TabScreenProps<Route extends keyof TabParams> = BottomTabScreenProps<TabParams, Route>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootParams {}
  }
}
