import { randomUUID } from 'node:crypto';
import { buildChecklist } from '@/domain/accountantPack/checklist';
import { buildPack } from '@/domain/accountantPack/pack';
import type { Booking, Property, Transaction } from '@/lib/api/types';
import {
  buildBooking,
  buildOwner,
  buildProperty,
  buildTransaction,
  TODAY,
} from '@test/support/builders';
import { indexByMonth } from '@test/support/reportContext';

const RANGE = { start: '2026-10-01', end: '2027-09-30' };
const owner = buildOwner();
const house = buildProperty({ ownerId: owner.id });

function buildRent(date: string) {
  return buildTransaction(house, { kind: 'income', category: 'rent', date });
}

function getPack(transactions: Transaction[], range = RANGE) {
  return buildPack(indexByMonth(transactions), { owner, range, currencies: ['ZAR', 'GBP'] });
}

function getChecklist({
  fields = {} as Partial<Property>,
  transactions = [] as Transaction[],
  bookingsToReview = [] as Booking[],
  range = RANGE,
}) {
  const records = {
    transactionsByMonth: indexByMonth(transactions),
    properties: [{ ...house, ...fields }],
    bookingsToReview,
  };
  return buildChecklist(getPack(transactions, range), records, TODAY);
}

describe('contents', () => {
  it('leaves out other owners and other years', () => {
    const included = buildTransaction(house, { date: RANGE.start });
    const transactions = [
      included,
      buildTransaction(house, { date: '2026-09-30' }),
      buildTransaction(buildProperty()),
    ];
    expect(getPack(transactions).transactions).toEqual([included]);
  });

  it('summarizes each currency apart', () => {
    const { summaries } = getPack([
      buildTransaction(house, { amount: '100' }),
      buildTransaction(house, { amount: '7', currency: 'GBP' }),
    ]);
    expect(summaries).toMatchObject([
      { currency: 'ZAR', expenseCents: 100_00 },
      { currency: 'GBP', expenseCents: 7_00 },
    ]);
  });

  it('orders the transactions of all currencies by date', () => {
    const older = buildTransaction(house, { date: '2026-10-02', currency: 'GBP' });
    const newer = buildTransaction(house, { date: '2026-10-03' });
    expect(getPack([newer, older]).transactions).toEqual([older, newer]);
  });

  it('has one summary for a year without entries', () => {
    expect(getPack([]).summaries).toMatchObject([{ currency: 'ZAR', netCents: 0 }]);
  });
});

describe('months with no rent', () => {
  function listDates(options: Parameters<typeof getChecklist>[0]) {
    return getChecklist(options).missingRent.map(({ date }) => date);
  }

  it('leaves out the current month and the future', () => {
    expect(listDates({})).toEqual(['2026-10-01', '2026-11-01', '2026-12-01']);
  });

  it("expects rent on the day of the property's other rent, within the month", () => {
    expect(listDates({ transactions: [buildRent('2026-10-31')] })).toEqual([
      '2026-11-30',
      '2026-12-31',
    ]);
  });

  it('does not take a deposit for rent', () => {
    const deposit = { ...buildRent('2026-10-01'), category: 'tenant_deposit' };
    expect(listDates({ transactions: [deposit] })).toContain('2026-10-01');
  });

  it.each<[string, Partial<Property>, string[]]>([
    ['before the purchase', { purchaseDate: '2026-11-15' }, ['2026-12-01']],
    ['after the sale', { saleDate: '2026-11-01' }, ['2026-10-01']],
    [
      'of the previous owner',
      { ownerTransfers: [{ date: '2026-12-01', previousOwnerId: randomUUID() }] },
      ['2026-12-01'],
    ],
    ['of a short-term let', { rentalType: 'short' }, []],
    ['of a property that is not let', { rentalType: 'none' }, []],
  ])('leaves out the months %s', (_name, fields, expectedDates) => {
    expect(listDates({ fields })).toEqual(expectedDates);
  });

  it.each([
    ['2025-06-01', '2025-05-01', '2026-04-01'],
    ['2025-06-15', '2025-04-15', '2026-03-15'],
  ])('fits rent paid on %s into a year that starts on 6 April', (rentDate, ...expectedEnds) => {
    const range = { start: '2025-04-06', end: '2026-04-05' };
    const dates = listDates({ range, transactions: [buildRent(rentDate)] });
    expect([dates.at(0), dates.at(-1)]).toEqual(expectedEnds);
  });
});

describe('bookings not reviewed', () => {
  const bookingsToReview = [
    buildBooking(house, '2026-09-29', '2026-10-02'),
    buildBooking(house, '2026-12-01', '2026-12-04'),
  ];

  it('counts those that check in during the year', () => {
    expect(getChecklist({ bookingsToReview }).unreviewedBookings).toMatchObject([
      { bookingCount: 1 },
    ]);
  });

  it("leaves out another owner's", () => {
    const fields = { ownerId: randomUUID() };
    expect(getChecklist({ bookingsToReview, fields }).unreviewedBookings).toEqual([]);
  });
});

it('finds a bond with no interest in a second currency', () => {
  const { missingInterest } = getChecklist({
    fields: { currency: 'GBP', bondBalance: '100000', bondRatePct: '5', bondTermMonths: 240 },
  });
  expect(missingInterest.map(({ months }) => months.length)).toEqual([3]);
});

describe('large expenses with no receipt', () => {
  it.each<[Partial<Transaction>, number]>([
    [{}, 1],
    [{ amount: '2499.99' }, 0],
    [{ amount: '200', currency: 'GBP' }, 1],
    [{ category: 'improvements' }, 1],
    [{ source: 'bill' }, 1],
    [{ receiptMediaId: 'receipt' }, 0],
    [{ kind: 'income' }, 0],
    [{ category: 'bond_interest' }, 0],
    [{ category: 'bond_capital' }, 0],
    [{ source: 'auto_monthly' }, 0],
    [{ source: 'booking' }, 0],
  ])('counts a repair of 2,500 with %j as %i', (fields, expectedCount) => {
    const transactions = [buildTransaction(house, { amount: '2500', ...fields })];
    expect(getChecklist({ transactions }).expensesWithoutReceipt).toHaveLength(expectedCount);
  });

  it('lists the largest first', () => {
    const transactions = ['9000', '10000', '3000'].map((amount) =>
      buildTransaction(house, { amount }),
    );
    const { expensesWithoutReceipt } = getChecklist({ transactions });
    expect(expensesWithoutReceipt.map(({ amount }) => amount)).toEqual(['10000', '9000', '3000']);
  });
});
