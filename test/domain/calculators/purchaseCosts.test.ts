import { COUNTRIES } from '@/constants/countries';
import { PURCHASE_RULES } from '@/constants/purchaseRules';
import { calculatePurchaseCosts } from '@/domain/calculators/purchaseCosts';
import {
  createPurchaseFormValues,
  createRegionValues,
  listTaxFormValues,
  purchaseFormSchema,
} from '@/domain/calculators/purchaseForm';

const calculateForm = (values) => calculatePurchaseCosts(purchaseFormSchema.parse(values));

describe('calculatePurchaseCosts', () => {
  const purchase = { country: 'ZA', priceCents: 2_000_000_00, depositCents: 400_000_00 };

  it('adds the deposit, duty and fees of a South African purchase', () => {
    expect(calculatePurchaseCosts(purchase)).toMatchObject({
      taxCents: 33_786_00,
      legalFeeCents: 42_406_25,
      deedsFeeCents: 1738_00,
      bondFeesCents: 39_268_25,
      cashNeededCents: 517_198_50,
    });
  });

  it('charges no bond fees on a cash purchase', () => {
    expect(calculatePurchaseCosts({ ...purchase, depositCents: 2_000_000_00 }).bondFeesCents).toBe(
      0,
    );
  });

  it('uses an entered fee of 0 in place of the typical fee', () => {
    const fees = { legalFeePct: 0, deedsFeeCents: 0, bondFeesCents: 0 };
    expect(calculatePurchaseCosts({ ...purchase, ...fees }).feesCents).toBe(0);
  });

  it('lists Namibian stamp duty after transfer duty', () => {
    expect(
      calculatePurchaseCosts({ ...purchase, country: 'NA', scale: 'company' }).taxLines,
    ).toEqual([
      { name: 'Transfer duty', amountCents: 240_000_00 },
      { name: 'Stamp duty', amountCents: 24_000_00 },
    ]);
  });

  it('caps the Victorian registry fee', () => {
    expect(
      calculatePurchaseCosts({ ...purchase, country: 'AU', region: 'victoria' }).deedsFeeCents,
    ).toBe(3610_00);
  });
});

it('takes an empty deposit as 20% of the price', () => {
  const values = {
    ...createPurchaseFormValues(COUNTRIES.GB),
    priceCents: '40,000',
    depositCents: '',
  };
  expect(calculateForm(values).depositCents).toBe(8000_00);
});

describe('edited bands', () => {
  let values;
  beforeEach(() => {
    values = { ...createPurchaseFormValues(COUNTRIES.ZA), priceCents: '2,000,000' };
  });

  it('carries a changed rate into the higher bands', () => {
    values.taxes[0].bands[1].ratePct = '4';
    expect(calculateForm(values).taxCents).toBe(38_324_00);
  });

  it('carries a changed threshold into the higher bands', () => {
    values.taxes[0].bands[1].above = '1 310 000';
    expect(calculateForm(values).taxCents).toBe(30_786_00);
  });

  it('rejects a threshold that is not above the previous one', () => {
    values.taxes[0].bands[2].above = '1,210,000';
    expect(purchaseFormSchema.safeParse(values).error.issues).toMatchObject([
      { path: ['taxes', 0, 'bands', 2, 'above'] },
    ]);
  });

  it('keeps an edit when a surcharge is added', () => {
    const taxes = listTaxFormValues({ country: 'GB' });
    taxes[0].bands[0].ratePct = '6';
    expect(listTaxFormValues({ country: 'GB', isForeignBuyer: true }, taxes)[0]).toEqual(taxes[0]);
  });
});

describe('unedited bands', () => {
  const selections = Object.entries(PURCHASE_RULES).flatMap(([country, { regions }]) =>
    regions.flatMap((region) =>
      region.scales.map((scale) => ({ country, region: region.key, scale: scale.key })),
    ),
  );

  it.each(selections)('give the published result in $country $region ($scale)', (selection) => {
    for (const price of [39_999, 260_010, 1_400_001, 25_000_000]) {
      const values = {
        ...createPurchaseFormValues(COUNTRIES[selection.country]),
        ...createRegionValues(selection),
        priceCents: String(price),
        depositCents: '0',
      };
      expect(calculateForm(values)).toEqual(
        calculatePurchaseCosts({ ...selection, priceCents: price * 100, depositCents: 0 }),
      );
    }
  });
});
