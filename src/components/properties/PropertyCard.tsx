import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { PropertyCover } from '@/components/photos/PropertyCover';
import { PendingLabel } from '@/components/sync/PendingLabel';
import { Card } from '@/components/ui/Card';
import { Figure, getDeficitColor, getSignColor } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { formatShortMonth } from '@/domain/dates/formatDate';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import {
  calculateEquityPct,
  calculateFigures,
  getLatestValueCents,
  isHeld,
} from '@/domain/portfolio/figures';
import { RENTAL_TYPE_LABELS } from '@/domain/portfolio/labels';
import { joinDetails } from '@/domain/text';
import { useIsPending, useRecord } from '@/hooks/records/useRecords';
import type { Property } from '@/lib/api/types';

export const PropertyCard = memo(function PropertyCard({ property }: { property: Property }) {
  const { navigate } = useNavigation();
  const owner = useRecord('owners', property.ownerId);
  const isPending = useIsPending(property.id);
  const figures = calculateFigures([property]);
  const { currency, saleDate } = property;

  return (
    <Card onPress={() => navigate('PropertyDetail', { propertyId: property.id })}>
      <View className="flex-row items-center gap-3">
        <PropertyCover property={property} className="h-[68px] w-[68px] rounded-xl" />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {property.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {joinDetails(owner?.name, !saleDate && RENTAL_TYPE_LABELS[property.rentalType])}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Figure variant="heading">
              {formatMoney(getLatestValueCents(property), currency)}
            </Figure>
            {saleDate && (
              <Text variant="label" color="accent-text">
                Sold {formatShortMonth(saleDate)}
              </Text>
            )}
          </View>
          {isPending && <PendingLabel />}
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </View>
      {isHeld(property) && (
        <>
          <ProgressBar label="Equity as a share of value" pct={calculateEquityPct(figures)} />
          <StatRow>
            <Stat
              label="Equity"
              value={formatMoney(figures.equityCents, currency)}
              color={getDeficitColor(figures.equityCents)}
            />
            <Stat label="Gross yield" value={formatPercent(figures.grossYieldPct)} />
            <Stat
              label="Cash flow"
              value={formatMoney(figures.cashFlowCents, currency, { showPlus: true })}
              color={getSignColor(figures.cashFlowCents)}
            />
          </StatRow>
        </>
      )}
    </Card>
  );
});
