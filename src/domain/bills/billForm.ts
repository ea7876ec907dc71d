import * as z from 'zod';
import { getMaxRecordDate, MIN_DATE, type IsoDate } from '@/domain/dates/calendar';
import {
  definePositiveAmountField,
  defineRequiredTextField,
  defineTextField,
  toAmountInput,
} from '@/domain/forms/fields';
import {
  defineAssignmentFields,
  hasOwner,
  MISSING_OWNER_ERROR,
  toAssignmentValues,
} from '@/domain/ledger/assignment';
import { toDecimal } from '@/domain/money/cents';
import type { Currency, Draft, Property } from '@/lib/api/types';

type BillDraft = Draft<'recurringBills'>;

/** The record that a form starts from, and its first unpaid due date, which the form shows. */
export interface InitialBill {
  draft: BillDraft;
  dueDate: IsoDate;
}

function isScheduleUnchanged(
  { draft, dueDate }: InitialBill,
  fields: Pick<BillDraft, 'frequency' | 'nextDue'>,
): boolean {
  return fields.nextDue === dueDate && fields.frequency === draft.frequency;
}

export function createBillFormSchema(
  initial: InitialBill,
  propertiesById: ReadonlyMap<string, Property>,
  today: IsoDate,
) {
  return (
    z
      .object({
        payee: defineRequiredTextField('Enter who you pay.'),
        amount: definePositiveAmountField().transform(toDecimal),
        category: defineRequiredTextField('Choose a category.'),
        ...defineAssignmentFields(propertiesById),
        frequency: z.enum(['monthly', 'quarterly', 'annual']),
        nextDue: z.string().refine((date) => date >= MIN_DATE, 'Choose a date.'),
        includedInMonthlyCosts: z.boolean(),
        active: z.boolean(),
        bankName: defineTextField(),
        accountNumber: defineTextField(),
        branchCode: defineTextField(),
        reference: defineTextField(),
      })
      .refine(hasOwner, MISSING_OWNER_ERROR)
      // An annual bill that was paid early is due more than a year ahead and must stay editable.
      .refine(
        (fields) =>
          isScheduleUnchanged(initial, fields) || fields.nextDue <= getMaxRecordDate(today),
        {
          path: ['nextDue'],
          message: 'Choose a date no more than a year ahead.',
        },
      )
  );
}

export type BillFormValues = z.input<ReturnType<typeof createBillFormSchema>>;
export type BillFormOutput = z.output<ReturnType<typeof createBillFormSchema>>;

export function createBillDraft(id: string, nextDue: IsoDate, currency: Currency): BillDraft {
  return {
    id,
    ownerId: '',
    propertyId: null,
    payee: '',
    category: '',
    amount: '0.00',
    currency,
    bankName: '',
    accountNumber: '',
    branchCode: '',
    reference: '',
    frequency: 'monthly',
    nextDue,
    active: true,
    includedInMonthlyCosts: true,
  };
}

export function toBillFormValues({ draft, dueDate }: InitialBill): BillFormValues {
  return {
    ...draft,
    ...toAssignmentValues(draft.propertyId, draft.ownerId, draft.currency),
    amount: toAmountInput(draft.amount),
    nextDue: dueDate,
  };
}

/** An unchanged schedule keeps its stored first date, so a bill for the 31st survives an edit in February. */
export function applyBillForm(
  initial: InitialBill,
  fields: BillFormOutput,
  property: Property | undefined,
): BillDraft {
  return {
    ...initial.draft,
    ...fields,
    nextDue: isScheduleUnchanged(initial, fields) ? initial.draft.nextDue : fields.nextDue,
    propertyId: property?.id ?? null,
    ownerId: (property ?? fields).ownerId,
    currency: (property ?? fields).currency,
  };
}
