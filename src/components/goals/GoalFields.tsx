import Target from 'lucide-react-native/icons/target';
import { useWatch, type Control } from 'react-hook-form';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { FieldRow } from '@/components/forms/FieldFrame';
import { AmountField, NumberField } from '@/components/forms/NumberFields';
import { SelectField } from '@/components/forms/SelectField';
import { Notice } from '@/components/ui/Notice';
import { CURRENCY_OPTIONS } from '@/constants/currencies';
import { toOptions } from '@/domain/forms/fields';
import { getMaxGoalDate, type GoalFormValues } from '@/domain/goals/goalForm';
import { formatMetricValue, GOAL_METRIC_LABELS } from '@/domain/goals/labels';
import { calculateMetricValues, type GoalMetric } from '@/domain/goals/progress';
import { useAppSelector, useRecords } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import { selectCurrencies } from '@/store/ledgerSelectors';

const METRIC_OPTIONS = toOptions<GoalMetric>({
  equity: 'Equity',
  portfolio_value: 'Value',
  monthly_cashflow: 'Cash flow',
  property_count: 'Properties',
});

export function GoalFields<Output>({
  control,
}: {
  control: Control<GoalFormValues, unknown, Output>;
}) {
  const today = useToday();
  const properties = useRecords('properties');
  const accountCurrencies = useAppSelector(selectCurrencies);
  const [metric, currency] = useWatch({ control, name: ['metric', 'currency'] });
  const isCount = metric === 'property_count';
  const currentText = formatMetricValue(
    { metric, currency },
    calculateMetricValues(properties, currency)[metric],
  );

  return (
    <>
      <SegmentedField control={control} name="metric" label="Measure" options={METRIC_OPTIONS} />
      <FieldRow>
        {isCount ? (
          <NumberField
            control={control}
            name="target"
            label="Target"
            inputMode="numeric"
            suffix="properties"
            isLast
          />
        ) : (
          <AmountField control={control} name="target" label="Target" currency={currency} isLast />
        )}
        <DateField
          control={control}
          name="targetDate"
          label="Reach it by"
          maxDate={getMaxGoalDate(today)}
        />
      </FieldRow>
      {accountCurrencies.some((accountCurrency) => accountCurrency !== currency) && (
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
          hint="Only properties in this currency count."
        />
      )}
      <Notice
        tone="primary"
        icon={Target}
        message={
          isCount
            ? `You have ${currentText} today.`
            : `${GOAL_METRIC_LABELS[metric]} is ${currentText} today.`
        }
      />
    </>
  );
}
