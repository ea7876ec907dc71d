import { buildProperty } from '@test/support/builders';
import fc from 'fast-check';
import { COUNTRIES } from '@/constants/countries';
import { bondFormSchema, createBondFormValues } from '@/domain/calculators/bondForm';
import { compareBondSchedules } from '@/domain/calculators/bondSchedule';
import {
  buyToLetFormSchema,
  calculateDeals,
  createBuyToLetFormValues,
} from '@/domain/calculators/buyToLetForm';
import {
  createGrowthFormValues,
  growthFormSchema,
  projectGrowthForm,
} from '@/domain/calculators/growthForm';
import { calculatePurchaseCosts } from '@/domain/calculators/purchaseCosts';
import { createPurchaseFormValues, purchaseFormSchema } from '@/domain/calculators/purchaseForm';
import { calculateFigures } from '@/domain/portfolio/figures';

const TYPED_TEXTS =
  '| |-|.|,|0|0.|.5|0.001|1|1,|1,0|1e9|-10|20|40|100|99999999999.99|NaN|Infinity'.split('|');
const NUMERIC_FIELD_NAME = /Cents$|Pct$|Months?$|Count$|^above$|^minimum/;

/** Returns [object, key] for each leaf of value. */
function listLeaves(value) {
  return Object.entries(value).flatMap(([key, child]) =>
    child && typeof child === 'object' ? listLeaves(child) : [[value, key]],
  );
}

describe.each([
  ['bond', bondFormSchema, createBondFormValues, compareBondSchedules],
  ['buy-to-let', buyToLetFormSchema, createBuyToLetFormValues, calculateDeals],
  ['purchase', purchaseFormSchema, createPurchaseFormValues, calculatePurchaseCosts],
  ['growth', growthFormSchema, createGrowthFormValues, projectGrowthForm],
])('the %s form', (_name, schema, createValues, calculateResult) => {
  it.each(Object.values(COUNTRIES))('opens with valid values in $name', (country) => {
    expect(schema.safeParse(createValues(country)).error).toBeUndefined();
  });

  it('gives a field error or finite results for any typed text', () => {
    const anyEdits = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...TYPED_TEXTS)), {
      maxLength: 4,
    });
    const hasFiniteResult = (country, edits) => {
      const values = createValues(country);
      const fields = listLeaves(values).filter(
        ([parent, key]) => typeof parent[key] === 'string' && NUMERIC_FIELD_NAME.test(key),
      );
      for (const [index, text] of edits) {
        const [parent, key] = fields[index % fields.length];
        parent[key] = text;
      }
      const { data } = schema.safeParse(values);
      if (!data) return true;
      return listLeaves(calculateResult(data)).every(
        ([parent, key]) => typeof parent[key] !== 'number' || Number.isFinite(parent[key]),
      );
    };

    fc.assert(
      fc.property(fc.constantFrom(...Object.values(COUNTRIES)), anyEdits, hasFiniteResult),
      {
        seed: 20270108,
        numRuns: 1000,
      },
    );
  });
});

describe('starting from a property', () => {
  const property = buildProperty({
    bondBalance: '1000000',
    bondRatePct: '11',
    bondTermMonths: 240,
    monthlyRent: '15000',
    monthlyCosts: '2500',
  });

  it('gives a deal the cash flow of the property', () => {
    const [deal] = calculateDeals(
      buyToLetFormSchema.parse(createBuyToLetFormValues(COUNTRIES.ZA, property)),
    );
    expect(deal.cashFlowCents).toBe(calculateFigures([property]).cashFlowCents);
  });

  it('takes the part of an entered payment above the required payment as extra', () => {
    const values = createBondFormValues(COUNTRIES.ZA, {
      ...property,
      bondPaymentOverride: '12321.88',
    });
    expect(values.extraMonthlyCents).toBe('2,000');
  });
});
