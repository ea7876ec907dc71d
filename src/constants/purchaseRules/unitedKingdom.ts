import type { FeeScale, PurchaseRules, PurchaseTax } from './types';

const ENGLAND_STANDARD: PurchaseTax = {
  name: 'Stamp Duty Land Tax',
  effectiveFrom: '2025-04-01',
  lastConfirmed: '2026-11-30',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 0 },
    { above: 125_000, baseAmount: 0, ratePct: 2 },
    { above: 250_000, baseAmount: 2500, ratePct: 5 },
    { above: 925_000, baseAmount: 36_250, ratePct: 10 },
    { above: 1_500_000, baseAmount: 93_750, ratePct: 12 },
  ],
};

const ENGLAND_ADDITIONAL: PurchaseTax = {
  name: 'Stamp Duty Land Tax',
  effectiveFrom: '2025-04-01',
  lastConfirmed: '2026-11-30',
  minimumPrice: 40_000,
  bands: [
    { above: 0, baseAmount: 0, ratePct: 5 },
    { above: 125_000, baseAmount: 6250, ratePct: 7 },
    { above: 250_000, baseAmount: 15_000, ratePct: 10 },
    { above: 925_000, baseAmount: 82_500, ratePct: 15 },
    { above: 1_500_000, baseAmount: 168_750, ratePct: 17 },
  ],
};

// A letting business can claim relief from the flat rate, and then pays ENGLAND_ADDITIONAL.
const ENGLAND_COMPANY: PurchaseTax = {
  ...ENGLAND_ADDITIONAL,
  bands: [
    ...ENGLAND_ADDITIONAL.bands.filter(({ above }) => above < 500_000),
    { above: 500_000, baseAmount: 0, ratePct: 17, isOnWholePrice: true },
  ],
};

const SCOTLAND_STANDARD: PurchaseTax = {
  name: 'Land and Buildings Transaction Tax',
  lastConfirmed: '2026-11-16',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 0 },
    { above: 145_000, baseAmount: 0, ratePct: 2 },
    { above: 250_000, baseAmount: 2100, ratePct: 5 },
    { above: 325_000, baseAmount: 5850, ratePct: 10 },
    { above: 750_000, baseAmount: 48_350, ratePct: 12 },
  ],
};

const SCOTLAND_SUPPLEMENT: PurchaseTax = {
  name: 'Additional Dwelling Supplement',
  effectiveFrom: '2024-12-05',
  lastConfirmed: '2026-11-30',
  minimumPrice: 40_000,
  bands: [{ above: 0, baseAmount: 0, ratePct: 8, isOnWholePrice: true }],
};

const WALES_STANDARD: PurchaseTax = {
  name: 'Land Transaction Tax',
  effectiveFrom: '2022-10-10',
  lastConfirmed: '2026-11-16',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 0 },
    { above: 225_000, baseAmount: 0, ratePct: 6 },
    { above: 400_000, baseAmount: 10_500, ratePct: 7.5 },
    { above: 750_000, baseAmount: 36_750, ratePct: 10 },
    { above: 1_500_000, baseAmount: 111_750, ratePct: 12 },
  ],
};

const WALES_ADDITIONAL: PurchaseTax = {
  name: 'Land Transaction Tax',
  effectiveFrom: '2024-12-11',
  lastConfirmed: '2026-11-30',
  minimumPrice: 40_000,
  bands: [
    { above: 0, baseAmount: 0, ratePct: 5 },
    { above: 180_000, baseAmount: 9000, ratePct: 8.5 },
    { above: 250_000, baseAmount: 14_950, ratePct: 10 },
    { above: 400_000, baseAmount: 29_950, ratePct: 12.5 },
    { above: 750_000, baseAmount: 73_700, ratePct: 15 },
    { above: 1_500_000, baseAmount: 186_200, ratePct: 17 },
  ],
};

const LEGAL_FEE: FeeScale = { isTypical: true, bands: [{ above: 0, ratePct: 0.6 }] };

const LAND_REGISTRY_FEE: FeeScale = {
  effectiveFrom: '2022-01-31',
  bands: [
    { above: 0, amount: 20 },
    { above: 80_000, amount: 40 },
    { above: 100_000, amount: 100 },
    { above: 200_000, amount: 150 },
    { above: 500_000, amount: 295 },
    { above: 1_000_000, amount: 500 },
  ],
};

const SCOTLAND_REGISTRY_FEE: FeeScale = {
  bands: [
    { above: 0, amount: 80 },
    { above: 50_000, amount: 140 },
    { above: 100_000, amount: 260 },
    { above: 150_000, amount: 400 },
    { above: 200_000, amount: 530 },
    { above: 300_000, amount: 660 },
    { above: 500_000, amount: 800 },
    { above: 700_000, amount: 930 },
    { above: 1_000_000, amount: 1100 },
    { above: 2_000_000, amount: 3300 },
    { above: 3_000_000, amount: 5500 },
    { above: 5_000_000, amount: 8250 },
  ],
};

export const UNITED_KINGDOM: PurchaseRules = {
  examplePrice: 250_000,
  regions: [
    {
      key: 'englandAndNorthernIreland',
      name: 'England and N. Ireland',
      scales: [
        {
          key: 'additionalProperty',
          label: 'Investor or second home',
          duties: [ENGLAND_ADDITIONAL],
        },
        { key: 'standard', label: 'Buying an only home', duties: [ENGLAND_STANDARD] },
        {
          key: 'companyWithoutRelief',
          label: 'Company, no letting relief',
          duties: [ENGLAND_COMPANY],
        },
      ],
      rounding: 'floorToUnit',
      foreignBuyerSurcharge: {
        name: 'Non-resident surcharge',
        minimumPrice: 40_000,
        bands: [{ above: 0, baseAmount: 0, ratePct: 2, isOnWholePrice: true }],
      },
      legalFee: LEGAL_FEE,
      deedsFee: LAND_REGISTRY_FEE,
      bondFees: [],
    },
    {
      key: 'scotland',
      name: 'Scotland',
      scales: [
        {
          key: 'additionalProperty',
          label: 'Investor or second home',
          duties: [SCOTLAND_STANDARD, SCOTLAND_SUPPLEMENT],
        },
        { key: 'standard', label: 'Buying an only home', duties: [SCOTLAND_STANDARD] },
      ],
      rounding: 'floorToUnit',
      legalFee: LEGAL_FEE,
      deedsFee: SCOTLAND_REGISTRY_FEE,
      bondFees: [],
    },
    {
      key: 'wales',
      name: 'Wales',
      scales: [
        { key: 'additionalProperty', label: 'Investor or second home', duties: [WALES_ADDITIONAL] },
        { key: 'standard', label: 'Buying an only home', duties: [WALES_STANDARD] },
      ],
      rounding: 'floorToUnit',
      legalFee: LEGAL_FEE,
      deedsFee: LAND_REGISTRY_FEE,
      bondFees: [],
    },
  ],
};
