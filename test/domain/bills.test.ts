import {
  applyBillForm,
  createBillFormSchema,
  toBillFormValues,
  type BillFormValues,
} from '@/domain/bills/billForm';
import { maskAccountNumber } from '@/domain/bills/labels';
import { buildPayment, findRecordedExpense } from '@/domain/bills/payment';
import { listDueBills, listUnpaidOccurrences, sumBillsByCurrency } from '@/domain/bills/schedule';
import type { RecurringBill, Transaction } from '@/lib/api/types';
import { buildBill, buildProperty, buildTransaction, TODAY } from '@test/support/builders';
import { indexById } from '@test/support/reportContext';

const property = buildProperty({ autoPostMonthly: true });

function getPaymentId(billId: string, dueDate: string) {
  const bill = buildBill(property, { id: billId, nextDue: dueDate });
  return listUnpaidOccurrences(bill, new Set(), dueDate)[0].paymentId;
}

function getDueBill(fields: Partial<RecurringBill>, paidDates: string[] = [], parent = property) {
  const bill = buildBill(parent, fields);
  const paymentIds = new Set(paidDates.map((date) => getPaymentId(bill.id, date)));
  return listDueBills([bill], indexById(parent), paymentIds, TODAY)[0];
}

it.each([
  ['monthly', ['2028-01-31', '2028-02-29', '2028-03-31']],
  ['quarterly', ['2026-11-30', '2027-02-28', '2027-05-30']],
  ['annual', ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
] as const)('returns a %s bill to its day after a shorter month', (frequency, expectedDates) => {
  const bill = buildBill(property, { frequency, nextDue: expectedDates[0] });
  const occurrences = listUnpaidOccurrences(bill, new Set(), expectedDates.at(-1)!);
  expect(occurrences.map(({ dueDate }) => dueDate)).toEqual(expectedDates);
});

it('is due on the first occurrence without a payment', () => {
  expect(getDueBill({ nextDue: '2026-11-05' }, ['2026-11-05', '2027-01-05']).dueDate).toBe(
    '2026-12-05',
  );
});

// Stored payments would count as unpaid if this value changed.
it('derives a fixed UUID from the bill and the due date', () => {
  expect(getPaymentId('0b0e7a52-1111-4222-8333-000000000001', '2027-01-05')).toBe(
    '11cbeca8-43c5-5920-a833-051f20270105',
  );
});

it('gives two bills with one due date different payment ids', () => {
  expect(getPaymentId('first', TODAY)).not.toBe(getPaymentId('second', TODAY));
});

it('is not overdue on its due date', () => {
  expect(getDueBill({ nextDue: TODAY }).overdueCount).toBe(0);
});

it('totals every overdue and upcoming occurrence', () => {
  expect(sumBillsByCurrency([getDueBill({ nextDue: '2026-12-05', amount: '100' })])).toEqual([
    { currency: 'ZAR', overdueCents: 200_00, upcomingCents: 100_00 },
  ]);
});

it("pauses a sold property's bill", () => {
  expect(getDueBill({}, [], { ...property, saleDate: '2026-12-01' })).toMatchObject({
    isPaused: true,
    overdueCount: 0,
  });
});

it.each([
  [{ nextDue: '2026-12-05' }, '2026-12-05'],
  [{ nextDue: '2027-01-20' }, TODAY],
  [{ nextDue: '2027-02-01' }, '2027-02-01'],
  [{ nextDue: '2027-02-01', includedInMonthlyCosts: false }, TODAY],
])('dates the payment of %j on %s', (fields, expectedDate) => {
  expect(buildPayment(getDueBill(fields), TODAY).date).toBe(expectedDate);
});

describe('form', () => {
  function submitForm(changes: Partial<BillFormValues>) {
    const initial = {
      draft: buildBill(property, { nextDue: '2026-12-31' }),
      dueDate: '2027-02-28',
    };
    const schema = createBillFormSchema(initial, indexById(property), TODAY);
    return applyBillForm(
      initial,
      schema.parse({ ...toBillFormValues(initial), ...changes }),
      property,
    );
  }

  it('keeps the 31st when only the amount changes in February', () => {
    expect(submitForm({ amount: '2 000,50' })).toMatchObject({
      amount: '2000.50',
      nextDue: '2026-12-31',
    });
  });

  it('starts a new frequency from the date shown', () => {
    expect(submitForm({ frequency: 'annual' }).nextDue).toBe('2027-02-28');
  });

  it('rejects a date more than a year ahead', () => {
    expect(() => submitForm({ nextDue: '2028-01-09' })).toThrow('no more than a year ahead');
  });
});

it.each([
  ['6200 1234 821', '•••• 4821'],
  ['4821', '••••'],
])('masks the account number %s', (accountNumber, expected) => {
  expect(maskAccountNumber(accountNumber)).toBe(expected);
});

describe('findRecordedExpense', () => {
  function isFound(fields: Partial<Transaction>) {
    const defaults = {
      source: 'import',
      date: '2027-01-04',
      category: 'rates',
      amount: '1840.00',
    } as const;
    const expense = buildTransaction(property, { ...defaults, ...fields });
    const transactionsByMonth = new Map([[expense.date.slice(0, 7), [expense]]]);
    return (
      findRecordedExpense(getDueBill({ nextDue: '2027-01-05' }), transactionsByMonth) === expense
    );
  }

  it.each<Partial<Transaction>>([
    { source: 'manual' },
    { date: '2026-12-26' },
    { category: 'other_expense', note: 'DEBIT ORDER CITY RATES 4471' },
  ])('finds an expense with %j', (fields) => {
    expect(isFound(fields)).toBe(true);
  });

  it.each<Partial<Transaction>>([
    { source: 'bill' },
    { date: '2026-12-25' },
    { category: 'repairs' },
    { amount: '1840.01' },
    { propertyId: buildProperty().id },
  ])('ignores an expense with %j', (fields) => {
    expect(isFound(fields)).toBe(false);
  });
});
