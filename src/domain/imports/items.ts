import type { IsoDate } from '@/domain/dates/calendar';
import { MAX_NOTE_LENGTH } from '@/domain/forms/fields';
import { toCents } from '@/domain/money/cents';
import type { Currency, Draft, TransactionKind } from '@/lib/api/types';
import { listKeywords, truncateText } from './descriptions';
import type { Assignment, ImportItem, ItemFields } from './types';

export const UNASSIGNED: Assignment = { propertyId: null, ownerId: '' };

export type ItemFilter = 'all' | 'incomplete' | 'excluded';

export interface ItemTotals {
  currency: Currency;
  inCents: number;
  outCents: number;
}

export function createItemFields(
  index: number,
  title: string,
  { amount, currency }: { amount: string; currency: Currency | null },
): ItemFields {
  return {
    ...UNASSIGNED,
    index,
    title: truncateText(title, MAX_NOTE_LENGTH),
    partyKey: listKeywords(title).join(' '),
    amountCents: toCents(amount),
    currency,
    status: 'selected',
    isDuplicate: false,
    remark: null,
  };
}

export function toAssignment(property: Draft<'properties'> | undefined): Assignment {
  return property ? { propertyId: property.id, ownerId: property.ownerId } : UNASSIGNED;
}

export function getItemKind({ amountCents }: Pick<ImportItem, 'amountCents'>): TransactionKind {
  return amountCents > 0 ? 'income' : 'expense';
}

/** An amount is never converted, so a row that states its currency needs a property in it. */
export function isCurrencyCompatible(
  { currency }: Pick<ImportItem, 'currency'>,
  property: Draft<'properties'>,
): boolean {
  return currency === null || currency === property.currency;
}

export function markDuplicate<Item extends ImportItem>(item: Item, remark: string): Item {
  return item.status === 'invalid'
    ? item
    : { ...item, status: 'deselected', isDuplicate: true, remark };
}

/** The server refuses a record that is dated more than a year ahead. */
export function validateItemDate<Item extends ImportItem>(
  item: Item,
  date: IsoDate,
  maxDate: IsoDate,
): Item {
  if (date <= maxDate) return item;
  return { ...item, status: 'invalid', remark: 'Dated more than a year ahead' };
}

function hasDetails(item: ImportItem): boolean {
  return item.ownerId !== '' && (item.type !== 'transaction' || item.category !== '');
}

export function isReady(item: ImportItem): boolean {
  return item.status === 'selected' && hasDetails(item);
}

export function isIncomplete(item: ImportItem): boolean {
  return item.status === 'selected' && !hasDetails(item);
}

export const ITEM_FILTERS: Record<ItemFilter, (item: ImportItem) => boolean> = {
  all: () => true,
  incomplete: isIncomplete,
  excluded: ({ status }) => status !== 'selected',
};

/** Outside the list of excluded rows, selecting all passes over the likely duplicates. */
export function listBulkSelectableItems(
  items: readonly ImportItem[],
  filter: ItemFilter,
): ImportItem[] {
  return items.filter(
    ({ status, isDuplicate }) => status === 'deselected' && (filter === 'excluded' || !isDuplicate),
  );
}

function getCategory(item: ImportItem): string {
  return item.type === 'transaction' ? item.category : '';
}

/** Lists the other rows of item's party that are so far treated as item is. */
export function listSimilarIndexes(items: readonly ImportItem[], item: ImportItem): number[] {
  if (item.partyKey === '') return [];
  return items
    .filter(
      (other) =>
        other.partyKey === item.partyKey &&
        other !== item &&
        other.status === item.status &&
        other.propertyId === item.propertyId &&
        getItemKind(other) === getItemKind(item) &&
        getCategory(other) === getCategory(item),
    )
    .map(({ index }) => index);
}

/** Sums the selected items. A currency that has none gets zeros. */
export function calculateItemTotals(
  items: readonly ImportItem[],
  getCurrency: (item: ImportItem) => Currency,
): ItemTotals[] {
  const totalsByCurrency: Partial<Record<Currency, ItemTotals>> = {};
  for (const item of items) {
    const currency = getCurrency(item);
    const totals = (totalsByCurrency[currency] ??= { currency, inCents: 0, outCents: 0 });
    if (item.status !== 'selected') continue;
    if (item.amountCents > 0) totals.inCents += item.amountCents;
    else totals.outCents -= item.amountCents;
    if (item.type === 'stay') totals.outCents += toCents(item.stay.platformFee);
  }
  return Object.values(totalsByCurrency);
}
