import * as z from 'zod';
import {
  addDays,
  addMonths,
  countDays,
  MONTHS_PER_YEAR,
  type IsoDate,
} from '@/domain/dates/calendar';
import {
  defineDateField,
  defineDecimalAmountField,
  requireValue,
  toAmountInput,
} from '@/domain/forms/fields';
import type { Draft } from '@/lib/api/types';

// Platforms take bookings, and publish closures, further ahead than a transaction may be dated.
const MAX_YEARS_AHEAD = 5;

export function createBookingFormSchema(today: IsoDate) {
  const maxDate = addMonths(today, MAX_YEARS_AHEAD * MONTHS_PER_YEAR);
  const date = requireValue(
    defineDateField(maxDate, `Choose a date within ${MAX_YEARS_AHEAD} years.`),
    'Choose a date.',
  );
  const amount = defineDecimalAmountField();
  return z
    .object({
      propertyId: z.string().min(1, 'Choose a property.'),
      platform: z.enum(['airbnb', 'booking_com', 'other']),
      status: z.enum(['pending_review', 'confirmed', 'blocked', 'dismissed']),
      start: date,
      end: date,
      amount,
      platformFee: amount,
    })
    .refine(({ start, end }) => end > start, {
      path: ['end'],
      message: 'Choose a date after check-in.',
    })
    .refine((form) => Number(form.platformFee) <= Number(form.amount), {
      path: ['platformFee'],
      message: 'The fee can’t be more than the amount.',
    })
    .transform((form) => ({ ...form, nights: countDays(form.start, form.end) }));
}

export type BookingFormValues = z.input<ReturnType<typeof createBookingFormSchema>>;

export function createBookingDraft(id: string, start: IsoDate): Draft<'bookings'> {
  return {
    id,
    propertyId: '',
    platform: 'airbnb',
    start,
    end: addDays(start, 1),
    nights: 1,
    status: 'confirmed',
    amount: null,
    platformFee: null,
    reviewReason: null,
    transactionId: null,
    calendarLinkId: null,
    externalUid: null,
  };
}

export function toBookingFormValues({
  propertyId,
  platform,
  status,
  start,
  end,
  amount,
  platformFee,
}: Draft<'bookings'>): BookingFormValues {
  return {
    propertyId,
    platform,
    start,
    end,
    status: status === 'pending_review' ? 'confirmed' : status,
    amount: toAmountInput(amount),
    platformFee: toAmountInput(platformFee),
  };
}
