import { ResultCard, type ResultFigure } from '@/components/calculators/ResultCard';
import { ListCard } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/Stat';
import {
  hasSavings,
  type BondComparison,
  type BondSchedule,
} from '@/domain/calculators/bondSchedule';
import { formatDuration } from '@/domain/calculators/labels';
import { addMonths } from '@/domain/dates/calendar';
import { formatMonth } from '@/domain/dates/formatDate';
import { formatMoney } from '@/domain/money/formatMoney';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/useToday';
import type { Currency } from '@/lib/api/types';

interface BondSummaryProps {
  comparison: BondComparison | undefined;
  currency: Currency;
}

function listDetails({ comparison, currency }: BondSummaryProps): ResultFigure[] {
  if (comparison && hasSavings(comparison)) {
    return [
      {
        label: 'Interest saved',
        value: formatMoney(comparison.interestSavedCents, currency),
        color: 'summary-line',
      },
      { label: 'Paid off sooner by', value: formatDuration(comparison.monthsSaved) },
    ];
  }
  const schedule = comparison?.schedule;
  return [
    {
      label: 'Interest to pay',
      value: schedule && formatMoney(schedule.totalInterestCents, currency),
    },
    { label: 'Paid off in', value: schedule && formatDuration(schedule.payoffMonths) },
  ];
}

export function BondSummary({ comparison, currency }: BondSummaryProps) {
  return (
    <ResultCard
      label="Monthly repayment"
      value={
        comparison && formatMoney(comparison.schedule.paymentCents, currency, { showCents: true })
      }
      details={listDetails({ comparison, currency })}
    />
  );
}

export function BondTotals({ schedule, currency }: { schedule: BondSchedule; currency: Currency }) {
  const today = useToday();
  return (
    <ListCard>
      <ValueRow label="Ends after" value={formatCount(schedule.payoffMonths, 'month')} />
      <ValueRow label="Last payment" value={formatMonth(addMonths(today, schedule.payoffMonths))} />
      <ValueRow label="Total interest" value={formatMoney(schedule.totalInterestCents, currency)} />
      <ValueRow
        isTotal
        label="Total repaid"
        value={formatMoney(schedule.totalPaidCents, currency)}
      />
    </ListCard>
  );
}
