import Calculator from 'lucide-react-native/icons/calculator';
import { useWatch } from 'react-hook-form';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { FieldRow } from '@/components/forms/FieldFrame';
import { MoreOptions } from '@/components/forms/MoreOptions';
import { AmountField, NumberField } from '@/components/forms/NumberFields';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { formatMoney } from '@/domain/money/formatMoney';
import { REPAYMENT_OPTIONS } from '@/domain/portfolio/labels';
import { previewBondPayment } from '@/domain/portfolio/propertyForm';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import { useBondTermPrefill } from '@/hooks/properties/useBondTermPrefill';
import type { PropertyEditor } from '@/hooks/properties/usePropertyForm';

export function BondFields(editor: PropertyEditor) {
  const { control } = editor.form;
  const { vocabulary } = useCountry();
  const prefillBondTerm = useBondTermPrefill(editor);
  const currency = useWatch({ control, name: 'currency' });
  const paymentCents = useWatch({ control, compute: previewBondPayment });

  return (
    <Section title={capitalizeText(vocabulary.bond)}>
      <Card>
        <FieldRow>
          <AmountField
            control={control}
            name="bondBalance"
            label="Balance"
            currency={currency}
            onEdit={prefillBondTerm}
          />
          <AmountField
            control={control}
            name="accessBondAvailable"
            label={`${capitalizeText(vocabulary.accessBond)} funds`}
            currency={currency}
          />
        </FieldRow>
        <FieldRow>
          <NumberField control={control} name="bondRatePct" label="Interest rate" suffix="%" />
          <NumberField control={control} name="bondTermMonths" label="Term left" suffix="years" />
        </FieldRow>
        {paymentCents > 0 && (
          <Notice
            tone="primary"
            icon={Calculator}
            message={`About ${formatMoney(paymentCents, currency)} a month`}
          />
        )}
        <MoreOptions
          isInUse={
            editor.draft.bondRepaymentType !== 'repayment' ||
            editor.draft.bondPaymentOverride !== null
          }
        >
          <SegmentedField
            control={control}
            name="bondRepaymentType"
            label="Repayment type"
            options={REPAYMENT_OPTIONS}
          />
          <AmountField
            control={control}
            name="bondPaymentOverride"
            label="Actual monthly payment"
            currency={currency}
            hint="Leave empty to calculate it from the balance, rate and term."
          />
        </MoreOptions>
      </Card>
    </Section>
  );
}
