import {
  buildPropertyWrites,
  buildValuation,
  buildValuationWrites,
} from '@/domain/portfolio/valuationWrites';
import { calculatePortfolioTrend, listValuePoints } from '@/domain/portfolio/valueHistory';
import { buildProperty, buildValueHistory, TODAY } from '@test/support/builders';

const property = buildProperty({ currentValue: '1100000' });
const lastYear = buildValueHistory(property, '2026-01-08', '1000000');
const latest = buildValueHistory(property, '2027-01-01', '1100000');

it('starts the history at the purchase price', () => {
  const points = listValuePoints(
    { ...property, purchaseDate: '2020-01-01', purchasePrice: '800000' },
    [lastYear],
    TODAY,
  );
  expect(points.map(({ valueCents }) => valueCents)).toEqual([
    80_000_000, 100_000_000, 110_000_000,
  ]);
});

describe('growth over 12 months', () => {
  it('counts a purchase at its price, not as growth', () => {
    const purchase = buildProperty({
      purchaseDate: '2026-12-01',
      purchasePrice: '1000000',
      currentValue: '1000000',
    });
    expect(calculatePortfolioTrend([property, purchase], [lastYear], TODAY).growthPct).toBe(5);
  });

  it('spreads a gain over the years since the previous value', () => {
    const held = buildProperty({
      purchaseDate: '2025-01-08',
      purchasePrice: '900000',
      currentValue: '1100000',
    });
    expect(calculatePortfolioTrend([held], [], TODAY).growthPct).toBe(10);
  });

  it('ignores a sold property', () => {
    const sold = buildProperty({
      purchaseDate: '2020-01-01',
      purchasePrice: '1',
      saleDate: '2026-06-01',
      salePrice: '500000',
    });
    expect(calculatePortfolioTrend([property, sold], [lastYear], TODAY).growthPct).toBe(10);
  });

  it('is undefined without an earlier value', () => {
    expect(calculatePortfolioTrend([property], [], TODAY).growthPct).toBeNull();
  });
});

describe('valuation writes', () => {
  it('gives two valuations on one day the same id', () => {
    expect(buildValuation(property.id, TODAY, '1').id).toBe(
      buildValuation(property.id, TODAY, '2').id,
    );
  });

  it('adds no valuation when a property is saved with its value unchanged', () => {
    expect(
      buildPropertyWrites({ ...property, currentValue: '1100000.00' }, property, TODAY),
    ).toHaveLength(1);
  });

  it('keeps the current value when an earlier valuation is added', () => {
    const added = buildValuation(property.id, '2026-06-01', '1050000');
    expect(buildValuationWrites(property, [latest], { added })).toMatchObject([
      { collection: 'valueHistories' },
    ]);
  });

  it('returns to the previous value when the latest valuation is removed', () => {
    expect(
      buildValuationWrites(property, [latest, lastYear], { removed: latest })[1].record,
    ).toMatchObject({ currentValue: '1000000' });
  });
});
