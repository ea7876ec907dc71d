import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormScreen';
import { LargeAmountField } from '@/components/forms/LargeAmountField';
import { RecordGate } from '@/components/layout/RecordGate';
import { useValuationForm } from '@/hooks/properties/useValuationForm';
import { useToday } from '@/hooks/useToday';
import type { Draft, Property } from '@/lib/api/types';
import type { ScreenProps } from '@/navigation/routes';

function ValuationForm({
  property,
  valuation,
}: {
  property: Property;
  valuation?: Draft<'valueHistories'>;
}) {
  const today = useToday();
  const { form, deleteValuation } = useValuationForm(property, valuation);
  return (
    <FormSheet
      title={valuation ? 'Edit valuation' : 'New valuation'}
      submitLabel="Save valuation"
      editor={form}
      onDelete={deleteValuation}
    >
      <LargeAmountField
        control={form.control}
        name="value"
        label="Value"
        currency={property.currency}
        autoFocus={!valuation}
      />
      <DateField
        control={form.control}
        name="date"
        label="Valued on"
        maxDate={today}
        hint="The latest valuation is the property’s current value."
      />
    </FormSheet>
  );
}

export function ValuationFormScreen({ route }: ScreenProps<'ValuationForm'>) {
  return (
    <RecordGate collection="properties" id={route.params.propertyId}>
      {(property) => <ValuationForm property={property} valuation={route.params.valuation} />}
    </RecordGate>
  );
}
