import { useWatch } from 'react-hook-form';
import { AmountField } from '@/components/forms/NumberFields';
import { TextField } from '@/components/forms/TextField';
import { AssignmentFields } from '@/components/ledger/AssignmentFields';
import { CategoryField } from '@/components/ledger/CategoryField';
import { Card } from '@/components/ui/Card';
import type { BillEditor } from '@/hooks/bills/useBillForm';
import { useRecordsById } from '@/hooks/records/useRecords';

export function PayeeFields({ form: { control, setValue }, draft }: BillEditor) {
  const property = useRecordsById('properties').get(useWatch({ control, name: 'propertyId' }));
  return (
    <Card>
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
        currency={(property ?? draft).currency}
        isLast
      />
      <CategoryField control={control} name="category" label="Category" kind="expense" />
      <AssignmentFields
        control={control}
        initialOwnerId={draft.ownerId}
        onOwnerCreated={(id) =>
          setValue('ownerId', id, { shouldDirty: true, shouldValidate: true })
        }
      />
    </Card>
  );
}
