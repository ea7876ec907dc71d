import { useWatch } from 'react-hook-form';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { FieldRow } from '@/components/forms/FieldFrame';
import { LargeAmountField } from '@/components/forms/LargeAmountField';
import { TextField } from '@/components/forms/TextField';
import { UploadNotice } from '@/components/media/UploadStatus';
import { NoPropertiesNotice } from '@/components/properties/NoPropertiesNotice';
import { getMaxRecordDate } from '@/domain/dates/calendar';
import { toOptions } from '@/domain/forms/fields';
import { getDefaultCategory } from '@/domain/ledger/transactionForm';
import type { TransactionEditor } from '@/hooks/ledger/useTransactionForm';
import { useRecord } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import { AssignmentFields } from './AssignmentFields';
import { AutoPostNotice } from './AutoPostNotice';
import { CategoryField } from './CategoryField';
import { ReceiptField } from './ReceiptField';

const KIND_OPTIONS = toOptions({ income: 'Income', expense: 'Expense' });

export function TransactionFields(editor: TransactionEditor) {
  const { draft, deleteTransaction } = editor;
  const { control, getValues, setValue } = editor.form;
  const today = useToday();
  const [kind, propertyId, currency] = useWatch({
    control,
    name: ['kind', 'propertyId', 'currency'],
  });
  const receipt = useWatch({ control, name: 'receipt' });
  const property = useRecord('properties', propertyId);

  return (
    <>
      <NoPropertiesNotice />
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
        currency={property?.currency ?? currency}
        autoFocus={!deleteTransaction}
      />
      <CategoryField control={control} name="category" label="Category" kind={kind} />
      <AssignmentFields
        control={control}
        initialOwnerId={draft.ownerId}
        setOwnerId={(id) => setValue('ownerId', id, { shouldDirty: true, shouldValidate: true })}
      />
      <AutoPostNotice {...editor} />
      <FieldRow>
        <DateField control={control} name="date" label="Date" maxDate={getMaxRecordDate(today)} />
        <ReceiptField control={control} name="receipt" label="Receipt" />
      </FieldRow>
      <TextField control={control} name="note" label="Note" placeholder="Optional" isLast />
      {receipt && <UploadNotice mediaIds={[receipt.mediaId]} />}
    </>
  );
}
