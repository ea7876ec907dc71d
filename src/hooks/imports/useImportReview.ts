import { useCallback, useMemo, useState } from 'react';
import { sortByName } from '@/domain/arrays';
import { isIncomplete, isReady, ITEM_FILTERS, type ItemFilter } from '@/domain/imports/items';
import { changeItems, type ItemChange } from '@/domain/imports/review';
import type { ImportItem } from '@/domain/imports/types';
import { createSearchMatcher } from '@/domain/text';
import type { Currency, Draft } from '@/lib/api/types';
import type { ParsedFile } from './useImportPreview';

/** The owners and properties that an item can be assigned to, stored or new. */
export interface Assignees {
  owners: Draft<'owners'>[];
  properties: Draft<'properties'>[];
  getName: (item: ImportItem) => string | undefined;
  getCurrency: (item: ImportItem) => Currency;
}

export type ApplyChange = (indexes: readonly number[], change: ItemChange) => void;

function listAssignees({ context, review }: Omit<ParsedFile, 'preview'>): Assignees {
  const owners = sortByName([...context.owners, ...review.newOwners]);
  const properties = sortByName([...context.properties, ...review.newProperties]);
  const namesById = new Map([...owners, ...properties].map(({ id, name }) => [id, name]));
  const currenciesById = new Map(properties.map(({ id, currency }) => [id, currency]));
  return {
    owners: owners.filter(({ archived }) => !archived),
    properties,
    getName: ({ propertyId, ownerId }) => namesById.get(propertyId ?? ownerId),
    getCurrency: ({ currency, propertyId }) =>
      currency ?? currenciesById.get(propertyId ?? '') ?? context.profile.currency,
  };
}

export function useImportReview({ preview, review, context }: ParsedFile) {
  const [items, setItems] = useState(review.items);
  const [filter, setFilter] = useState<ItemFilter>('all');
  const [query, setQuery] = useState<string | null>(null);
  const assignees = useMemo(() => listAssignees({ context, review }), [context, review]);

  const visibleItems = useMemo(() => {
    const filteredItems = items.filter(ITEM_FILTERS[filter]);
    if (!query) return filteredItems;
    const matchesQuery = createSearchMatcher(query);
    return filteredItems.filter(({ title }) => matchesQuery(title));
  }, [filter, items, query]);

  const applyChange = useCallback<ApplyChange>(
    (indexes, change) => setItems((current) => changeItems(current, indexes, change, context)),
    [context],
  );

  return {
    preview,
    context,
    review: { ...review, items },
    assignees,
    visibleItems,
    readyItems: useMemo(() => items.filter(isReady), [items]),
    incompleteCount: useMemo(() => items.filter(isIncomplete).length, [items]),
    hasEdits: items !== review.items,
    filter,
    setFilter,
    query,
    setQuery,
    applyChange,
  };
}

export type ReviewState = ReturnType<typeof useImportReview>;
