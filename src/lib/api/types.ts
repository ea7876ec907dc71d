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

export type Owner = SyncedRecord<'owners'>;
export type Property = SyncedRecord<'properties'>;
export type Transaction = SyncedRecord<'transactions'>;
export type ValueHistory = SyncedRecord<'valueHistories'>;

export type FieldError = Schemas['FieldError'];
export type Profile = Schemas['Profile'];
export type ProfileChanges = Partial<Pick<Profile, keyof Schemas['ProfileWrite']>>;
export type SyncPage = Schemas['SyncPage'];
export type TokenPair = Schemas['TokenPair'];

export type CountryCode = NonNullable<Profile['country']>;
export type Currency = Profile['currency'];
export type TransactionKind = Transaction['kind'];
