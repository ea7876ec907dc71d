import { DateField } from '@/components/forms/DateField';
import { FieldRow } from '@/components/forms/FieldFrame';
import { FormSheet } from '@/components/forms/FormScreen';
import { AmountField } from '@/components/forms/NumberFields';
import { RecordGate } from '@/components/layout/RecordGate';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { isHeld } from '@/domain/portfolio/figures';
import { useSaleForm } from '@/hooks/properties/useSaleForm';
import { useToday } from '@/hooks/useToday';
import type { Property } from '@/lib/api/types';
import type { ScreenProps } from '@/navigation/routes';

function SaleForm({ property }: { property: Property }) {
  const today = useToday();
  const { form, cancelSale } = useSaleForm(property);
  return (
    <FormSheet
      title={`Sale of ${property.name}`}
      submitLabel="Save sale"
      editor={form}
      isNew={isHeld(property)}
    >
      <Text color="muted">
        A sold property leaves your totals and stops its monthly posting, bills and calendars. Its
        history stays in your reports.
      </Text>
      <FieldRow>
        <AmountField
          control={form.control}
          name="salePrice"
          label="Sale price"
          currency={property.currency}
          isLast
        />
        <DateField control={form.control} name="saleDate" label="Sale date" maxDate={today} />
      </FieldRow>
      {!isHeld(property) && !form.isReadOnly && (
        <Button variant="text" isCompact label="It wasn’t sold" onPress={cancelSale} />
      )}
    </FormSheet>
  );
}

export function SaleFormScreen({ route }: ScreenProps<'SaleForm'>) {
  return (
    <RecordGate collection="properties" id={route.params.propertyId}>
      {(property) => <SaleForm property={property} />}
    </RecordGate>
  );
}
