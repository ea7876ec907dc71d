import * as z from 'zod';
import type { IsoDate } from '@/domain/dates/calendar';
import {
  definePositiveAmountField,
  defineRecordDateField,
  defineRequiredTextField,
  defineTextField,
  MAX_NOTE_LENGTH,
  requireValue,
  toAmountInput,
} from '@/domain/forms/fields';
import { toDecimal } from '@/domain/money/cents';
import { getOwnerIdOn } from '@/domain/portfolio/ownership';
import type { Currency, Draft, Property, TransactionKind } from '@/lib/api/types';
import {
  defineAssignmentFields,
  hasOwner,
  MISSING_OWNER_ERROR,
  toAssignmentValues,
} from './assignment';
import { getReceipt, type Receipt } from './receipts';

type TransactionDraft = Draft<'transactions'>;

export function createTransactionFormSchema(
  today: IsoDate,
  propertiesById: ReadonlyMap<string, Property>,
) {
  return z
    .object({
      kind: z.enum(['income', 'expense']),
      amount: definePositiveAmountField().transform(toDecimal),
      category: defineRequiredTextField('Choose a category.'),
      ...defineAssignmentFields(propertiesById),
      date: requireValue(defineRecordDateField(today), 'Choose a date.'),
      note: defineTextField(MAX_NOTE_LENGTH),
      receipt: z.custom<Receipt | null>(),
    })
    .refine(hasOwner, MISSING_OWNER_ERROR);
}

export type TransactionFormValues = z.input<ReturnType<typeof createTransactionFormSchema>>;
export type TransactionFormOutput = z.output<ReturnType<typeof createTransactionFormSchema>>;

/** An expense has no default, because a wrong category would misstate the tax estimate. */
export function getDefaultCategory(kind: TransactionKind): string {
  return kind === 'income' ? 'rent' : '';
}

export function createTransactionDraft(
  id: string,
  date: IsoDate,
  currency: Currency,
): TransactionDraft {
  return {
    id,
    ownerId: '',
    propertyId: null,
    date,
    kind: 'expense',
    category: '',
    amount: '0.00',
    currency,
    note: '',
    source: 'manual',
    sourceRef: null,
    receiptMediaId: null,
    receiptMime: null,
  };
}

export function toTransactionFormValues({
  kind,
  amount,
  category,
  propertyId,
  ownerId,
  currency,
  date,
  note,
  receiptMediaId,
  receiptMime,
}: TransactionDraft): TransactionFormValues {
  return {
    kind,
    amount: toAmountInput(amount),
    category,
    ...toAssignmentValues(propertyId, ownerId, currency),
    date,
    note,
    receipt: getReceipt({ receiptMediaId, receiptMime }),
  };
}

/** A transaction of a property takes the property's currency, and its owner on that date. */
export function assignProperty(
  transaction: TransactionDraft,
  property: Draft<'properties'> | undefined,
): TransactionDraft {
  if (!property) return { ...transaction, propertyId: null };
  return {
    ...transaction,
    propertyId: property.id,
    ownerId: getOwnerIdOn(property, transaction.date),
    currency: property.currency,
  };
}
