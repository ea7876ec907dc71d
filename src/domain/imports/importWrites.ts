import { createBookingDraft } from '@/domain/bookings/bookingForm';
import { MAX_NAME_LENGTH } from '@/domain/forms/fields';
import { assignProperty, createTransactionDraft } from '@/domain/ledger/transactionForm';
import { toDecimal } from '@/domain/money/cents';
import { hasEverOwned } from '@/domain/portfolio/ownership';
import { buildValuation } from '@/domain/portfolio/valuationWrites';
import { buildWrite, type RecordWrite } from '@/domain/records/writes';
import type { Draft, ImportBatch } from '@/lib/api/types';
import { truncateText } from './descriptions';
import { getItemKind, isReady } from './items';
import { getStayEnd } from './stayMatching';
import type { ImportContext, ImportReview, StayItem, TransactionItem } from './types';

export interface ImportPlan {
  batch: Draft<'importBatches'>;
  writes: RecordWrite[];
}

function buildTransaction(
  item: TransactionItem,
  batchId: string,
  context: ImportContext,
): Draft<'transactions'> {
  // A row that the member selects although it was imported before is a further payment.
  const id = context.hasTransaction(item.id) ? context.generateId() : item.id;
  return {
    ...createTransactionDraft(id, item.date, item.currency ?? context.profile.currency),
    ownerId: item.ownerId,
    kind: getItemKind(item),
    category: item.category,
    amount: toDecimal(Math.abs(item.amountCents)),
    note: item.title,
    source: 'import',
    sourceRef: batchId,
  };
}

function buildBooking(item: StayItem, { generateId }: ImportContext): Draft<'bookings'> {
  const { start, nights, platform, amount, platformFee } = item.stay;
  const booking = item.booking ?? {
    ...createBookingDraft(generateId(), start),
    propertyId: item.propertyId ?? '',
    platform,
    end: getStayEnd(item.stay),
    nights,
  };
  return { ...booking, status: 'confirmed', amount, platformFee };
}

function buildBookingChange(
  { stay, booking }: StayItem,
  id: string,
): ImportBatch['bookingChanges'][number] {
  if (!booking) return { id, amount: stay.amount, previous: null };
  const { status, amount, platformFee } = booking;
  return { id, amount: stay.amount, previous: { status, amount, platformFee } };
}

/** The batch is the first write, so an import that is interrupted can still be undone. */
export function planImport(
  review: ImportReview,
  { fileName, kind }: Pick<ImportBatch, 'fileName' | 'kind'>,
  context: ImportContext,
): ImportPlan {
  const batchId = context.generateId();
  const items = review.items.filter(isReady);
  const referencedIds = new Set(items.map(({ propertyId, ownerId }) => propertyId ?? ownerId));

  const valuedProperties = items
    .filter((item) => item.type === 'property')
    .map(({ property, ownerId }) => ({ ...property, ownerId }));
  const properties = review.newProperties
    .filter(({ id }) => referencedIds.has(id))
    .concat(valuedProperties);
  const owners = review.newOwners.filter(
    ({ id }) => referencedIds.has(id) || properties.some((each) => hasEverOwned(each, id)),
  );
  const propertiesById = new Map(
    [...context.properties, ...properties].map((property) => [property.id, property]),
  );
  const transactions = items
    .filter((item) => item.type === 'transaction')
    .map((item) =>
      assignProperty(
        buildTransaction(item, batchId, context),
        propertiesById.get(item.propertyId ?? ''),
      ),
    );
  const stayItems = items.filter((item) => item.type === 'stay');
  const bookings = stayItems.map((item) => buildBooking(item, context));

  const batch: Draft<'importBatches'> = {
    id: batchId,
    fileName: truncateText(fileName, MAX_NAME_LENGTH),
    kind,
    createdAt: new Date(context.nowMs).toISOString(),
    transactionCount: transactions.length,
    ownerIds: owners.map(({ id }) => id),
    propertyIds: properties.map(({ id }) => id),
    bookingChanges: stayItems.map((item, index) => buildBookingChange(item, bookings[index].id)),
  };
  const writes = [
    buildWrite('save', 'importBatches', batch),
    ...owners.map((owner) => buildWrite('save', 'owners', owner)),
    ...properties.map((property) => buildWrite('save', 'properties', property)),
    ...valuedProperties.map(({ id, currentValue }) =>
      buildWrite('save', 'valueHistories', buildValuation(id, context.today, currentValue)),
    ),
    ...bookings.map((booking) => buildWrite('save', 'bookings', booking)),
    ...transactions.map((transaction) => buildWrite('save', 'transactions', transaction)),
  ];
  return { batch, writes };
}
