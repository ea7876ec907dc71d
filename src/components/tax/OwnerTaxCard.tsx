import Landmark from 'lucide-react-native/icons/landmark';
import { View } from 'react-native';
import { OWNER_ICONS } from '@/components/owners/ownerIcons';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatDateRange } from '@/domain/dates/formatDate';
import { OWNER_KIND_LABELS } from '@/domain/portfolio/labels';
import type { OwnerSummary } from '@/domain/tax/ownerSummary';
import { joinDetails } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import { useMissingInterest } from '@/hooks/tax/useTaxSummaries';
import { OwnerTaxFigures } from './OwnerTaxFigures';

interface OwnerTaxCardProps {
  summary: OwnerSummary;
  showsRange: boolean;
  /** Opens the breakdown. */
  onPress?: () => void;
}

function InterestReminder({ summary, onPress }: { summary: OwnerSummary; onPress: () => void }) {
  const { vocabulary } = useCountry();
  const missingInterest = useMissingInterest(summary);
  if (missingInterest.length === 0) return null;
  return (
    <View className="pb-4">
      <Notice
        tone="primary"
        icon={Landmark}
        message={`Some ${vocabulary.bond} interest is missing`}
        action={{ label: 'Review', onPress }}
      />
    </View>
  );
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
      {onPress && <InterestReminder summary={summary} onPress={onPress} />}
    </View>
  );
}
