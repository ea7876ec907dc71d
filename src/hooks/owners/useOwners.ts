import { useMemo } from 'react';
import { sortByName } from '@/domain/arrays';
import { useRecords } from '@/hooks/records/useRecords';
import type { Owner } from '@/lib/api/types';

/** Returns the owners by name, with archived owners last. */
export function useOwners(): Owner[] {
  const owners = useRecords('owners');
  return useMemo(
    () => sortByName(owners).sort((left, right) => Number(left.archived) - Number(right.archived)),
    [owners],
  );
}

/** Returns the owners that a form offers: the active ones, and the one that the record already has. */
export function useAssignableOwners(currentOwnerId?: string): Owner[] {
  return useOwners().filter(({ id, archived }) => !archived || id === currentOwnerId);
}

/** Returns the id of the only active owner, which a new record's form preselects. */
export function useDefaultOwnerId(): string | undefined {
  const owners = useAssignableOwners();
  return owners.length === 1 ? owners[0].id : undefined;
}
