import { Card } from '@/components/ui/Card';
import { getDeficitColor } from '@/components/ui/Figure';
import { FigureTable, type FigureRow } from '@/components/ui/FigureTable';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { NamedDeal } from '@/domain/calculators/buyToLetForm';
import { formatOptionalMoney } from '@/domain/calculators/labels';
import { formatPercent } from '@/domain/money/formatMoney';
import { calculateFigures } from '@/domain/portfolio/figures';
import { useHeldProperties } from '@/hooks/properties/useProperties';
import type { Currency, Property } from '@/lib/api/types';

const MEASURES = [
  { key: 'cashFlowCents', label: 'Monthly cash flow', isAmount: true },
  { key: 'grossYieldPct', label: 'Gross yield', isAmount: false },
  { key: 'netYieldPct', label: 'Net yield', isAmount: false },
  { key: 'cashOnCashPct', label: 'Cash-on-cash return', isAmount: false },
  { key: 'breakEvenRentCents', label: 'Break-even rent', isAmount: true },
] as const;

type Column = Pick<NamedDeal, 'name' | (typeof MEASURES)[number]['key']>;

/** The records hold neither the cash invested nor a vacancy rate. */
function toPortfolioColumn(properties: readonly Property[]): Column {
  const figures = calculateFigures(properties);
  return {
    ...figures,
    name: 'Portfolio',
    cashFlowCents: Math.round(figures.cashFlowCents / properties.length),
    cashOnCashPct: null,
    breakEvenRentCents: null,
  };
}

export function DealComparison({ deals, currency }: { deals: NamedDeal[]; currency: Currency }) {
  const properties = useHeldProperties(currency);
  const hasPortfolio = properties.length > 0;
  const columns: Column[] = hasPortfolio ? [...deals, toPortfolioColumn(properties)] : deals;
  if (columns.length < 2) return null;

  const rows = MEASURES.map(({ key, label, isAmount }): FigureRow => ({
    label,
    cells: columns.map((column) => ({
      text: isAmount ? formatOptionalMoney(column[key], currency) : formatPercent(column[key]),
      color: getDeficitColor(column[key] ?? 0),
    })),
  }));

  return (
    <Section title="Side by side">
      <Card>
        <FigureTable headings={columns.map(({ name }) => name)} rows={rows} />
        {hasPortfolio && (
          <Text variant="caption" color="muted">
            Your portfolio’s figures assume no vacancy. Its cash flow is the average per property.
          </Text>
        )}
      </Card>
    </Section>
  );
}
