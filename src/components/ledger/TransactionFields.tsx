import { useWatch } from 'react-hook-form';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { LargeAmountField } from '@/components/forms/LargeAmountField';
import { TextField } from '@/components/forms/TextField';
import { getMaxRecordDate } from '@/domain/dates/calendar';
import { toOptions } from '@/domain/forms/fields';
import { getDefaultCategory } from '@/domain/ledger/transactionForm';
import type { TransactionEditor } from '@/hooks/ledger/useTransactionForm';
import { useProperties } from '@/hooks/properties/useProperties';
import { useToday } from '@/hooks/useToday';
import { AssignmentFields } from './AssignmentFields';
import { CategoryField } from './CategoryField';
import { ReceiptField } from './ReceiptField';

const KIND_OPTIONS = toOptions({ income: 'Income', expense: 'Expense' });

export function TransactionFields({
  form: { control, getValues, setValue },
  draft,
  deleteTransaction,
}: TransactionEditor) {
  const today = useToday();
  const properties = useProperties();
  const [kind, propertyId] = useWatch({ control, name: ['kind', 'propertyId'] });
  const { currency } = properties.find(({ id }) => id === propertyId) ?? draft;

  return (
    <>
      <SegmentedField
        control={control}
        name="kind"
        label="Type"
        options={KIND_OPTIONS}
        onEdit={() => setValue('category', getDefaultCategory(getValues('kind')))}
      />
      <LargeAmountField
        control={control}
        name="amount"
        label="Amount"
        currency={currency}
        autoFocus={!deleteTransaction}
      />
      <CategoryField control={control} name="category" label="Category" kind={kind} />
      <AssignmentFields
        control={control}
        initialOwnerId={draft.ownerId}
        onOwnerCreated={(id) =>
          setValue('ownerId', id, { shouldDirty: true, shouldValidate: true })
        }
      />
      <DateField control={control} name="date" label="Date" maxDate={getMaxRecordDate(today)} />
      <TextField control={control} name="note" label="Note" placeholder="Optional" isLast />
      <ReceiptField control={control} name="receipt" />
    </>
  );
}
