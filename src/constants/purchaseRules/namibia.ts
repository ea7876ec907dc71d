import type { FeeScale, PurchaseRules, PurchaseTax } from './types';

// The top baseAmount is as published, although the lower bands add up to 799,300.
const INDIVIDUAL_DUTY: PurchaseTax = {
  name: 'Transfer duty',
  effectiveFrom: '2024-10-01',
  lastConfirmed: '2025-03',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 0 },
    { above: 1_100_000, baseAmount: 0, ratePct: 1 },
    { above: 1_580_000, baseAmount: 4800, ratePct: 5 },
    { above: 3_150_000, baseAmount: 83_300, ratePct: 8 },
    { above: 12_100_000, baseAmount: 799_000, ratePct: 11 },
  ],
};

const COMPANY_DUTY: PurchaseTax = {
  name: 'Transfer duty',
  lastConfirmed: '2024-12-17',
  bands: [{ above: 0, baseAmount: 0, ratePct: 12, isOnWholePrice: true }],
};

const INDIVIDUAL_STAMP_DUTY: PurchaseTax = {
  name: 'Stamp duty (typical)',
  lastConfirmed: '2024-12-17',
  excessStep: 1000,
  bands: [
    { above: 0, baseAmount: 0, ratePct: 0 },
    { above: 1_100_000, baseAmount: 0, ratePct: 1 },
  ],
};

const COMPANY_STAMP_DUTY: PurchaseTax = {
  name: 'Stamp duty',
  lastConfirmed: '2024-12-17',
  excessStep: 1000,
  bands: [{ above: 0, baseAmount: 0, ratePct: 1.2 }],
};

const BOND_STAMP_DUTY: FeeScale = {
  isTypical: true,
  bands: [{ above: 0, step: { size: 1000, amount: 5 } }],
};

export const NAMIBIA: PurchaseRules = {
  examplePrice: 1_500_000,
  regions: [
    {
      key: 'national',
      name: 'Namibia',
      scales: [
        {
          key: 'standard',
          label: 'Individual',
          duties: [INDIVIDUAL_DUTY],
          otherTaxes: [INDIVIDUAL_STAMP_DUTY],
        },
        {
          key: 'company',
          label: 'Company or trust',
          duties: [COMPANY_DUTY],
          otherTaxes: [COMPANY_STAMP_DUTY],
        },
      ],
      rounding: 'nearestCent',
      legalFee: { isTypical: true, bands: [{ above: 0, ratePct: 1.5 }] },
      deedsFee: { isTypical: true, bands: [{ above: 0, amount: 300 }] },
      bondFees: [BOND_STAMP_DUTY],
    },
  ],
};
