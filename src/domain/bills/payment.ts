import { addDays, getMonth, isInRange, listMonths, type IsoDate } from '@/domain/dates/calendar';
import type { TransactionsByMonth } from '@/domain/ledger/ledger';
import { assignProperty, createTransactionDraft } from '@/domain/ledger/transactionForm';
import { toCents } from '@/domain/money/cents';
import { foldText } from '@/domain/text';
import type { Draft, Transaction } from '@/lib/api/types';
import type { DueBill } from './schedule';

/** A bank shows a bill's payment within this many days of its date. */
export const PAYMENT_TOLERANCE_DAYS = 10;

/** Finds an imported or typed expense that already records the bill's due occurrence. */
export function findRecordedExpense(
  { bill, dueDate, currency }: DueBill,
  transactionsByMonth: TransactionsByMonth,
): Transaction | undefined {
  const range = {
    start: addDays(dueDate, -PAYMENT_TOLERANCE_DAYS),
    end: addDays(dueDate, PAYMENT_TOLERANCE_DAYS),
  };
  return listMonths(range)
    .flatMap((month) => transactionsByMonth.get(month) ?? [])
    .find(
      (expense) =>
        (expense.propertyId ?? expense.ownerId) === (bill.propertyId ?? bill.ownerId) &&
        (expense.source === 'import' || expense.source === 'manual') &&
        expense.kind === 'expense' &&
        expense.currency === currency &&
        toCents(expense.amount) === toCents(bill.amount) &&
        isInRange(expense.date, range) &&
        (expense.category === bill.category ||
          foldText(expense.note).includes(foldText(bill.payee))),
    );
}

/** An early payment is dated today, unless it must replace part of a later month's posted costs. */
function getPaymentDate({ bill, property, dueDate }: DueBill, today: IsoDate): IsoDate {
  const isInPostedCosts =
    property?.autoPostMonthly && bill.frequency === 'monthly' && bill.includedInMonthlyCosts;
  if (isInPostedCosts && getMonth(dueDate) > getMonth(today)) return dueDate;
  return dueDate < today ? dueDate : today;
}

function buildExpense(dueBill: DueBill, today: IsoDate): Draft<'transactions'> {
  const { bill, property, paymentId } = dueBill;
  const expense: Draft<'transactions'> = {
    ...createTransactionDraft(paymentId, getPaymentDate(dueBill, today), bill.currency),
    ownerId: bill.ownerId,
    category: bill.category,
    amount: bill.amount,
    note: bill.payee,
  };
  return assignProperty(expense, property);
}

/** The payment copies recordedExpense, which the caller then deletes. */
export function buildPayment(
  dueBill: DueBill,
  today: IsoDate,
  recordedExpense?: Transaction,
): Draft<'transactions'> {
  return {
    ...(recordedExpense ?? buildExpense(dueBill, today)),
    id: dueBill.paymentId,
    source: 'bill',
    sourceRef: dueBill.bill.id,
  };
}
