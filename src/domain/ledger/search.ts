import type { Vocabulary } from '@/constants/countries';
import { toCents } from '@/domain/money/cents';
import { parseAmount } from '@/domain/money/parseAmount';
import { createSearchMatcher } from '@/domain/text';
import type { Property, Transaction } from '@/lib/api/types';
import { getCategoryLabel } from './categories';

/** Matches the category, note and property name by word, and the amount exactly. */
export function createTransactionSearch(
  query: string,
  propertiesById: ReadonlyMap<string, Property>,
  vocabulary: Vocabulary,
): (transaction: Transaction) => boolean {
  const matchesText = createSearchMatcher(query);
  const queryCents = parseAmount(query);
  return ({ amount, category, note, propertyId }) => {
    if (queryCents !== null && toCents(amount) === queryCents) return true;
    const propertyName = propertiesById.get(propertyId ?? '')?.name ?? '';
    return matchesText(`${getCategoryLabel(category, vocabulary)} ${note} ${propertyName}`);
  };
}
