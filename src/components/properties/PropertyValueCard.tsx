import { View } from 'react-native';
import { OWNER_ICONS } from '@/components/owners/ownerIcons';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Figure, getDeficitColor, getSignColor } from '@/components/ui/Figure';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { formatDate, formatShortMonth } from '@/domain/dates/formatDate';
import { toCents } from '@/domain/money/cents';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import { calculateFigures, getLatestValueCents, isHeld } from '@/domain/portfolio/figures';
import { getPropertyTypeLabels, RENTAL_TYPE_LABELS } from '@/domain/portfolio/labels';
import { calculateGainPct } from '@/domain/portfolio/valueHistory';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import { useRecord } from '@/hooks/records/useRecords';
import type { Property } from '@/lib/api/types';
import { ValueChart } from './ValueChart';

export function PropertyValueCard({ property }: { property: Property }) {
  const { vocabulary } = useCountry();
  const owner = useRecord('owners', property.ownerId);
  const { currency, purchaseDate, saleDate } = property;
  const figures = calculateFigures([property]);
  const gainPct = calculateGainPct(property);

  return (
    <Card>
      <View className="flex-row flex-wrap gap-1.5">
        {owner && <Badge tone="primary" icon={OWNER_ICONS[owner.kind]} label={owner.name} />}
        <Badge label={getPropertyTypeLabels(vocabulary)[property.type]} />
        {saleDate ? (
          <Badge tone="accent" label={`Sold ${formatDate(saleDate)}`} />
        ) : (
          <Badge label={RENTAL_TYPE_LABELS[property.rentalType]} />
        )}
      </View>
      <View>
        <Figure variant="title">{formatMoney(getLatestValueCents(property), currency)}</Figure>
        {gainPct !== null && (
          <Text variant="caption" color="muted">
            <Text variant="captionStrong" color={getSignColor(gainPct)}>
              {formatPercent(gainPct, { showPlus: true })}
            </Text>
            {` since ${purchaseDate ? formatShortMonth(purchaseDate) : 'purchase'} · bought for ${formatMoney(toCents(property.purchasePrice), currency)}`}
          </Text>
        )}
      </View>
      <ValueChart property={property} />
      {isHeld(property) && (
        <StatRow>
          <Stat
            label="Equity"
            value={formatMoney(figures.equityCents, currency)}
            color={getDeficitColor(figures.equityCents)}
          />
          <Stat
            label={capitalizeText(vocabulary.bond)}
            value={formatMoney(figures.bondCents, currency)}
          />
          <Stat
            label={capitalizeText(vocabulary.accessBond)}
            value={formatMoney(figures.accessBondCents, currency)}
          />
        </StatRow>
      )}
    </Card>
  );
}
