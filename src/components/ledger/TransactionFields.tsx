import { useWatch } from 'react-hook-form';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { LargeAmountField } from '@/components/forms/LargeAmountField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { NewOwnerButton } from '@/components/owners/NewOwnerButton';
import { getMaxRecordDate } from '@/domain/dates/calendar';
import { toOptions, toRecordOptions } from '@/domain/forms/fields';
import { getDefaultCategory, NO_PROPERTY } from '@/domain/ledger/transactionForm';
import type { TransactionEditor } from '@/hooks/ledger/useTransactionForm';
import { useAssignableOwners } from '@/hooks/owners/useOwners';
import { useProperties } from '@/hooks/properties/useProperties';
import { useToday } from '@/hooks/useToday';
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
  const owners = useAssignableOwners(draft.ownerId);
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
      <SelectField
        control={control}
        name="propertyId"
        label="Property"
        placeholder="Choose a property"
        options={[...toRecordOptions(properties), { value: NO_PROPERTY, label: 'No property' }]}
      />
      {propertyId === NO_PROPERTY && (
        <>
          <SelectField
            control={control}
            name="ownerId"
            label="Owner"
            placeholder="Choose an owner"
            options={toRecordOptions(owners)}
          />
          <NewOwnerButton
            onCreated={(id) => setValue('ownerId', id, { shouldDirty: true, shouldValidate: true })}
          />
        </>
      )}
      <DateField control={control} name="date" label="Date" maxDate={getMaxRecordDate(today)} />
      <TextField control={control} name="note" label="Note" placeholder="Optional" isLast />
      <ReceiptField control={control} name="receipt" />
    </>
  );
}
