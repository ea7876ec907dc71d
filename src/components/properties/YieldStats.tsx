import { getDeficitColor } from '@/components/ui/Figure';
import { Stat, StatRow } from '@/components/ui/Stat';
import { formatPercent } from '@/domain/money/formatMoney';
import type { Figures } from '@/domain/portfolio/figures';

export function YieldStats({ figures }: { figures: Figures }) {
  return (
    <StatRow>
      <Stat label="Gross yield" value={formatPercent(figures.grossYieldPct)} />
      <Stat
        label="Net yield"
        value={formatPercent(figures.netYieldPct)}
        color={getDeficitColor(figures.netYieldPct ?? 0)}
      />
      <Stat label="Loan to value" value={formatPercent(figures.loanToValuePct)} />
    </StatRow>
  );
}
