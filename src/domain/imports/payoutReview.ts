import { groupBy } from '@/domain/arrays';
import { PLATFORM_LABELS } from '@/domain/bookings/labels';
import { getMaxRecordDate } from '@/domain/dates/calendar';
import { isHeld } from '@/domain/portfolio/figures';
import type { ImportPreview, PayoutBooking, Property } from '@/lib/api/types';
import { listKeywords } from './descriptions';
import { deselectDuplicates } from './duplicates';
import { createItemFields, isCurrencyCompatible, toAssignment, validateItemDate } from './items';
import { createRowIdDeriver } from './statementReview';
import { matchStays } from './stayMatching';
import type { Assignment, ImportContext, ImportReview, StayItem, TransactionItem } from './types';

type PayoutLine = Pick<PayoutBooking, 'listing' | 'reference' | 'currency'>;

/** A file that names no listing can cover several properties, so each stay is assigned alone. */
function getListingKey({ listing, reference }: PayoutLine): string {
  return listing || reference;
}

function getStayKey({
  platform,
  start,
  nights,
}: Pick<PayoutBooking, 'platform' | 'start' | 'nights'>): string {
  return `${platform} ${start} ${nights}`;
}

/** Tries the listing's name, then its stays' dates, then the only property that it can be. */
function createListingResolver(
  stays: readonly PayoutBooking[],
  { properties, bookings }: ImportContext,
): (line: PayoutLine) => Assignment {
  const bookingsByStay = groupBy(bookings, getStayKey);
  const hasOneListing = new Set(stays.map(({ listing }) => listing)).size === 1;
  const fallbacks = hasOneListing ? properties.filter(isHeld) : [];
  const nameKeywords = properties.map(({ name }) => listKeywords(name));

  function findProperty(listingStays: PayoutBooking[]): Property | undefined {
    const listingKeywords = listKeywords(listingStays[0].listing);
    const isNamed = (keywords: string[]): boolean =>
      keywords.length > 0 && keywords.every((word) => listingKeywords.includes(word));
    const matches = groupBy(
      listingStays.flatMap((stay) => bookingsByStay.get(getStayKey(stay)) ?? []),
      ({ propertyId }) => propertyId,
    );
    const maxMatchCount = Math.max(...[...matches.values()].map(({ length }) => length));
    return [
      properties.filter((_, index) => isNamed(nameKeywords[index])),
      properties.filter(({ id }) => matches.get(id)?.length === maxMatchCount),
      fallbacks.filter(({ rentalType }) => rentalType === 'short'),
      fallbacks,
    ].find(({ length }) => length === 1)?.[0];
  }

  const propertiesByListing = new Map(
    [...groupBy(stays, getListingKey)].map(([key, group]) => [key, findProperty(group)]),
  );
  return (line) => {
    const property = propertiesByListing.get(getListingKey(line));
    return toAssignment(property && isCurrencyCompatible(line, property) ? property : undefined);
  };
}

export function reviewPayouts(
  { bookings: stays, adjustments }: Pick<ImportPreview, 'bookings' | 'adjustments'>,
  context: ImportContext,
): ImportReview {
  const resolveListing = createListingResolver(stays, context);
  const deriveRowId = createRowIdDeriver();
  const maxDate = getMaxRecordDate(context.today);

  const stayItems = stays.map((stay, index) => {
    const title = stay.listing || `${PLATFORM_LABELS[stay.platform]} ${stay.reference}`;
    const item: StayItem = {
      ...createItemFields(index, title, stay),
      ...resolveListing(stay),
      type: 'stay',
      stay,
      booking: null,
    };
    return validateItemDate(item, stay.start, maxDate);
  });
  const adjustmentItems = adjustments.map((adjustment, index) => {
    const { date, amount, description, reference } = adjustment;
    const item: TransactionItem = {
      ...createItemFields(stays.length + index, `${description} ${reference}`.trim(), adjustment),
      ...resolveListing(adjustment),
      type: 'transaction',
      id: deriveRowId(date, amount, description, reference),
      date,
      category: Number(amount) > 0 ? 'other_income' : 'other_expense',
    };
    return validateItemDate(item, date, maxDate);
  });

  return {
    items: [
      ...matchStays(stayItems, new Set(stayItems.keys()), context),
      ...deselectDuplicates(adjustmentItems, context),
    ],
    newOwners: [],
    newProperties: [],
  };
}
