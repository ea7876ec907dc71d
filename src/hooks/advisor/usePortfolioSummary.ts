import { useMemo } from 'react';
import { buildPortfolioSummary } from '@/domain/advisor/portfolioSummary';
import { useCountry } from '@/hooks/account/useProfile';
import { useRecords } from '@/hooks/records/useRecords';

export function usePortfolioSummary(): string {
  const properties = useRecords('properties');
  const owners = useRecords('owners');
  const { vocabulary } = useCountry();
  return useMemo(
    () => buildPortfolioSummary(properties, owners, vocabulary),
    [owners, properties, vocabulary],
  );
}
