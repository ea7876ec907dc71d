import { useState } from 'react';
import {
  applyBillForm,
  createBillDraft,
  createBillFormSchema,
  toBillFormValues,
  type BillFormOutput,
  type BillFormValues,
  type InitialBill,
} from '@/domain/bills/billForm';
import { listUnpaidOccurrences } from '@/domain/bills/schedule';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm, type EditorForm } from '@/hooks/forms/useEditorForm';
import { useDefaultPropertyId } from '@/hooks/properties/useProperties';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useAppSelector, useRecord, useRecordsById } from '@/hooks/records/useRecords';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { Draft } from '@/lib/api/types';
import { selectPaymentIds } from '@/store/billSelectors';

export interface BillEditor {
  form: EditorForm<BillFormValues, BillFormOutput>;
  /** The record that the form started from. */
  draft: Draft<'recurringBills'>;
  /** undefined for a new bill. */
  deleteBill?: () => void;
}

export function useBillForm(initialFields?: Partial<Draft<'recurringBills'>>): BillEditor {
  const { generateId } = useServices();
  const today = useToday();
  const currency = useActiveCurrency();
  const paymentIds = useAppSelector(selectPaymentIds);
  const propertiesById = useRecordsById('properties');
  const defaultPropertyId = useDefaultPropertyId();
  const storedBill = useRecord('recurringBills', initialFields?.id);
  const saveWrites = useSaveWrites();
  const deleteRecord = useDeleteRecord('recurringBills');

  const [initial] = useState((): InitialBill => {
    const draft = {
      ...createBillDraft(generateId(), today, currency),
      propertyId: defaultPropertyId ?? null,
      ...initialFields,
    };
    const [{ dueDate }] = listUnpaidOccurrences(draft, paymentIds, today);
    return { draft, dueDate };
  });

  const form = useEditorForm({
    schema: createBillFormSchema(initial, propertiesById, today),
    defaultValues: toBillFormValues(initial),
    onSave: (fields) => {
      const bill = applyBillForm(initial, fields, propertiesById.get(fields.propertyId));
      return saveWrites([buildWrite('save', 'recurringBills', bill)], { message: 'Bill saved' });
    },
  });

  return {
    form,
    draft: initial.draft,
    deleteBill:
      storedBill && (() => form.closeAfter(() => deleteRecord(storedBill, 'Bill deleted'))),
  };
}
