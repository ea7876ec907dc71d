import { useMemo } from 'react';
import { ListCard } from '@/components/ui/Card';
import { getSignColor } from '@/components/ui/Figure';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/Stat';
import { formatMoney } from '@/domain/money/formatMoney';
import { calculateSaleResult } from '@/domain/portfolio/sale';
import { useAppSelector, useIsLoaded } from '@/hooks/records/useRecords';
import type { Property } from '@/lib/api/types';
import { selectNonOperatingByMonth } from '@/store/ledgerSelectors';

export function SaleFigures({ property }: { property: Property }) {
  const transactionsByMonth = useAppSelector(selectNonOperatingByMonth);
  const isLoaded = useIsLoaded('transactions');
  const result = useMemo(
    () => calculateSaleResult(property, transactionsByMonth),
    [property, transactionsByMonth],
  );
  if (!isLoaded || !result) return null;

  const { saleCents, purchaseCents, capitalCents, gainCents } = result;
  const { currency } = property;
  return (
    <Section title="The sale">
      <ListCard>
        <ValueRow label="Sale price" value={formatMoney(saleCents, currency)} />
        <ValueRow label="Purchase price" value={formatMoney(-purchaseCents, currency)} />
        {capitalCents !== 0 && (
          <ValueRow
            label="Improvements and purchase costs"
            value={formatMoney(-capitalCents, currency)}
          />
        )}
        <ValueRow
          isTotal
          label={gainCents < 0 ? 'Loss' : 'Gain'}
          value={formatMoney(gainCents, currency, { showPlus: true })}
          color={getSignColor(gainCents)}
        />
      </ListCard>
      <Notice message="Before selling costs and tax. Your tax-year estimate leaves out any tax on this sale." />
    </Section>
  );
}
