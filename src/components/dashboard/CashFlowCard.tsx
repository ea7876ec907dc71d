import { View } from 'react-native';
import { YieldStats } from '@/components/properties/YieldStats';
import { Card, Divider } from '@/components/ui/Card';
import { Figure, getSignColor } from '@/components/ui/Figure';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { Figures } from '@/domain/portfolio/figures';
import { useMaskedMoney } from '@/hooks/dashboard/useMaskedMoney';

export function CashFlowCard({ figures }: { figures: Figures }) {
  const formatAmount = useMaskedMoney();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyMedium">Monthly cash flow</Text>
        <Figure variant="heading" color={getSignColor(figures.cashFlowCents)}>
          {formatAmount(figures.cashFlowCents, { showPlus: true })}
        </Figure>
      </View>
      <StatRow>
        <Stat label="Income" value={formatAmount(figures.rentCents)} />
        <Stat label="Costs" value={formatAmount(figures.costsCents)} />
        <Stat label="Repayments" value={formatAmount(figures.bondPaymentCents)} />
      </StatRow>
      <Divider />
      <YieldStats figures={figures} />
    </Card>
  );
}
