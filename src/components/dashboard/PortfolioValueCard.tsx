import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';
import { LineChart } from '@/components/charts/LineChart';
import { SummaryCard } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatShortMonth, getShortMonthName } from '@/domain/dates/formatDate';
import { formatPercent } from '@/domain/money/formatMoney';
import type { PortfolioTrend } from '@/domain/portfolio/valueHistory';
import { formatCount, joinDetails } from '@/domain/text';
import { useMaskedMoney } from '@/hooks/dashboard/useMaskedMoney';
import { usePreferences } from '@/hooks/usePreferences';

function GrowthLabel({ growthPct }: { growthPct: number }) {
  const color = growthPct < 0 ? 'summary-negative' : 'summary-line';
  return (
    <>
      <Icon icon={growthPct < 0 ? ArrowDownRight : ArrowUpRight} color={color} size={16} />
      <Text variant="captionStrong" color={color}>
        {formatPercent(growthPct)}
      </Text>
    </>
  );
}

interface PortfolioValueCardProps {
  valueCents: number;
  propertyCount: number;
  trend: PortfolioTrend;
}

export function PortfolioValueCard({
  valueCents,
  propertyCount,
  trend: { points, growthPct },
}: PortfolioValueCardProps) {
  const formatAmount = useMaskedMoney();
  const { areAmountsHidden, updatePreferences } = usePreferences();

  return (
    <SummaryCard>
      <Text variant="caption" color="summary-muted">
        Portfolio value
      </Text>
      <Figure variant="display" color="on-summary">
        {formatAmount(valueCents)}
      </Figure>
      <View className="flex-row flex-wrap items-center gap-1">
        {growthPct !== null && <GrowthLabel growthPct={growthPct} />}
        <Text variant="caption" color="summary-muted">
          {joinDetails(
            growthPct !== null && 'in 12 months',
            formatCount(propertyCount, 'property', 'properties'),
          )}
        </Text>
      </View>
      {!areAmountsHidden && (
        <View className="pt-3">
          <LineChart
            isOnSummary
            height={92}
            description={`Portfolio value over 12 months, from ${formatAmount(points[0].valueCents)} to ${formatAmount(valueCents)}`}
            xValues={points.map((_, index) => index)}
            series={[
              {
                valuesCents: points.map((point) => point.valueCents),
                color: 'summary-line',
                style: 'area',
              },
            ]}
            formatXLabel={(index) => getShortMonthName(points[index].date)}
            formatTooltip={(index) =>
              joinDetails(
                formatShortMonth(points[index].date),
                formatAmount(points[index].valueCents),
              )
            }
          />
        </View>
      )}
      <View className="absolute right-2 top-2">
        <IconButton
          variant="summary"
          icon={areAmountsHidden ? EyeOff : Eye}
          label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
          onPress={() => updatePreferences({ areAmountsHidden: !areAmountsHidden })}
        />
      </View>
    </SummaryCard>
  );
}
