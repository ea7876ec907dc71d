import { useMemo, useState } from 'react';
import { createSearchMatcher } from '@/domain/text';
import { useOwners } from '@/hooks/owners/useOwners';
import { useSwitchToOwnerCurrency } from '@/hooks/owners/useSwitchToOwnerCurrency';
import { useHiddenRecordToast } from '@/hooks/records/useHiddenRecordToast';
import { useRecordsById } from '@/hooks/records/useRecords';
import { useProperties } from './useProperties';

export function usePropertyFilter() {
  const allProperties = useProperties();
  const ownersById = useRecordsById('owners');
  const owners = useOwners().filter(({ id }) =>
    allProperties.some(({ ownerId }) => ownerId === id),
  );
  const switchToOwnerCurrency = useSwitchToOwnerCurrency();
  const [selectedOwnerId, setSelectedOwnerId] = useState<string>();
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

  function selectOwner(id: string | undefined): void {
    switchToOwnerCurrency(id);
    setSelectedOwnerId(id);
  }

  function clearFilters(): void {
    setSelectedOwnerId(undefined);
    setQuery(null);
  }

  useHiddenRecordToast('properties', {
    isListed: (property) => properties.some(({ id }) => id === property.id),
    revealRecord: clearFilters,
  });

  return {
    properties,
    hasProperties: allProperties.length > 0,
    owners,
    ownerId,
    selectOwner,
    query,
    setQuery,
    clearFilters,
  };
}
