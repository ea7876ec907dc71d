import { useMemo, useState } from 'react';
import { calculateFigures, isHeld } from '@/domain/portfolio/figures';
import { calculatePortfolioTrend } from '@/domain/portfolio/valueHistory';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useIsLoaded, useRecord, useRecords } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';

export function useDashboard() {
  const allProperties = useRecords('properties');
  const valuations = useRecords('valueHistories');
  const isLoaded = useIsLoaded('properties');
  const currency = useActiveCurrency();
  const today = useToday();
  const [selectedOwnerId, selectOwner] = useState<string>();
  // The filter turns off when its owner is deleted.
  const ownerId = useRecord('owners', selectedOwnerId)?.id;

  const summary = useMemo(() => {
    const properties = allProperties.filter(
      (property) =>
        property.currency === currency && (ownerId === undefined || property.ownerId === ownerId),
    );
    const heldProperties = properties.filter(isHeld);
    return {
      propertyCount: heldProperties.length,
      figures: calculateFigures(heldProperties),
      trend: calculatePortfolioTrend(properties, valuations, today),
    };
  }, [allProperties, currency, ownerId, today, valuations]);

  return {
    ...summary,
    isLoaded,
    hasPortfolio: isLoaded && allProperties.length > 0,
    ownerId,
    selectOwner,
  };
}
