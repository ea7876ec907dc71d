import { FieldRow } from '@/components/forms/FieldFrame';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField } from '@/components/forms/NumberFields';
import { RecordGate } from '@/components/layout/RecordGate';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { splitIntoChunks } from '@/domain/arrays';
import { formatMonth } from '@/domain/dates/formatDate';
import type { MissingInterest } from '@/domain/tax/bondInterest';
import { useCountry } from '@/hooks/account/useProfile';
import { useBondInterestForm } from '@/hooks/tax/useBondInterestForm';
import type { ScreenProps } from '@/navigation/routes';

function BondInterestForm({ property, months }: MissingInterest) {
  const { bond } = useCountry().vocabulary;
  const form = useBondInterestForm({ property, months });

  return (
    <FormScreen title={`Add ${bond} interest`} submitLabel="Save interest" editor={form}>
      <Notice
        tone="primary"
        message={`Estimated from the balance at ${Number(property.bondRatePct)}%. Check each month against your ${bond} statement, or clear it to skip it.`}
      />
      <Section title={property.name}>
        <Card>
          {splitIntoChunks([...months.entries()], 2).map((pair, rowIndex) => (
            <FieldRow key={rowIndex}>
              {pair.map(([index, { month }]) => (
                <AmountField
                  key={month}
                  control={form.control}
                  name={`amounts.${index}`}
                  label={formatMonth(month)}
                  currency={property.currency}
                  isLast={index === months.length - 1}
                />
              ))}
            </FieldRow>
          ))}
        </Card>
      </Section>
    </FormScreen>
  );
}

export function BondInterestFormScreen({ route: { params } }: ScreenProps<'BondInterestForm'>) {
  return (
    <RecordGate collection="properties" id={params.propertyId}>
      {(property) => <BondInterestForm property={property} months={params.months} />}
    </RecordGate>
  );
}
