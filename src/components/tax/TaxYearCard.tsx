import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { SummaryCard } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { sumBy } from '@/domain/arrays';
import { formatDateRange } from '@/domain/dates/formatDate';
import { formatMoney } from '@/domain/money/formatMoney';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import type { TaxYearState } from '@/hooks/tax/useTaxYear';

export function TaxYearCard({ summaries, range, taxYear, selectTaxYear, taxYears }: TaxYearState) {
  const currency = useActiveCurrency();
  const taxCents = sumBy(summaries, ({ estimatedTaxCents }) => estimatedTaxCents);
  // One owner's loss does not reduce another's profit.
  const profitCents = sumBy(summaries, ({ netCents }) => Math.max(0, netCents));

  return (
    <SummaryCard className="items-center">
      <View className="-mx-3 -mt-3 flex-row items-center self-stretch">
        <IconButton
          icon={ChevronLeft}
          variant="summary"
          label="Previous tax year"
          isDisabled={!taxYears.includes(taxYear - 1)}
          onPress={() => selectTaxYear(taxYear - 1)}
        />
        <Text variant="caption" color="summary-muted" className="flex-1 text-center">
          {formatDateRange(range)}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="summary"
          label="Next tax year"
          isDisabled={!taxYears.includes(taxYear + 1)}
          onPress={() => selectTaxYear(taxYear + 1)}
        />
      </View>
      <Figure variant="display" color="on-summary">
        {formatMoney(taxCents, currency)}
      </Figure>
      <Text variant="caption" color="summary-muted" className="text-center">
        estimated tax on {formatMoney(profitCents, currency)} profit
      </Text>
    </SummaryCard>
  );
}
