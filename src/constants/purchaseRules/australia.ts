import type { FeeScale, PurchaseRules, PurchaseTax } from './types';

// The thresholds are indexed every 1 July.
const NEW_SOUTH_WALES_DUTY: PurchaseTax = {
  name: 'Transfer duty',
  effectiveFrom: '2026-07-01',
  effectiveTo: '2027-06-30',
  lastConfirmed: '2026-11-24',
  minimumTax: 20,
  excessStep: 100,
  bands: [
    { above: 0, baseAmount: 0, ratePct: 1.25 },
    { above: 18_000, baseAmount: 225, ratePct: 1.5 },
    { above: 38_000, baseAmount: 525, ratePct: 1.75 },
    { above: 103_000, baseAmount: 1662, ratePct: 3.5 },
    { above: 387_000, baseAmount: 11_602, ratePct: 4.5 },
    { above: 1_290_000, baseAmount: 52_237, ratePct: 5.5 },
    { above: 3_870_000, baseAmount: 194_137, ratePct: 7 },
  ],
};

const VICTORIA_DUTY: PurchaseTax = {
  name: 'Land transfer duty',
  effectiveFrom: '2021-07-01',
  lastConfirmed: '2026-11-24',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 1.4 },
    { above: 25_000, baseAmount: 350, ratePct: 2.4 },
    { above: 130_000, baseAmount: 2870, ratePct: 6 },
    { above: 960_000, baseAmount: 0, ratePct: 5.5, isOnWholePrice: true },
    { above: 2_000_000, baseAmount: 110_000, ratePct: 6.5 },
  ],
};

const QUEENSLAND_DUTY: PurchaseTax = {
  name: 'Transfer duty',
  lastConfirmed: '2026-11-24',
  excessStep: 100,
  bands: [
    { above: 0, baseAmount: 0, ratePct: 0 },
    { above: 5000, baseAmount: 0, ratePct: 1.5 },
    { above: 75_000, baseAmount: 1050, ratePct: 3.5 },
    { above: 540_000, baseAmount: 17_325, ratePct: 4.5 },
    { above: 1_000_000, baseAmount: 38_025, ratePct: 5.75 },
  ],
};

const LEGAL_FEE: FeeScale = { isTypical: true, bands: [{ above: 0, ratePct: 0.25 }] };

export const AUSTRALIA: PurchaseRules = {
  examplePrice: 750_000,
  regions: [
    {
      key: 'newSouthWales',
      name: 'New South Wales',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [NEW_SOUTH_WALES_DUTY] }],
      rounding: 'nearestCent',
      foreignBuyerSurcharge: {
        name: 'Foreign buyer surcharge',
        bands: [{ above: 0, baseAmount: 0, ratePct: 9, isOnWholePrice: true }],
      },
      legalFee: LEGAL_FEE,
      deedsFee: { isTypical: true, bands: [{ above: 0, amount: 147.7 }] },
      bondFees: [{ isTypical: true, bands: [{ above: 0, amount: 175.7 }] }],
    },
    {
      key: 'victoria',
      name: 'Victoria',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [VICTORIA_DUTY] }],
      rounding: 'nearestUnitHalfDown',
      foreignBuyerSurcharge: {
        name: 'Foreign buyer surcharge',
        bands: [{ above: 0, baseAmount: 0, ratePct: 8, isOnWholePrice: true }],
      },
      legalFee: LEGAL_FEE,
      deedsFee: {
        maximum: 3610,
        isTypical: true,
        bands: [{ above: 0, amount: 99.9, step: { size: 10_000, amount: 23.4 } }],
      },
      bondFees: [{ isTypical: true, bands: [{ above: 0, amount: 125.7 }] }],
    },
    {
      key: 'queensland',
      name: 'Queensland',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [QUEENSLAND_DUTY] }],
      rounding: 'nearestCent',
      foreignBuyerSurcharge: {
        name: 'Foreign buyer surcharge',
        bands: [{ above: 0, baseAmount: 0, ratePct: 8, isOnWholePrice: true }],
      },
      legalFee: LEGAL_FEE,
      deedsFee: {
        isTypical: true,
        bands: [
          { above: 0, amount: 197 },
          { above: 180_000, amount: 197, step: { size: 10_000, amount: 37 } },
        ],
      },
      bondFees: [{ isTypical: true, bands: [{ above: 0, amount: 238.14 }] }],
    },
  ],
};
