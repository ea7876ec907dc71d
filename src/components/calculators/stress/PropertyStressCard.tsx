import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PropertyArtwork } from '@/components/artwork/PropertyArtwork';
import { Card } from '@/components/ui/Card';
import { getDeficitColor, getSignColor } from '@/components/ui/Figure';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { describePropertyBreakEven, formatDebtCover } from '@/domain/calculators/labels';
import type { PropertyStress, StressFigures } from '@/domain/calculators/stressTest';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import type { Currency } from '@/lib/api/types';

export function StressStats({ figures, currency }: { figures: StressFigures; currency: Currency }) {
  const { cashFlowCents, loanToValuePct, debtCoverRatio } = figures;
  return (
    <StatRow>
      <Stat
        label="Cash flow"
        value={formatMoney(cashFlowCents, currency, { showPlus: true })}
        color={getSignColor(cashFlowCents)}
      />
      <Stat
        label="Loan to value"
        value={formatPercent(loanToValuePct)}
        color={getDeficitColor(100 - (loanToValuePct ?? 0))}
      />
      <Stat label="Debt cover" value={formatDebtCover(debtCoverRatio)} />
    </StatRow>
  );
}

export function PropertyStressCard({ stress }: { stress: PropertyStress }) {
  const { navigate } = useNavigation();
  const { property } = stress;
  return (
    <Card onPress={() => navigate('PropertyDetail', { propertyId: property.id })}>
      <View className="flex-row items-center gap-3">
        <PropertyArtwork type={property.type} className="h-11 w-11 rounded-xl" />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {property.name}
          </Text>
          <Text variant="caption" color="muted">
            {describePropertyBreakEven(stress)}
          </Text>
        </View>
      </View>
      <StressStats figures={stress} currency={property.currency} />
    </Card>
  );
}
