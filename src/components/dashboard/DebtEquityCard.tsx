import { Card } from '@/components/ui/Card';
import { getDeficitColor } from '@/components/ui/Figure';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/domain/money/formatMoney';
import { calculateEquityPct, type Figures } from '@/domain/portfolio/figures';
import { capitalizeText, joinDetails } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import { useMaskedMoney } from '@/hooks/dashboard/useMaskedMoney';

export function DebtEquityCard({ figures }: { figures: Figures }) {
  const { vocabulary } = useCountry();
  const formatAmount = useMaskedMoney();
  // One share is rounded and the other derived from it, so they add up to 100.
  const equityPct = Math.round(calculateEquityPct(figures));
  const formatLabel = (name: string, pct: number): string =>
    joinDetails(name, figures.valueCents > 0 && formatPercent(pct, { decimalCount: 0 }));

  return (
    <Card>
      <StatRow>
        <Stat
          dotColor="chart"
          label={formatLabel('Equity', equityPct)}
          value={formatAmount(figures.equityCents)}
          color={getDeficitColor(figures.equityCents)}
        />
        <Stat
          dotColor="accent"
          label={formatLabel(`${capitalizeText(vocabulary.bond)}s`, 100 - equityPct)}
          value={formatAmount(figures.bondCents)}
          isEndAligned
        />
      </StatRow>
      <ProgressBar
        label="Equity as a share of value"
        pct={equityPct}
        isSplit={figures.bondCents > 0}
      />
      {figures.accessBondCents > 0 && (
        <Text variant="caption" color="muted">
          {formatAmount(figures.accessBondCents)} of {vocabulary.accessBond} funds available
        </Text>
      )}
    </Card>
  );
}
