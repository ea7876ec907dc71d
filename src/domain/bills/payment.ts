import { getMonth, type IsoDate } from '@/domain/dates/calendar';
import { assignProperty, createTransactionDraft } from '@/domain/ledger/transactionForm';
import type { Draft } from '@/lib/api/types';
import type { DueBill } from './schedule';

/** An early payment is dated today, unless it must replace part of a later month's posted costs. */
function getPaymentDate({ bill, property, dueDate }: DueBill, today: IsoDate): IsoDate {
  const isInPostedCosts =
    property?.autoPostMonthly && bill.frequency === 'monthly' && bill.includedInMonthlyCosts;
  if (isInPostedCosts && getMonth(dueDate) > getMonth(today)) return dueDate;
  return dueDate < today ? dueDate : today;
}

export function buildPayment(dueBill: DueBill, today: IsoDate): Draft<'transactions'> {
  const { bill, property, paymentId } = dueBill;
  const payment: Draft<'transactions'> = {
    ...createTransactionDraft(paymentId, getPaymentDate(dueBill, today), bill.currency),
    ownerId: bill.ownerId,
    category: bill.category,
    amount: bill.amount,
    note: bill.payee,
    source: 'bill',
    sourceRef: bill.id,
  };
  return assignProperty(payment, property);
}
