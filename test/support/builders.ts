import { randomUUID } from 'node:crypto';
import { createBillDraft } from '@/domain/bills/billForm';
import { createBookingDraft } from '@/domain/bookings/bookingForm';
import { countDays } from '@/domain/dates/calendar';
import { createTransactionDraft } from '@/domain/ledger/transactionForm';
import { createOwnerDraft } from '@/domain/portfolio/ownerForm';
import { createPropertyDraft } from '@/domain/portfolio/propertyForm';
import type {
  Booking,
  Goal,
  Owner,
  Profile,
  Property,
  RecurringBill,
  Transaction,
  ValueHistory,
} from '@/lib/api/types';

export const TODAY = '2027-01-08';
export const NOW_MS = new Date(`${TODAY}T12:00:00`).getTime();

export const SYNC_FIELDS = { updatedAt: '2026-01-01T00:00:00.000Z', deletedAt: null, revision: 1 };

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    userId: randomUUID(),
    email: 'member@example.com',
    displayName: 'Member',
    country: 'ZA',
    currency: 'ZAR',
    taxYearStartMonth: 3,
    taxYearStartDay: 1,
    timeZone: 'Africa/Johannesburg',
    isModerator: false,
    subscription: 'active',
    accessUntil: '2028-01-01T00:00:00Z',
    graceUntil: '2028-01-08T00:00:00Z',
    isTrial: false,
    ...fields,
  };
}

export function buildOwner(fields: Partial<Owner> = {}): Owner {
  return {
    ...createOwnerDraft(randomUUID(), NOW_MS),
    ...SYNC_FIELDS,
    name: 'Trust A',
    kind: 'trust',
    taxRatePct: '30',
    ...fields,
  };
}

export function buildProperty(fields: Partial<Property> = {}): Property {
  return {
    ...createPropertyDraft(randomUUID(), 'ZAR'),
    ...SYNC_FIELDS,
    name: 'Oak House',
    ownerId: randomUUID(),
    currentValue: '2000000.00',
    ...fields,
  };
}

export function buildBill(property: Property, fields: Partial<RecurringBill> = {}): RecurringBill {
  return {
    ...createBillDraft(randomUUID(), '2027-01-05', property.currency),
    ...SYNC_FIELDS,
    propertyId: property.id,
    ownerId: property.ownerId,
    payee: 'City rates',
    category: 'rates',
    amount: '1840.00',
    ...fields,
  };
}

export function buildTransaction(
  property: Property,
  fields: Partial<Transaction> = {},
): Transaction {
  return {
    ...createTransactionDraft(randomUUID(), TODAY, property.currency),
    ...SYNC_FIELDS,
    propertyId: property.id,
    ownerId: property.ownerId,
    category: 'repairs',
    amount: '1250.00',
    ...fields,
  };
}

export function buildBooking(
  property: Property,
  start: string,
  end: string,
  fields: Partial<Booking> = {},
): Booking {
  return {
    ...createBookingDraft(randomUUID(), start),
    ...SYNC_FIELDS,
    propertyId: property.id,
    end,
    nights: countDays(start, end),
    ...fields,
  };
}

export function buildValueHistory(property: Property, date: string, value: string): ValueHistory {
  return { ...SYNC_FIELDS, id: randomUUID(), propertyId: property.id, date, value };
}

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  return {
    ...SYNC_FIELDS,
    id: randomUUID(),
    metric: 'equity',
    currency: 'ZAR',
    target: '3000000.00',
    targetDate: '2029-12-31',
    startValue: '0.00',
    startDate: TODAY,
    ...fields,
  };
}
