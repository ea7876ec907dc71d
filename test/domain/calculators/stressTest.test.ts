import { buildProperty } from '@test/support/builders';
import { describePropertyBreakEven, formatDebtCover } from '@/domain/calculators/labels';
import { NO_STRESS, runStressTest } from '@/domain/calculators/stressTest';
import { calculateFigures } from '@/domain/portfolio/figures';

// Net income is 15,000 and interest is 10,000 a month.
const property = buildProperty({
  currentValue: '2000000',
  bondBalance: '1200000',
  bondRatePct: '10',
  bondRepaymentType: 'interest_only',
  monthlyRent: '18000',
  monthlyCosts: '3000',
});
const stressProperty = (scenario, fields = {}) =>
  runStressTest([{ ...property, ...fields }], { ...NO_STRESS, ...scenario }).properties[0];

it('equals the Dashboard with no stress', () => {
  const properties = [
    property,
    { ...property, bondRepaymentType: 'repayment' },
    { ...property, bondPaymentOverride: '13000' },
  ];
  const { cashFlowCents, loanToValuePct } = calculateFigures(properties);
  expect(runStressTest(properties, NO_STRESS).total).toMatchObject({
    cashFlowCents,
    loanToValuePct,
  });
});

it('raises the payment with the rate', () => {
  expect(stressProperty({ rateRisePct: 2 })).toMatchObject({
    cashFlowCents: 3000_00,
    debtCoverRatio: 1.25,
  });
});

it('raises an entered payment by as much as the required payment', () => {
  expect(stressProperty({ rateRisePct: 2 }, { bondPaymentOverride: '11000' }).cashFlowCents).toBe(
    2000_00,
  );
});

it('spreads vacant months over the year', () => {
  expect(stressProperty({ vacantMonths: 2 }).cashFlowCents).toBe(2000_00);
});

it('raises loan to value as the value falls', () => {
  expect(stressProperty({ valueDropPct: 25 }).loanToValuePct).toBe(80);
});

it('lists the lowest cash flow first', () => {
  const vacantProperty = { ...property, monthlyRent: '0' };
  expect(runStressTest([property, vacantProperty], NO_STRESS).properties[0].property).toBe(
    vacantProperty,
  );
});

it('does not round a shortfall up to a debt cover of 1', () => {
  expect(formatDebtCover(0.999)).toBe('0.99×');
});

describe('break-even rate', () => {
  it('is the first basis point with negative cash flow', () => {
    expect(describePropertyBreakEven(stressProperty({}))).toBe(
      'Turns negative at 15.01% (now 10%)',
    );
  });

  it('is below the current rate when cash flow is already negative', () => {
    expect(stressProperty({ vacantMonths: 4 }).breakEvenRisePct).toBe(-0.99);
  });

  it('does not exist for a profitable property with no bond', () => {
    expect(stressProperty({}, { bondBalance: '0' }).breakEvenRisePct).toBe('neverNegative');
  });

  it('does not exist when costs exceed the rent', () => {
    expect(stressProperty({ vacantMonths: 12 }).breakEvenRisePct).toBe('alwaysNegative');
  });

  it('lets one property support another in the total', () => {
    const properties = [property, { ...property, bondBalance: '0' }];
    expect(runStressTest(properties, NO_STRESS).total.breakEvenRisePct).toBe(20.01);
  });
});
