import { useMemo } from 'react';
import { compareStrings, sortByName } from '@/domain/arrays';
import { isHeld, listHeldProperties } from '@/domain/portfolio/figures';
import { useRecords } from '@/hooks/records/useRecords';
import type { Currency, Property, ValueHistory } from '@/lib/api/types';

/** Returns the properties by name, with sold properties last. */
export function useProperties(): Property[] {
  const properties = useRecords('properties');
  return useMemo(
    () =>
      sortByName(properties).sort((left, right) => Number(isHeld(right)) - Number(isHeld(left))),
    [properties],
  );
}

export function useHeldProperties(currency: Currency): Property[] {
  const properties = useRecords('properties');
  return useMemo(() => listHeldProperties(properties, currency), [currency, properties]);
}

/** Returns the id of the only unsold property, which a new record's form preselects. */
export function useDefaultPropertyId(): string | undefined {
  const heldProperties = useRecords('properties').filter(isHeld);
  return heldProperties.length === 1 ? heldProperties[0].id : undefined;
}

/** Returns a property's valuations, newest first. */
export function useValuations(propertyId: string): ValueHistory[] {
  const valuations = useRecords('valueHistories');
  return useMemo(
    () =>
      valuations
        .filter((valuation) => valuation.propertyId === propertyId)
        .sort((left, right) => compareStrings(right.date, left.date)),
    [propertyId, valuations],
  );
}
