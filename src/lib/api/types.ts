import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type CollectionName = keyof Schemas['Changes'];
export type SyncedRecord<Name extends CollectionName = CollectionName> =
  Schemas['Changes'][Name][number];

/** A record without the fields that the sync engine maintains. */
export type Draft<Name extends CollectionName> = Omit<
  SyncedRecord<Name>,
  'updatedAt' | 'deletedAt' | 'revision'
>;

export type Contact = SyncedRecord<'contacts'>;
export type Goal = SyncedRecord<'goals'>;
export type ImportBatch = SyncedRecord<'importBatches'>;
export type Inspection = SyncedRecord<'inspections'>;
export type InspectionItem = SyncedRecord<'inspectionItems'>;
export type Booking = SyncedRecord<'bookings'>;
export type CalendarLink = SyncedRecord<'calendarLinks'>;
export type Owner = SyncedRecord<'owners'>;
export type Property = SyncedRecord<'properties'>;
export type PropertyPhoto = SyncedRecord<'propertyPhotos'>;
export type RecurringBill = SyncedRecord<'recurringBills'>;
export type Transaction = SyncedRecord<'transactions'>;
export type ValueHistory = SyncedRecord<'valueHistories'>;
export type VaultDocument = SyncedRecord<'documents'>;
export type VaultTab = SyncedRecord<'vaultTabs'>;

export type AdvisorMessage = Schemas['AdvisorMessageRecord'];
export type AdvisorUsage = Schemas['AdvisorUsage'];
export type Article = Schemas['ArticleRecord'];
export type FieldError = Schemas['FieldError'];
export type Post = Schemas['FeedPost'];
export type Profile = Schemas['Profile'];
export type ProfileChanges = Partial<Pick<Profile, keyof Schemas['ProfileWrite']>>;
export type ReportedPost = Schemas['ReportedPost'];
export type ReportReason = Schemas['ReportWrite']['reason'];
export type SyncPage = Schemas['SyncPage'];
export type TokenPair = Schemas['TokenPair'];

export type CountryCode = NonNullable<Profile['country']>;
export type Currency = Profile['currency'];
export type SubscriptionStatus = Profile['subscription'];
export type Platform = Booking['platform'];
export type TransactionKind = Transaction['kind'];

export type ImportMapping = Schemas['ImportMapping'];
export type ImportPreview = Schemas['ImportPreview'];
export type ImportKind = ImportPreview['kind'];
export type ImportQuestion = Schemas['ImportQuestion'];
export type PayoutBooking = Schemas['PayoutBooking'];
export type PropertyRow = Schemas['PropertyRow'];
export type SkippedLine = Schemas['SkippedLine'];
export type StatementColumns = Schemas['StatementColumns'];
export type StatementRow = Schemas['StatementRow'];
