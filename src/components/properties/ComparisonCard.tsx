import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { getDeficitColor, getSignColor } from '@/components/ui/Figure';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money/formatMoney';
import type { PropertyFigures } from '@/domain/portfolio/comparison';
import { calculateEquityPct } from '@/domain/portfolio/figures';
import { YieldStats } from './YieldStats';

export function ComparisonCard({ property, figures, rank }: PropertyFigures & { rank: number }) {
  const { navigate } = useNavigation();
  const { currency } = property;

  return (
    <Card onPress={() => navigate('PropertyDetail', { propertyId: property.id })}>
      <View className="flex-row items-center gap-2">
        <Badge tone="primary" label={String(rank)} />
        <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
          {property.name}
        </Text>
      </View>
      <StatRow>
        <Stat label="Income" value={formatMoney(figures.rentCents, currency)} />
        <Stat label="Costs" value={formatMoney(figures.costsCents, currency)} />
        <Stat
          label="Cash flow"
          value={formatMoney(figures.cashFlowCents, currency, { showPlus: true })}
          color={getSignColor(figures.cashFlowCents)}
        />
      </StatRow>
      <YieldStats figures={figures} />
      <Divider />
      <StatRow>
        <Stat
          dotColor="chart"
          label="Equity"
          value={formatMoney(figures.equityCents, currency)}
          color={getDeficitColor(figures.equityCents)}
        />
        <Stat
          dotColor="accent"
          label="Debt"
          value={formatMoney(figures.bondCents, currency)}
          isEndAligned
        />
      </StatRow>
      <ProgressBar
        label="Equity as a share of value"
        pct={calculateEquityPct(figures)}
        isSplit={figures.bondCents > 0}
      />
    </Card>
  );
}
