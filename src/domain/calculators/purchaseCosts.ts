import type { DutyRounding, FeeScale, PurchaseTax } from '@/constants/purchaseRules/types';
import { sumBy } from '@/domain/arrays';
import { toCents } from '@/domain/money/cents';
import {
  calculateTaxLines,
  findBand,
  getRegion,
  getScale,
  listDuties,
  sumTaxLines,
  type DutySelection,
  type TaxLine,
} from './transferDuty';

/** Each optional field replaces the region's assumption unless it is null or undefined. */
export interface PurchaseInputs extends DutySelection {
  priceCents: number;
  depositCents: number;
  taxes?: PurchaseTax[];
  rounding?: DutyRounding;
  legalFeePct?: number | null;
  deedsFeeCents?: number | null;
  bondFeesCents?: number | null;
  otherCostsCents?: number;
}

export interface PurchaseCosts {
  priceCents: number;
  depositCents: number;
  taxLines: TaxLine[];
  taxCents: number;
  legalFeeCents: number;
  deedsFeeCents: number;
  bondFeesCents: number;
  otherCostsCents: number;
  /** Every cost other than tax. */
  feesCents: number;
  /** Taxes and fees. */
  costsCents: number;
  /** The deposit and the costs. */
  cashNeededCents: number;
}

export function listPurchaseTaxes(selection: DutySelection): PurchaseTax[] {
  return [...listDuties(selection), ...(getScale(selection).otherTaxes ?? [])];
}

function calculateFee(scale: FeeScale, amountCents: number): number {
  const band = findBand(scale.bands, amountCents);
  if (!band) return 0;
  const { above, amount = 0, ratePct = 0, step } = band;
  const { maximum = Infinity, vatPct = 0 } = scale;
  const steppedCents = step
    ? Math.ceil((amountCents - toCents(above)) / toCents(step.size)) * toCents(step.amount)
    : 0;
  const feeCents = toCents(amount) + steppedCents + (amountCents * ratePct) / 100;
  return Math.round((Math.min(feeCents, toCents(maximum)) * (100 + vatPct)) / 100);
}

export function calculatePurchaseCosts(inputs: PurchaseInputs): PurchaseCosts {
  const region = getRegion(inputs);
  const {
    priceCents,
    depositCents,
    taxes = listPurchaseTaxes(inputs),
    rounding = region.rounding,
    legalFeePct = null,
    otherCostsCents = 0,
  } = inputs;
  const bondCents = priceCents - depositCents;

  const taxLines = calculateTaxLines(taxes, priceCents, rounding);
  const legalFeeCents =
    legalFeePct === null
      ? calculateFee(region.legalFee, priceCents)
      : Math.round((priceCents * legalFeePct) / 100);
  const deedsFeeCents = inputs.deedsFeeCents ?? calculateFee(region.deedsFee, priceCents);
  const bondFeesCents =
    inputs.bondFeesCents ?? sumBy(region.bondFees, (scale) => calculateFee(scale, bondCents));

  const taxCents = sumTaxLines(taxLines);
  const feesCents = legalFeeCents + deedsFeeCents + bondFeesCents + otherCostsCents;
  return {
    priceCents,
    depositCents,
    taxLines,
    taxCents,
    legalFeeCents,
    deedsFeeCents,
    bondFeesCents,
    otherCostsCents,
    feesCents,
    costsCents: taxCents + feesCents,
    cashNeededCents: depositCents + taxCents + feesCents,
  };
}
