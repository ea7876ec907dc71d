import type { FeeScale, PurchaseRules, PurchaseTax } from './types';

const TRANSFER_DUTY: PurchaseTax = {
  name: 'Transfer duty',
  effectiveFrom: '2025-04-01',
  lastConfirmed: '2026-10-28',
  bands: [
    { above: 0, baseAmount: 0, ratePct: 0 },
    { above: 1_210_000, baseAmount: 0, ratePct: 3 },
    { above: 1_663_800, baseAmount: 13_614, ratePct: 6 },
    { above: 2_329_300, baseAmount: 53_544, ratePct: 8 },
    { above: 2_994_800, baseAmount: 106_784, ratePct: 11 },
    { above: 13_310_000, baseAmount: 1_241_456, ratePct: 13 },
  ],
};

// The Law Society guideline, which is charged on the price and again on the bond.
const ATTORNEY_FEE: FeeScale = {
  effectiveFrom: '2026-07-01',
  isTypical: true,
  vatPct: 15,
  bands: [
    { above: 0, amount: 6875 },
    { above: 100_000, amount: 6875, step: { size: 50_000, amount: 1100 } },
    { above: 500_000, amount: 15_675, step: { size: 100_000, amount: 2120 } },
    { above: 1_000_000, amount: 26_275, step: { size: 200_000, amount: 2120 } },
    { above: 5_000_000, amount: 68_675, step: { size: 1_000_000, amount: 5340 } },
  ],
};

const TRANSFER_REGISTRATION_FEE: FeeScale = {
  effectiveFrom: '2026-04-01',
  bands: [
    { above: 0, amount: 50 },
    { above: 100_000, amount: 114 },
    { above: 200_000, amount: 727 },
    { above: 300_000, amount: 956 },
    { above: 600_000, amount: 1346 },
    { above: 800_000, amount: 1546 },
    { above: 1_000_000, amount: 1738 },
    { above: 2_000_000, amount: 2408 },
    { above: 4_000_000, amount: 2922 },
    { above: 6_000_000, amount: 3480 },
    { above: 8_000_000, amount: 4068 },
    { above: 10_000_000, amount: 4844 },
    { above: 15_000_000, amount: 5818 },
    { above: 20_000_000, amount: 7751 },
  ],
};

const BOND_REGISTRATION_FEE: FeeScale = {
  effectiveFrom: '2026-04-01',
  bands: [
    { above: 0, amount: 561 },
    { above: 150_000, amount: 727 },
    { above: 300_000, amount: 956 },
    { above: 600_000, amount: 1346 },
    { above: 800_000, amount: 1546 },
    { above: 1_000_000, amount: 1738 },
    { above: 2_000_000, amount: 2408 },
    { above: 4_000_000, amount: 2922 },
    { above: 6_000_000, amount: 3480 },
    { above: 8_000_000, amount: 4068 },
    { above: 10_000_000, amount: 4844 },
    { above: 15_000_000, amount: 5818 },
    { above: 20_000_000, amount: 6781 },
    { above: 30_000_000, amount: 9690 },
  ],
};

export const SOUTH_AFRICA: PurchaseRules = {
  examplePrice: 1_500_000,
  regions: [
    {
      key: 'national',
      name: 'South Africa',
      scales: [{ key: 'standard', label: 'Any buyer', duties: [TRANSFER_DUTY] }],
      rounding: 'nearestCent',
      isVatSaleExempt: true,
      legalFee: ATTORNEY_FEE,
      deedsFee: TRANSFER_REGISTRATION_FEE,
      bondFees: [ATTORNEY_FEE, BOND_REGISTRATION_FEE],
    },
  ],
};
