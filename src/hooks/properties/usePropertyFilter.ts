import { useMemo, useState } from 'react';
import { createSearchMatcher } from '@/domain/text';
import { useOwners } from '@/hooks/owners/useOwners';
import { useRecordsById } from '@/hooks/records/useRecords';
import { useProperties } from './useProperties';

export function usePropertyFilter() {
  const allProperties = useProperties();
  const ownersById = useRecordsById('owners');
  const owners = useOwners().filter(({ id }) =>
    allProperties.some(({ ownerId }) => ownerId === id),
  );
  const [selectedOwnerId, selectOwner] = useState<string>();
  // null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const ownerId = owners.find(({ id }) => id === selectedOwnerId)?.id;

  const properties = useMemo(() => {
    const matchesQuery = createSearchMatcher(query ?? '');
    return allProperties.filter(
      (property) =>
        (ownerId === undefined || property.ownerId === ownerId) &&
        matchesQuery(`${property.name} ${ownersById.get(property.ownerId)?.name ?? ''}`),
    );
  }, [allProperties, ownerId, ownersById, query]);

  return {
    properties,
    hasProperties: allProperties.length > 0,
    owners,
    ownerId,
    selectOwner,
    query,
    setQuery,
  };
}
