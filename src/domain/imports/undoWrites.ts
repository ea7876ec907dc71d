import { groupBy } from '@/domain/arrays';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import { toCents } from '@/domain/money/cents';
import { hasEverOwned } from '@/domain/portfolio/ownership';
import { buildWrite, type RecordWrite } from '@/domain/records/writes';
import type { Booking, Draft, Owner, Property } from '@/lib/api/types';

export interface UndoContext {
  owners: readonly Owner[];
  properties: readonly Property[];
  bookings: readonly Booking[];
  transactionsByMonth: TransactionsByMonth;
  /** The records of other collections that need their property or owner. */
  dependents: readonly { propertyId: string | null; ownerId?: string }[];
}

/** A booking whose amount has changed since the import is left alone. */
function buildBookingWrites(
  { bookingChanges }: Draft<'importBatches'>,
  bookings: readonly Booking[],
): RecordWrite[] {
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  return bookingChanges.flatMap(({ id, amount, previous }) => {
    const booking = bookingsById.get(id);
    if (!booking || toCents(booking.amount ?? 0) !== toCents(amount)) return [];
    if (!previous) return buildWrite('delete', 'bookings', booking);
    return buildWrite('save', 'bookings', { ...booking, ...previous });
  });
}

/** Keeps each imported property or owner that a record from outside the batch refers to. */
export function buildUndoWrites(
  batch: Draft<'importBatches'>,
  context: UndoContext,
): RecordWrite[] {
  const transactionsByIsImported = groupBy(
    [...context.transactionsByMonth.values()].flat(),
    ({ sourceRef }) => sourceRef === batch.id,
  );
  const bookingWrites = buildBookingWrites(batch, context.bookings);

  const references: UndoContext['dependents'] = [
    ...(transactionsByIsImported.get(false) ?? []),
    ...context.bookings,
    ...context.dependents,
  ];
  const referencedIds = new Set(references.map(({ propertyId, ownerId }) => propertyId ?? ownerId));
  const removedIds = new Set(
    [...batch.propertyIds, ...batch.ownerIds].filter((id) => !referencedIds.has(id)),
  );
  const keptProperties = context.properties.filter(({ id }) => !removedIds.has(id));

  return [
    ...(transactionsByIsImported.get(true) ?? []).map((transaction) =>
      buildWrite('delete', 'transactions', transaction),
    ),
    ...bookingWrites,
    ...context.properties
      .filter(({ id }) => removedIds.has(id))
      .map((property) => buildWrite('delete', 'properties', property)),
    ...context.owners
      .filter(
        ({ id }) => removedIds.has(id) && !keptProperties.some((each) => hasEverOwned(each, id)),
      )
      .map((owner) => buildWrite('delete', 'owners', owner)),
    buildWrite('delete', 'importBatches', batch),
  ];
}
