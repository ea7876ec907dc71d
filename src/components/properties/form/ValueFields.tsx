import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/forms/DateField';
import { FieldRow } from '@/components/forms/FieldFrame';
import { MoreOptions } from '@/components/forms/MoreOptions';
import { AmountField } from '@/components/forms/NumberFields';
import { SelectField } from '@/components/forms/SelectField';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { CURRENCY_OPTIONS } from '@/constants/currencies';
import { useProfile } from '@/hooks/account/useProfile';
import { useBondTermPrefill } from '@/hooks/properties/useBondTermPrefill';
import type { PropertyEditor } from '@/hooks/properties/usePropertyForm';
import { usePropertyTransactionCount } from '@/hooks/properties/usePropertyUsage';

export function ValueFields(editor: PropertyEditor) {
  const { control } = editor.form;
  const profile = useProfile();
  const currency = useWatch({ control, name: 'currency' });
  const isCurrencyFixed = usePropertyTransactionCount(editor.draft.id) > 0;
  const prefillBondTerm = useBondTermPrefill(editor);

  return (
    <Section title="Value">
      <Card>
        <FieldRow>
          <AmountField
            control={control}
            name="purchasePrice"
            label="Purchase price"
            currency={currency}
          />
          <DateField
            control={control}
            name="purchaseDate"
            label="Purchase date"
            isOptional
            onEdit={prefillBondTerm}
          />
        </FieldRow>
        <AmountField
          control={control}
          name="currentValue"
          label="Current value"
          currency={currency}
        />
        {!isCurrencyFixed && (
          <MoreOptions label="Another currency" isInUse={currency !== profile.currency}>
            <SelectField
              control={control}
              name="currency"
              label="Currency"
              options={CURRENCY_OPTIONS}
              hint="Fixed once the property has transactions."
            />
          </MoreOptions>
        )}
      </Card>
    </Section>
  );
}
