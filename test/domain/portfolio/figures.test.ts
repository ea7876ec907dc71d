import { rankProperties } from '@/domain/portfolio/comparison';
import { calculateFigures, calculatePropertyBondPayment } from '@/domain/portfolio/figures';
import { buildProperty } from '@test/support/builders';

const bonded = buildProperty({
  bondBalance: '1000000',
  bondRatePct: '11',
  bondTermMonths: 240,
  monthlyRent: '15000',
  monthlyCosts: '2000',
});

it('does not reduce equity by access bond funds', () => {
  expect(calculateFigures([{ ...bonded, accessBondAvailable: '50000' }]).equityCents).toBe(
    100_000_000,
  );
});

it('allows negative equity', () => {
  expect(calculateFigures([{ ...bonded, currentValue: '900000' }]).equityCents).toBe(-10_000_000);
});

it('subtracts costs and the bond payment from rent', () => {
  expect(calculateFigures([bonded]).cashFlowCents).toBe(267_812);
});

it('leaves the bond payment out of the net yield', () => {
  expect(calculateFigures([bonded]).netYieldPct).toBe(7.8);
});

it('has no yield when the value is 0', () => {
  expect(calculateFigures([{ ...bonded, currentValue: '0' }]).grossYieldPct).toBeNull();
});

it('divides total rent by total value', () => {
  const properties = [
    buildProperty({ currentValue: '1000000', monthlyRent: '10000' }),
    buildProperty({ currentValue: '3000000', monthlyRent: '10000' }),
  ];
  expect(calculateFigures(properties).grossYieldPct).toBe(6);
});

it.each([
  ['an annuity', {}, 1_032_188],
  ['a rate of 0', { bondRatePct: '0' }, 416_667],
  ['interest only', { bondRepaymentType: 'interest_only' }, 916_667],
  ['an override', { bondPaymentOverride: '12000' }, 1_200_000],
  ['a repaid bond with an override', { bondBalance: '0', bondPaymentOverride: '12000' }, 0],
  ['no stored term', { bondTermMonths: null }, 1_032_188],
] as const)('calculates the bond payment for %s', (_name, fields, expected) => {
  expect(calculatePropertyBondPayment({ ...bonded, ...fields })).toBe(expected);
});

it.each([true, false])('ranks an undefined yield last when isAscending is %p', (isAscending) => {
  const unvalued = buildProperty({ currentValue: '0' });
  expect(rankProperties([unvalued, bonded], 'grossYieldPct', isAscending)[1].property).toBe(
    unvalued,
  );
});
