import type { PurchaseRules, PurchaseTax } from './types';

const TRANSFER_TAX: PurchaseTax = {
  name: 'Transfer tax',
  isUserEntered: true,
  bands: [{ above: 0, baseAmount: 0, ratePct: 0, isOnWholePrice: true }],
};

export const UNITED_STATES: PurchaseRules = {
  examplePrice: 350_000,
  regions: [
    {
      key: 'national',
      name: 'United States',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [TRANSFER_TAX] }],
      rounding: 'nearestCent',
      legalFee: { isTypical: true, bands: [{ above: 0, ratePct: 1 }] },
      deedsFee: { isTypical: true, bands: [{ above: 0, amount: 150 }] },
      bondFees: [],
    },
  ],
};
