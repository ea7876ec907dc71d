import { calculateSaleResult } from '@/domain/portfolio/sale';
import { buildProperty, buildTransaction } from '@test/support/builders';

const property = buildProperty({
  purchasePrice: '700000.00',
  saleDate: '2026-09-15',
  salePrice: '950000.00',
});
const improvement = buildTransaction(property, { category: 'improvements', amount: '40000.00' });

it('deducts the capital rows of every month from the gain', () => {
  const purchaseCosts = { ...improvement, category: 'purchase_costs', amount: '25000.50' };
  const months = new Map([
    ['2026-05', [improvement]],
    ['2021-02', [purchaseCosts]],
  ]);
  expect(calculateSaleResult(property, months)?.gainCents).toBe(18_499_950);
});

it.each([
  ['an operating row', { category: 'repairs' }],
  ["another property's row", { propertyId: 'other' }],
])('ignores %s', (_description, fields) => {
  const months = new Map([['2026-05', [{ ...improvement, ...fields }]]]);
  expect(calculateSaleResult(property, months)?.gainCents).toBe(25_000_000);
});

it('returns null when purchasePrice is 0', () => {
  expect(calculateSaleResult({ ...property, purchasePrice: '0.00' }, new Map())).toBeNull();
});
