import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { getDeficitColor } from '@/components/ui/Figure';
import { Stat, StatRow, ValueRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money/formatMoney';
import {
  calculateRestrictedTax,
  FINANCE_COST_EXPLANATION,
  FINANCE_COST_LABEL,
} from '@/domain/tax/financeCosts';
import type { OwnerSummary } from '@/domain/tax/ownerSummary';
import { useCountry } from '@/hooks/account/useProfile';
import { useRecordsById } from '@/hooks/records/useRecords';

export function OwnerTaxFigures({ summary }: { summary: OwnerSummary }) {
  const { incomeCents, expenseCents, netCents, estimatedTaxCents, currency } = summary;
  const restrictedTaxCents = calculateRestrictedTax(
    summary,
    useRecordsById('properties'),
    useCountry().code,
  );

  return (
    <>
      <View className="pb-3">
        <StatRow>
          <Stat label="Income" value={formatMoney(incomeCents, currency)} />
          <Stat label="Expenses" value={formatMoney(expenseCents, currency)} />
          <Stat
            label="Net"
            value={formatMoney(netCents, currency)}
            color={getDeficitColor(netCents)}
          />
        </StatRow>
      </View>
      <Divider />
      <ValueRow label="Estimated tax" value={formatMoney(estimatedTaxCents, currency)} isTotal />
      {restrictedTaxCents !== null && (
        <>
          <Divider />
          <ValueRow label={FINANCE_COST_LABEL} value={formatMoney(restrictedTaxCents, currency)} />
          <Text variant="caption" color="muted" className="pb-4">
            {FINANCE_COST_EXPLANATION}
          </Text>
        </>
      )}
    </>
  );
}
