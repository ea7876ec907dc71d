import { Card } from '@/components/ui/Card';
import { Stat, StatRow } from '@/components/ui/Stat';
import { sumBillsByCurrency, UPCOMING_DAY_COUNT, type DueBill } from '@/domain/bills/schedule';
import { formatMoney } from '@/domain/money/formatMoney';

export function BillTotalsCard({ dueBills }: { dueBills: readonly DueBill[] }) {
  return (
    <Card>
      {sumBillsByCurrency(dueBills).map(({ currency, overdueCents, upcomingCents }) => (
        <StatRow key={currency}>
          <Stat
            label="Overdue"
            value={formatMoney(overdueCents, currency)}
            color={overdueCents > 0 ? 'negative' : 'foreground'}
          />
          <Stat
            label={`Next ${UPCOMING_DAY_COUNT} days`}
            value={formatMoney(upcomingCents, currency)}
            isEndAligned
          />
        </StatRow>
      ))}
    </Card>
  );
}
