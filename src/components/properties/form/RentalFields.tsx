import { useWatch } from 'react-hook-form';
import { SegmentedField, SwitchField } from '@/components/forms/ChoiceFields';
import { FieldRow } from '@/components/forms/FieldFrame';
import { AmountField } from '@/components/forms/NumberFields';
import { Card, Divider } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { addMonths } from '@/domain/dates/calendar';
import { getMonthName } from '@/domain/dates/formatDate';
import { toOptions } from '@/domain/forms/fields';
import { RENTAL_TYPE_LABELS } from '@/domain/portfolio/labels';
import { useCountry } from '@/hooks/account/useProfile';
import type { PropertyEditor } from '@/hooks/properties/usePropertyForm';
import { useToday } from '@/hooks/useToday';

export function RentalFields({ form: { control, getValues, resetField } }: PropertyEditor) {
  const { vocabulary } = useCountry();
  const today = useToday();
  const [currency, rentalType] = useWatch({ control, name: ['currency', 'rentalType'] });

  // A hidden field must not keep text that fails validation.
  function resetHiddenRent(): void {
    if (getValues('rentalType') === 'none') resetField('monthlyRent');
  }

  return (
    <Section title="Rental">
      <Card>
        <SegmentedField
          control={control}
          name="rentalType"
          label="Rental type"
          options={toOptions(RENTAL_TYPE_LABELS)}
          onEdit={resetHiddenRent}
        />
        <FieldRow>
          {rentalType !== 'none' && (
            <AmountField
              control={control}
              name="monthlyRent"
              label="Monthly rent"
              currency={currency}
            />
          )}
          <AmountField
            control={control}
            name="monthlyCosts"
            label="Monthly costs"
            currency={currency}
            isLast
          />
        </FieldRow>
        <Text variant="caption" color="muted">
          {rentalType === 'short' && 'Enter a typical month’s takings as the rent. '}
          Leave the {vocabulary.bond} payment out of the costs.
        </Text>
        <Divider />
        <SwitchField
          control={control}
          name="autoPostMonthly"
          label="Post to Accounting monthly"
          hint={`Adds the rent and costs on the 1st of each month, next on 1 ${getMonthName(addMonths(today, 1))}.`}
        />
      </Card>
    </Section>
  );
}
