import { calculateDeal } from '@/domain/calculators/buyToLet';

const deal = {
  priceCents: 1_250_000_00,
  depositCents: 250_000_00,
  purchaseCostsCents: 50_000_00,
  annualRatePct: 11,
  termMonths: 240,
  repaymentType: 'repayment',
  rentCents: 15_000_00,
  vacancyPct: 10,
  costsCents: 2000_00,
};

it('deducts vacancy, costs and the bond payment from the rent', () => {
  expect(calculateDeal(deal).cashFlowCents).toBe(1178_12);
});

it('takes the gross yield before vacancy', () => {
  expect(calculateDeal(deal).grossYieldPct).toBe(14.4);
});

it('takes the net yield after vacancy and costs', () => {
  expect(calculateDeal(deal).netYieldPct).toBe(11.04);
});

it('counts purchase costs as cash invested', () => {
  expect(calculateDeal(deal).cashOnCashPct).toBeCloseTo(4.71248, 5);
});

it('has no cash flow at the break-even rent', () => {
  const rentCents = calculateDeal(deal).breakEvenRentCents;
  expect(calculateDeal({ ...deal, rentCents }).cashFlowCents).toBe(0);
});

it('pays only interest on an interest-only bond', () => {
  expect(calculateDeal({ ...deal, repaymentType: 'interest_only' }).bondPaymentCents).toBe(9166_67);
});

it('has no break-even rent at 100% vacancy', () => {
  expect(calculateDeal({ ...deal, vacancyPct: 100 }).breakEvenRentCents).toBeNull();
});

it('has no cash-on-cash return when no cash is invested', () => {
  expect(
    calculateDeal({ ...deal, depositCents: 0, purchaseCostsCents: 0 }).cashOnCashPct,
  ).toBeNull();
});
