import type { Country } from '@/constants/countries';
import type { IsoDate } from '@/domain/dates/calendar';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import type {
  Booking,
  Currency,
  Draft,
  Owner,
  PayoutBooking,
  Profile,
  Property,
} from '@/lib/api/types';

/** The account as it is when a file is reviewed. */
export interface ImportContext {
  profile: Profile;
  country: Country;
  nowMs: number;
  today: IsoDate;
  owners: readonly Owner[];
  properties: readonly Property[];
  bookings: readonly Booking[];
  transactionsByMonth: TransactionsByMonth;
  hasTransaction: (id: string) => boolean;
  generateId: () => string;
}

/** ownerId is empty until a property or an owner is chosen. */
export interface Assignment {
  propertyId: string | null;
  ownerId: string;
}

export interface ItemFields extends Assignment {
  index: number;
  title: string;
  /** The keywords of title, which the rows of one party share. */
  partyKey: string;
  /** Positive for money in. For a property, its value. */
  amountCents: number;
  /** null if the file does not state it. */
  currency: Currency | null;
  status: 'selected' | 'deselected' | 'invalid';
  /** The books seem to count the item already, so it starts deselected. */
  isDuplicate: boolean;
  /** Tells the member why the item is a duplicate, or what importing it assumes or replaces. */
  remark: string | null;
}

export interface TransactionItem extends ItemFields {
  type: 'transaction';
  /** Derived from the row's content, so the same row in a later file has the same id. */
  id: string;
  date: IsoDate;
  /** Empty until one is chosen. */
  category: string;
}

export interface StayItem extends ItemFields {
  type: 'stay';
  stay: PayoutBooking;
  /** The stored booking that receives the amounts, or null for a new booking. */
  booking: Booking | null;
}

export interface PropertyItem extends ItemFields {
  type: 'property';
  property: Draft<'properties'>;
}

export type ImportItem = TransactionItem | StayItem | PropertyItem;

/** A new owner or property is saved only if an imported item refers to it. */
export interface ImportReview {
  items: readonly ImportItem[];
  newOwners: readonly Draft<'owners'>[];
  newProperties: readonly Draft<'properties'>[];
}
