import { Card, ListCard } from '@/components/ui/Card';
import { getSignColor } from '@/components/ui/Figure';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/Stat';
import { formatMoney } from '@/domain/money/formatMoney';
import { calculateFigures } from '@/domain/portfolio/figures';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import type { Property } from '@/lib/api/types';
import { YieldStats } from './YieldStats';

export function MonthlyFigures({ property }: { property: Property }) {
  const { vocabulary } = useCountry();
  const { currency } = property;
  const figures = calculateFigures([property]);
  const rateText =
    property.bondPaymentOverride === null ? ` at ${Number(property.bondRatePct)}%` : '';

  return (
    <Section title="Each month">
      <ListCard>
        <ValueRow label="Rent" value={formatMoney(figures.rentCents, currency)} />
        <ValueRow label="Running costs" value={formatMoney(-figures.costsCents, currency)} />
        {figures.bondCents > 0 && (
          <ValueRow
            label={`${capitalizeText(vocabulary.bond)} payment${rateText}`}
            value={formatMoney(-figures.bondPaymentCents, currency)}
          />
        )}
        <ValueRow
          isTotal
          label="Cash flow"
          value={formatMoney(figures.cashFlowCents, currency, { showPlus: true })}
          color={getSignColor(figures.cashFlowCents)}
        />
      </ListCard>
      <Card>
        <YieldStats figures={figures} />
      </Card>
    </Section>
  );
}
