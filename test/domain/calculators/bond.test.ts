import publishedExamples from '@test/fixtures/publishedExamples.json';
import fc from 'fast-check';
import { sumBy } from '@/domain/arrays';
import { calculateBondPayment } from '@/domain/calculators/bond';
import {
  amortizeBond,
  calculateBondSchedule,
  compareBondSchedules,
} from '@/domain/calculators/bondSchedule';

const SEEDED_RUNS = { seed: 20270108, numRuns: 500 };
const bond = { principalCents: 1_000_000_00, annualRatePct: 11, termMonths: 240 };

describe('calculateBondPayment', () => {
  it('gives 10,321.88 for 1,000,000 at 11% over 20 years', () => {
    expect(calculateBondPayment(1_000_000_00, 11, 240)).toBe(10_321_88);
  });

  it('divides the principal evenly when the rate is 0', () => {
    expect(calculateBondPayment(15_000_00, 0, 60)).toBe(250_00);
  });

  it('compounds half-yearly on request', () => {
    expect(calculateBondPayment(500_000_00, 5, 300, 'halfYearly')).toBe(2908_02);
  });
});

describe('published loan examples', () => {
  function calculateMetric({ metric, startMonth = 1, endMonth = 1, ...example }) {
    const inputs = {
      principalCents: example.principal * 100,
      annualRatePct: example.annualRatePercent,
      termMonths: example.termMonths,
      compounding: example.compoundingPeriodsPerYear === 2 ? 'halfYearly' : 'monthly',
      extraMonthlyCents: (example.extraMonthlyPayment ?? 0) * 100,
    };
    const { paymentCents, months } = amortizeBond(inputs);
    const { schedule, interestSavedCents, monthsSaved } = compareBondSchedules(inputs);
    const periodInterestCents =
      months[endMonth].cumulativeInterestCents - months[startMonth - 1].cumulativeInterestCents;
    return {
      monthlyPayment: paymentCents / 100,
      periodInterest: periodInterestCents / 100,
      totalPaid: schedule.totalPaidCents / 100,
      totalInterest: schedule.totalInterestCents / 100,
      interestSaved: interestSavedCents / 100,
      payoffMonths: schedule.payoffMonths,
      monthsSaved,
    }[metric];
  }

  it.each(publishedExamples.loan)(
    '$metric of $principal at $annualRatePercent is $expected',
    (example) => {
      expect(Math.abs(calculateMetric(example) - example.expected)).toBeLessThanOrEqual(
        example.tolerance,
      );
    },
  );
});

describe('extra payments', () => {
  it('ends a 20-year bond after 150 months with 2,000 extra', () => {
    expect(calculateBondSchedule({ ...bond, extraMonthlyCents: 2000_00 }).payoffMonths).toBe(150);
  });

  it('lowers the balance by the lump sum in its month and not before', () => {
    const { schedule, baseSchedule } = compareBondSchedules({
      ...bond,
      lumpSumCents: 100_000_00,
      lumpSumMonth: 24,
    });
    const differences = [23, 24].map(
      (month) => baseSchedule.balancesCents[month] - schedule.balancesCents[month],
    );
    expect(differences).toEqual([0, 100_000_00]);
  });

  it('charges no interest when a lump sum settles the bond today', () => {
    expect(calculateBondSchedule({ ...bond, lumpSumCents: 2_000_000_00 })).toMatchObject({
      payoffMonths: 0,
      totalPaidCents: 1_000_000_00,
    });
  });
});

describe('any schedule', () => {
  const anyExtraCents = fc.oneof(fc.constant(0), fc.nat(100_00), fc.nat(100_000_00));
  const anyBond = fc.record({
    principalCents: fc.integer({ min: 0, max: 99_999_999_999_99 }),
    annualRatePct: fc.nat(100_000).map((thousandths) => thousandths / 1000),
    termMonths: fc.integer({ min: 12, max: 480 }),
    compounding: fc.constantFrom('monthly', 'halfYearly'),
    extraMonthlyCents: anyExtraCents,
    lumpSumCents: anyExtraCents,
    lumpSumMonth: fc.nat(480),
  });
  const assertForAnyBond = (predicate) =>
    fc.assert(
      fc.property(anyBond, (inputs) => predicate(compareBondSchedules(inputs), inputs)),
      SEEDED_RUNS,
    );

  it('repays exactly its principal', () => {
    assertForAnyBond(
      ({ schedule }, inputs) =>
        sumBy(schedule.years, (year) => year.principalCents) === inputs.principalCents,
    );
  });

  it('has yearly interest that adds up to the total', () => {
    assertForAnyBond(
      ({ schedule }) =>
        sumBy(schedule.years, (year) => year.interestCents) === schedule.totalInterestCents,
    );
  });

  it('ends within its term', () => {
    assertForAnyBond(({ schedule }, inputs) => schedule.payoffMonths <= inputs.termMonths);
  });

  it('never gains interest from an extra payment', () => {
    assertForAnyBond(({ interestSavedCents }) => interestSavedCents >= 0);
  });

  it('costs the payment times the term when nothing extra is paid', () => {
    assertForAnyBond(
      ({ baseSchedule }, { termMonths }) =>
        Math.abs(baseSchedule.totalPaidCents / termMonths - baseSchedule.paymentCents) < 1,
    );
  });
});
