import type { PurchaseRules, PurchaseTax } from './types';

const STAMP_DUTY: PurchaseTax = {
  name: 'Stamp duty',
  effectiveFrom: '2024-10-02',
  lastConfirmed: '2025-01-06',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 1 },
    { above: 1_000_000, baseAmount: 10_000, ratePct: 2 },
    { above: 1_500_000, baseAmount: 20_000, ratePct: 6 },
  ],
};

export const IRELAND: PurchaseRules = {
  examplePrice: 350_000,
  regions: [
    {
      key: 'national',
      name: 'Ireland',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [STAMP_DUTY] }],
      rounding: 'floorToUnit',
      legalFee: { isTypical: true, bands: [{ above: 0, ratePct: 0.75 }] },
      deedsFee: {
        effectiveFrom: '2012-12-01',
        bands: [
          { above: 0, amount: 400 },
          { above: 50_000, amount: 600 },
          { above: 200_000, amount: 700 },
          { above: 400_000, amount: 800 },
        ],
      },
      bondFees: [{ effectiveFrom: '2012-12-01', bands: [{ above: 0, amount: 175 }] }],
    },
  ],
};
