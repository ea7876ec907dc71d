import type { PurchaseRules } from './types';

export const NEW_ZEALAND: PurchaseRules = {
  examplePrice: 700_000,
  regions: [
    {
      key: 'national',
      name: 'New Zealand',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [] }],
      rounding: 'nearestCent',
      legalFee: { isTypical: true, bands: [{ above: 0, ratePct: 0.25 }] },
      deedsFee: { isTypical: true, bands: [{ above: 0, amount: 122 }] },
      bondFees: [{ isTypical: true, bands: [{ above: 0, amount: 122 }] }],
    },
  ],
};
