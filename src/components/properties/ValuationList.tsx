import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import { ScreenList } from '@/components/layout/ScreenContent';
import { Card, ListCardSlice } from '@/components/ui/Card';
import { Figure, getSignColor } from '@/components/ui/Figure';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/dates/formatDate';
import { toCents } from '@/domain/money/cents';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import { calculatePct } from '@/domain/money/ratio';
import { getLatestValueCents } from '@/domain/portfolio/figures';
import { useValuations } from '@/hooks/properties/useProperties';
import type { Property } from '@/lib/api/types';
import { ValueChart } from './ValueChart';

function ValueChange({ value, previousValue }: { value: string; previousValue: string }) {
  const changePct = calculatePct(toCents(value) - toCents(previousValue), toCents(previousValue));
  if (changePct === null) return null;
  return (
    <Figure variant="label" color={getSignColor(changePct)}>
      {formatPercent(changePct, { showPlus: true })}
    </Figure>
  );
}

export function ValuationList({ property }: { property: Property }) {
  const { navigate } = useNavigation();
  const valuations = useValuations(property.id);
  const { currency, purchaseDate } = property;
  const purchaseCents = toCents(property.purchasePrice);

  return (
    <ScreenList
      header={
        <Card>
          <Text variant="caption" color="muted" className="-mb-3">
            {property.name}
          </Text>
          <Figure variant="title">{formatMoney(getLatestValueCents(property), currency)}</Figure>
          <ValueChart property={property} />
        </Card>
      }
      data={valuations}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListCardSlice isFirst={index === 0} isLast={false}>
          <ListRow
            icon={ChartLine}
            title={index === 0 ? 'Latest valuation' : 'Valuation'}
            detail={formatDate(item.date)}
            trailing={
              <View className="items-end">
                <Figure>{formatMoney(toCents(item.value), currency)}</Figure>
                <ValueChange
                  value={item.value}
                  previousValue={valuations.at(index + 1)?.value ?? property.purchasePrice}
                />
              </View>
            }
            onPress={() => navigate('ValuationForm', { propertyId: property.id, valuation: item })}
          />
        </ListCardSlice>
      )}
      ListFooterComponent={
        <ListCardSlice isFirst={valuations.length === 0} isLast>
          <ListRow
            icon={KeyRound}
            tone="accent"
            title="Purchase"
            detail={purchaseDate ? formatDate(purchaseDate) : 'Add the date'}
            trailing={
              purchaseCents > 0 ? (
                <Figure>{formatMoney(purchaseCents, currency)}</Figure>
              ) : undefined
            }
            onPress={() => navigate('PropertyForm', { draft: property })}
          />
        </ListCardSlice>
      }
    />
  );
}
