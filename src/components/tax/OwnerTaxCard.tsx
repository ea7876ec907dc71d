import { View } from 'react-native';
import { OWNER_ICONS } from '@/components/owners/ownerIcons';
import { ListRow } from '@/components/ui/ListRow';
import { formatDateRange } from '@/domain/dates/formatDate';
import { OWNER_KIND_LABELS } from '@/domain/portfolio/labels';
import type { OwnerSummary } from '@/domain/tax/ownerSummary';
import { joinDetails } from '@/domain/text';
import { OwnerTaxFigures } from './OwnerTaxFigures';
import { InterestReminder, TaxRateReminder } from './TaxReminders';

interface OwnerTaxCardProps {
  summary: OwnerSummary;
  showsRange: boolean;
  /** Opens the breakdown. */
  onPress?: () => void;
}

export function OwnerTaxCard({ summary, showsRange, onPress }: OwnerTaxCardProps) {
  const { owner, range } = summary;
  return (
    <View className="rounded-2xl bg-surface px-4 pt-1">
      <ListRow
        icon={OWNER_ICONS[owner.kind]}
        title={owner.name}
        detail={joinDetails(
          OWNER_KIND_LABELS[owner.kind],
          `${Number(owner.taxRatePct)}%`,
          showsRange && formatDateRange(range),
        )}
        onPress={onPress}
      />
      <OwnerTaxFigures summary={summary} />
      <TaxRateReminder summary={summary} />
      {onPress && <InterestReminder summary={summary} onReview={onPress} />}
    </View>
  );
}
