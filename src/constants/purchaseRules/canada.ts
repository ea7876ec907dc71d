import type { FeeScale, PurchaseRules, PurchaseTax } from './types';

const ONTARIO_TAX: PurchaseTax = {
  name: 'Land transfer tax',
  effectiveFrom: '2017-01-01',
  lastConfirmed: '2026-11-16',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 0.5 },
    { above: 55_000, baseAmount: 275, ratePct: 1 },
    { above: 250_000, baseAmount: 2225, ratePct: 1.5 },
    { above: 400_000, baseAmount: 4475, ratePct: 2 },
    { above: 2_000_000, baseAmount: 36_475, ratePct: 2.5 },
  ],
};

const ONTARIO_SURCHARGE: PurchaseTax = {
  name: 'Provincial foreign buyer surcharge',
  bands: [{ above: 0, baseAmount: 0, ratePct: 25, isOnWholePrice: true }],
};

const TORONTO_TAX: PurchaseTax = {
  name: 'Municipal land transfer tax',
  effectiveFrom: '2026-04-01',
  lastConfirmed: '2026-11-16',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 0.5 },
    { above: 55_000, baseAmount: 275, ratePct: 1 },
    { above: 250_000, baseAmount: 2225, ratePct: 1.5 },
    { above: 400_000, baseAmount: 4475, ratePct: 2 },
    { above: 2_000_000, baseAmount: 36_475, ratePct: 2.5 },
    { above: 3_000_000, baseAmount: 61_475, ratePct: 4.4 },
    { above: 4_000_000, baseAmount: 105_475, ratePct: 5.45 },
    { above: 5_000_000, baseAmount: 159_975, ratePct: 6.5 },
    { above: 10_000_000, baseAmount: 484_975, ratePct: 7.55 },
    { above: 20_000_000, baseAmount: 1_239_975, ratePct: 8.6 },
  ],
};

const BRITISH_COLUMBIA_TAX: PurchaseTax = {
  name: 'Property transfer tax',
  effectiveFrom: '2018-02-21',
  lastConfirmed: '2025-01',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 1 },
    { above: 200_000, baseAmount: 2000, ratePct: 2 },
    { above: 2_000_000, baseAmount: 38_000, ratePct: 3 },
    { above: 3_000_000, baseAmount: 68_000, ratePct: 5 },
  ],
};

const LEGAL_FEE: FeeScale = { isTypical: true, bands: [{ above: 0, ratePct: 0.25 }] };

const REGISTRY_FEE: FeeScale = { isTypical: true, bands: [{ above: 0, amount: 85 }] };

export const CANADA: PurchaseRules = {
  examplePrice: 650_000,
  regions: [
    {
      key: 'ontario',
      name: 'Ontario, outside Toronto',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [ONTARIO_TAX] }],
      rounding: 'nearestCent',
      foreignBuyerSurcharge: ONTARIO_SURCHARGE,
      legalFee: LEGAL_FEE,
      deedsFee: REGISTRY_FEE,
      bondFees: [REGISTRY_FEE],
    },
    {
      key: 'toronto',
      name: 'Toronto',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [ONTARIO_TAX, TORONTO_TAX] }],
      rounding: 'nearestCent',
      foreignBuyerSurcharge: ONTARIO_SURCHARGE,
      legalFee: LEGAL_FEE,
      deedsFee: REGISTRY_FEE,
      bondFees: [REGISTRY_FEE],
    },
    {
      key: 'britishColumbia',
      name: 'British Columbia',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [BRITISH_COLUMBIA_TAX] }],
      rounding: 'nearestCent',
      foreignBuyerSurcharge: {
        name: 'Foreign buyer surcharge (five districts)',
        bands: [{ above: 0, baseAmount: 0, ratePct: 20, isOnWholePrice: true }],
      },
      legalFee: LEGAL_FEE,
      deedsFee: REGISTRY_FEE,
      bondFees: [REGISTRY_FEE],
    },
  ],
};
