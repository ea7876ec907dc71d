import { calculateFutureValue, projectGrowth } from '@/domain/calculators/growth';
import { projectLoanBalance } from '@/domain/calculators/loan';

const loan = {
  balanceCents: 1_200_000_00,
  annualRatePct: 12,
  termMonths: 240,
  repaymentType: 'repayment',
};

it.each([
  [-10, 810_000_00],
  [0, 1_000_000_00],
  [20, 1_440_000_00],
])('compounds %d%% over two years', (growthPct, expectedCents) => {
  expect(calculateFutureValue(1_000_000_00, growthPct, 2)).toBe(expectedCents);
});

it('gives equity as the value less every bond', () => {
  const loans = [
    { ...loan, annualRatePct: 0 },
    { ...loan, termMonths: 60 },
  ];
  const years = projectGrowth({ valueCents: 3_000_000_00, growthPct: 0, yearCount: 10, loans });
  expect(years[10]).toMatchObject({ bondCents: 600_000_00, equityCents: 2_400_000_00 });
});

describe('projectLoanBalance', () => {
  it('falls in the first month by the payment less the interest', () => {
    expect(projectLoanBalance(loan, 1)).toBe(1_200_000_00 - (13_213_03 - 12_000_00));
  });

  it('keeps an interest-only balance', () => {
    expect(projectLoanBalance({ ...loan, repaymentType: 'interest_only' }, 480)).toBe(1_200_000_00);
  });

  it('follows an entered payment', () => {
    expect(projectLoanBalance({ ...loan, paymentOverrideCents: 22_000_00 }, 2)).toBe(1_179_900_00);
  });

  it('grows when the entered payment is below the interest', () => {
    expect(projectLoanBalance({ ...loan, paymentOverrideCents: 2000_00 }, 1)).toBe(1_210_000_00);
  });
});
