import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { getSignColor } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Stat, StatRow, ValueRow } from '@/components/ui/Stat';
import { calculateItemTotals, type ItemTotals } from '@/domain/imports/items';
import { formatItemCount } from '@/domain/imports/labels';
import { formatMoney } from '@/domain/money/formatMoney';
import { groupDigits } from '@/domain/text';
import type { ReviewState } from '@/hooks/imports/useImportReview';
import type { ImportKind } from '@/lib/api/types';
import { IMPORT_ICONS } from '../importIcons';

function TotalsRow({ kind, currency, inCents, outCents }: ItemTotals & { kind: ImportKind }) {
  if (kind === 'properties')
    return <ValueRow label="Total value" value={formatMoney(inCents, currency)} />;
  const [inLabel, outLabel] =
    kind === 'payouts' ? ['Gross', 'Deducted'] : ['Money in', 'Money out'];
  return (
    <View className="py-3">
      <StatRow>
        <Stat label={inLabel} dotColor="chart" value={formatMoney(inCents, currency)} />
        <Stat label={outLabel} dotColor="accent" value={formatMoney(outCents, currency)} />
        <Stat
          label="Net"
          value={formatMoney(inCents - outCents, currency, { showPlus: true })}
          color={getSignColor(inCents - outCents)}
          isEndAligned
        />
      </StatRow>
    </View>
  );
}

interface ReviewSummaryProps {
  fileName: string;
  state: ReviewState;
  onOpenColumns: () => void;
}

/** The file, and the totals of its selected rows in each currency. */
export function ReviewSummary({ fileName, state, onOpenColumns }: ReviewSummaryProps) {
  const { kind } = state.preview;
  const { items } = state.review;
  const { getCurrency } = state.assignees;
  const totals = useMemo(() => calculateItemTotals(items, getCurrency), [getCurrency, items]);
  const selectedCount = state.readyItems.length + state.incompleteCount;

  return (
    <ListCard>
      <ListRow
        icon={IMPORT_ICONS[kind]}
        title={fileName}
        detail={`${groupDigits(selectedCount)} of ${formatItemCount(items.length, kind)} ticked`}
        trailing={
          <IconButton
            icon={SlidersHorizontal}
            variant="neutral"
            label="Columns and signs"
            onPress={onOpenColumns}
          />
        }
      />
      {totals.map((total) => (
        <TotalsRow key={total.currency} kind={kind} {...total} />
      ))}
    </ListCard>
  );
}
