import { useState } from 'react';
import { toReceiptFields } from '@/domain/ledger/receipts';
import {
  assignProperty,
  createTransactionDraft,
  createTransactionFormSchema,
  getDefaultCategory,
  toTransactionFormValues,
  type TransactionFormOutput,
  type TransactionFormValues,
} from '@/domain/ledger/transactionForm';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm, type EditorForm } from '@/hooks/forms/useEditorForm';
import { useEnqueueFiles } from '@/hooks/media/useUploads';
import { useDefaultPropertyId } from '@/hooks/properties/useProperties';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useRecord, useRecordsById } from '@/hooks/records/useRecords';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { Draft } from '@/lib/api/types';

export interface TransactionEditor {
  form: EditorForm<TransactionFormValues, TransactionFormOutput>;
  /** The record that the form started from. */
  draft: Draft<'transactions'>;
  /** undefined for a new transaction. */
  deleteTransaction?: () => void;
}

export function useTransactionForm(
  initialFields: Partial<Draft<'transactions'>> = {},
): TransactionEditor {
  const { generateId } = useServices();
  const today = useToday();
  const currency = useActiveCurrency();
  const propertiesById = useRecordsById('properties');
  const defaultPropertyId = useDefaultPropertyId();
  const storedTransaction = useRecord('transactions', initialFields.id);
  const enqueueFiles = useEnqueueFiles();
  const saveWrites = useSaveWrites();
  const deleteRecord = useDeleteRecord('transactions');

  const [draft] = useState<Draft<'transactions'>>(() => ({
    ...createTransactionDraft(generateId(), today, currency),
    category: getDefaultCategory(initialFields.kind ?? 'expense'),
    propertyId: defaultPropertyId ?? null,
    ...initialFields,
  }));

  const form = useEditorForm({
    schema: createTransactionFormSchema(today, propertiesById),
    defaultValues: toTransactionFormValues(draft),
    onSave: async ({ receipt, ...fields }) => {
      if (receipt?.newFile && !(await enqueueFiles([receipt.newFile]))) return false;
      const transaction = assignProperty(
        { ...draft, ...fields, ...toReceiptFields(receipt) },
        propertiesById.get(fields.propertyId),
      );
      return saveWrites([buildWrite('save', 'transactions', transaction)], {
        message: fields.kind === 'income' ? 'Income saved' : 'Expense saved',
        recordId: draft.id,
      });
    },
  });

  return {
    form,
    draft,
    deleteTransaction:
      storedTransaction &&
      (() => form.closeAfter(() => deleteRecord(storedTransaction, 'Transaction deleted'))),
  };
}
