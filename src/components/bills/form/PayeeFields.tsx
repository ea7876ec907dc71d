import { useWatch } from 'react-hook-form';
import { AmountField } from '@/components/forms/NumberFields';
import { TextField } from '@/components/forms/TextField';
import { AssignmentFields } from '@/components/ledger/AssignmentFields';
import { CategoryField } from '@/components/ledger/CategoryField';
import { NoPropertiesNotice } from '@/components/properties/NoPropertiesNotice';
import { Card } from '@/components/ui/Card';
import type { BillEditor } from '@/hooks/bills/useBillForm';
import { useRecord } from '@/hooks/records/useRecords';

export function PayeeFields({ form: { control, setValue }, draft }: BillEditor) {
  const [propertyId, currency] = useWatch({ control, name: ['propertyId', 'currency'] });
  const property = useRecord('properties', propertyId);
  return (
    <Card>
      <NoPropertiesNotice />
      <TextField
        control={control}
        name="payee"
        label="Payee"
        placeholder="Who you pay"
        autoCapitalize="words"
      />
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        currency={property?.currency ?? currency}
        isLast
      />
      <CategoryField control={control} name="category" label="Category" kind="expense" />
      <AssignmentFields
        control={control}
        initialOwnerId={draft.ownerId}
        setOwnerId={(id) => setValue('ownerId', id, { shouldDirty: true, shouldValidate: true })}
      />
    </Card>
  );
}
