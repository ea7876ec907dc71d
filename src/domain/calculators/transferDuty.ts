import { PURCHASE_RULES } from '@/constants/purchaseRules';
import type {
  DutyRounding,
  DutyScale,
  PurchaseTax,
  Region,
  RegionKey,
  ScaleKey,
  TaxBand,
} from '@/constants/purchaseRules/types';
import { sumBy } from '@/domain/arrays';
import { toCents } from '@/domain/money/cents';
import type { CountryCode } from '@/lib/api/types';

export interface DutySelection {
  country: CountryCode;
  /** Defaults to the country's first region. */
  region?: RegionKey | null;
  /** Defaults to the scale that an investor pays. */
  scale?: ScaleKey;
  isVatSale?: boolean;
  isForeignBuyer?: boolean;
}

interface DutyInputs extends DutySelection {
  priceCents: number;
  /** The local rate, in a country with no national scale. */
  ratePct?: number;
}

export interface TaxLine {
  name: string;
  amountCents: number;
}

const ROUNDING_FUNCTIONS: Record<DutyRounding, (cents: number) => number> = {
  nearestCent: Math.round,
  floorToUnit: (cents) => Math.floor(cents / 100) * 100,
  nearestUnitHalfDown: (cents) => Math.max(0, Math.ceil(cents / 100 - 0.5)) * 100,
};

export function getRegion({ country, region }: DutySelection): Region {
  const { regions } = PURCHASE_RULES[country];
  const match = region ? regions.find(({ key }) => key === region) : regions[0];
  if (!match) throw new RangeError(`region=${region} does not exist in country=${country}`);
  return match;
}

export function getScale(selection: DutySelection): DutyScale {
  const { scales, key: region } = getRegion(selection);
  const { scale, country } = selection;
  const match = scale ? scales.find(({ key }) => key === scale) : scales[0];
  if (!match)
    throw new RangeError(`scale=${scale} does not exist in country=${country}, region=${region}`);
  return match;
}

export function listDuties(selection: DutySelection): PurchaseTax[] {
  const { isVatSaleExempt, foreignBuyerSurcharge } = getRegion(selection);
  if (selection.isVatSale && isVatSaleExempt) return [];
  const { duties } = getScale(selection);
  return selection.isForeignBuyer && foreignBuyerSurcharge
    ? [...duties, foreignBuyerSurcharge]
    : duties;
}

/** A band includes its upper limit. Returns undefined when amountCents is 0. */
export function findBand<Band extends { above: number }>(
  bands: readonly Band[],
  amountCents: number,
): Band | undefined {
  return bands.filter(({ above }) => toCents(above) < amountCents).at(-1);
}

/** Returns fractional cents. */
export function applyTaxBand(band: TaxBand, priceCents: number, excessStepCents = 1): number {
  const excessCents = priceCents - toCents(band.above);
  const taxableCents = band.isOnWholePrice
    ? priceCents
    : Math.ceil(excessCents / excessStepCents) * excessStepCents;
  return toCents(band.baseAmount) + (taxableCents * band.ratePct) / 100;
}

/** Applies any tax's bands, and returns fractional cents. */
function applyTax(tax: PurchaseTax, priceCents: number): number {
  const { bands, minimumPrice = 0, minimumTax = 0, excessStep = 0.01 } = tax;
  const band = findBand(bands, priceCents);
  if (!band || priceCents < toCents(minimumPrice)) return 0;
  return Math.max(toCents(minimumTax), applyTaxBand(band, priceCents, toCents(excessStep)));
}

/** rounding applies to the running total, so a duty and its surcharge are rounded as one amount. */
export function calculateTaxLines(
  taxes: readonly PurchaseTax[],
  priceCents: number,
  rounding: DutyRounding,
): TaxLine[] {
  const lines: TaxLine[] = [];
  let exactTotalCents = 0;
  for (const tax of taxes) {
    exactTotalCents += applyTax(tax, priceCents);
    // toFixed removes binary error, which could move the total across a rounding boundary.
    const totalCents = ROUNDING_FUNCTIONS[rounding](Number(exactTotalCents.toFixed(5)));
    lines.push({ name: tax.name, amountCents: totalCents - sumTaxLines(lines) });
  }
  return lines;
}

export function sumTaxLines(lines: readonly TaxLine[]): number {
  return sumBy(lines, ({ amountCents }) => amountCents);
}

/** Returns the duty in cents, with any supplement, municipal tax and foreign buyer surcharge. */
export function calculateTransferDuty({
  priceCents,
  ratePct = 0,
  ...selection
}: DutyInputs): number {
  const duties = listDuties(selection).map((duty) =>
    duty.isUserEntered ? { ...duty, bands: [{ above: 0, baseAmount: 0, ratePct }] } : duty,
  );
  return sumTaxLines(calculateTaxLines(duties, priceCents, getRegion(selection).rounding));
}
