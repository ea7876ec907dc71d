import { buildGoal, buildProperty, TODAY } from '@test/support/builders';
import { createGoalFormSchema, getGoalStart } from '@/domain/goals/goalForm';
import {
  calculateGoalProgress,
  calculateMetricValues,
  listGoalProgress,
} from '@/domain/goals/progress';
import { proposeDealGoal, proposeGrowthGoal, toGoalFields } from '@/domain/goals/proposals';

const property = buildProperty({
  currentValue: '2000000',
  bondBalance: '500000',
  bondPaymentOverride: '5000',
  monthlyRent: '4000',
});
const currentValues = calculateMetricValues([property], 'ZAR');
const calculateProgress = (fields) => calculateGoalProgress(buildGoal(fields), [property], TODAY);

it('measures only held properties in the currency', () => {
  const properties = [
    property,
    buildProperty({ currency: 'EUR' }),
    buildProperty({ saleDate: TODAY }),
  ];
  expect(calculateMetricValues(properties, 'ZAR')).toEqual({
    equity: 1_500_000_00,
    portfolio_value: 2_000_000_00,
    monthly_cashflow: -1000_00,
    property_count: 1,
  });
});

describe('status', () => {
  const halfway = { startDate: '2026-01-08', targetDate: '2028-01-08', startValue: '1000000' };

  it.each([
    ['onTrack', 'at the interpolated value', { ...halfway, target: '2000000' }],
    ['behind', 'below the interpolated value', { ...halfway, target: '2000001' }],
    ['onTrack', 'in the first month', { startDate: '2026-12-09', startValue: '1500000' }],
    [
      'onTrack',
      'until a whole property is due',
      { ...halfway, metric: 'property_count', startValue: '1', target: '2' },
    ],
    ['achieved', 'at the target', { target: '1500000' }],
    ['achieved', 'after the target date too', { target: '1500000', targetDate: '2026-06-01' }],
    ['behind', 'on the target date', { ...halfway, targetDate: TODAY }],
    ['overdue', 'after the target date', { ...halfway, targetDate: '2027-01-07' }],
  ])('is %s %s', (expectedStatus, _condition, fields) => {
    expect(calculateProgress(fields).status).toBe(expectedStatus);
  });
});

describe('progressPct', () => {
  it('stays below 100 until the target is reached', () => {
    expect(calculateProgress({ target: '1500001' }).progressPct).toBe(99);
  });

  it('counts from a negative start', () => {
    expect(
      calculateProgress({ metric: 'monthly_cashflow', startValue: '-4000', target: '0' })
        .progressPct,
    ).toBe(75);
  });

  it('is 0 when the value is below a start and target of 0', () => {
    expect(
      calculateProgress({ metric: 'monthly_cashflow', startValue: '0', target: '0' }).progressPct,
    ).toBe(0);
  });
});

it('lists open goals by date, then overdue goals, then achieved goals', () => {
  const expectedGoals = [
    buildGoal({ targetDate: '2028-01-01' }),
    buildGoal({ targetDate: '2030-01-01' }),
    buildGoal({ targetDate: '2026-01-01' }),
    buildGoal({ targetDate: '2027-02-01', target: '1' }),
  ];
  const progressList = listGoalProgress([...expectedGoals].reverse(), [property], TODAY);
  expect(progressList.map(({ goal }) => goal)).toEqual(expectedGoals);
});

describe('the goal form', () => {
  const values = {
    metric: 'equity',
    currency: 'ZAR',
    target: 'R 6 000 000',
    targetDate: '2029-12-31',
  };
  const storedGoal = buildGoal({ startDate: '2026-01-01', startValue: '900000.00' });

  it.each([
    [{ target: '' }, 'target'],
    [{ metric: 'property_count', target: '2.5' }, 'target'],
    [{ metric: 'property_count', target: '30,000' }, 'target'],
    [{ targetDate: '2027-01-07' }, 'targetDate'],
  ])('rejects %j', (fields, expectedField) => {
    const { error } = createGoalFormSchema(TODAY).safeParse({ ...values, ...fields });
    expect(error?.issues).toMatchObject([{ path: [expectedField] }]);
  });

  it('accepts the past date of an overdue goal', () => {
    const schema = createGoalFormSchema(TODAY, '2026-06-30');
    expect(schema.safeParse({ ...values, targetDate: '2026-06-30' }).success).toBe(true);
  });

  it('keeps the start when only the target changes', () => {
    expect(getGoalStart(storedGoal, values, currentValues, TODAY).startValue).toBe('900000.00');
  });

  it('starts again when the metric changes', () => {
    expect(
      getGoalStart(storedGoal, { ...values, metric: 'monthly_cashflow' }, currentValues, TODAY),
    ).toEqual({
      startDate: TODAY,
      startValue: '-1000.00',
    });
  });
});

describe('a proposed goal', () => {
  const finalYear = { year: 5, valueCents: 2_600_000_75 };

  it('counts an owned property once', () => {
    expect(toGoalFields(proposeGrowthGoal(finalYear, [property]), currentValues, TODAY)).toEqual({
      metric: 'portfolio_value',
      target: '2600000.00',
      targetDate: '2032-01-08',
    });
  });

  it('adds the cash flow of a deal to that of the portfolio', () => {
    expect(toGoalFields(proposeDealGoal(2500_00), currentValues, TODAY).target).toBe('1500.00');
  });

  it('adds a property for a deal with negative cash flow', () => {
    expect(toGoalFields(proposeDealGoal(-1), currentValues, TODAY)).toMatchObject({
      metric: 'property_count',
      target: '2.00',
    });
  });
});
