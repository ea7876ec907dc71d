// Amounts in these tables are in currency units, as they are published. docs/countries.md has the sources.
import type { IsoDate } from '@/domain/dates/calendar';

export interface TaxBand {
  /** The band covers prices above this amount, up to and including the next band's. */
  above: number;
  /** The published tax on a price equal to `above`. */
  baseAmount: number;
  ratePct: number;
  /** ratePct applies to the whole price instead of the excess over `above`. */
  isOnWholePrice?: boolean;
}

export interface PurchaseTax {
  name: string;
  effectiveFrom?: IsoDate;
  effectiveTo?: IsoDate;
  /** The date, or the month, of the newest source that shows these bands. */
  lastConfirmed?: string;
  /** Ascending; the first starts at 0. */
  bands: TaxBand[];
  /** A lower price pays nothing. From this price on, the bands apply in full. */
  minimumPrice?: number;
  minimumTax?: number;
  /** The excess is rounded up to a multiple of this amount. */
  excessStep?: number;
  /** No national rate exists, so the member enters one. */
  isUserEntered?: boolean;
}

export type ScaleKey = 'standard' | 'additionalProperty' | 'company' | 'companyWithoutRelief';

/** What one kind of buyer pays. */
export interface DutyScale {
  key: ScaleKey;
  label: string;
  /** The taxes that add up to the transfer duty. */
  duties: PurchaseTax[];
  /** Further taxes on the price, such as Namibia's stamp duty. */
  otherTaxes?: PurchaseTax[];
}

export interface FeeBand {
  above: number;
  amount?: number;
  ratePct?: number;
  /** Adds step.amount for each step.size, or part of one, in the excess over `above`. */
  step?: { size: number; amount: number };
}

export interface FeeScale {
  bands: FeeBand[];
  maximum?: number;
  vatPct?: number;
  effectiveFrom?: IsoDate;
  /** A market value or an unverified figure, not a current official tariff. */
  isTypical?: boolean;
}

export type DutyRounding = 'nearestCent' | 'floorToUnit' | 'nearestUnitHalfDown';

export type RegionKey =
  | 'national'
  | 'englandAndNorthernIreland'
  | 'scotland'
  | 'wales'
  | 'newSouthWales'
  | 'victoria'
  | 'queensland'
  | 'ontario'
  | 'toronto'
  | 'britishColumbia';

export interface Region {
  key: RegionKey;
  name: string;
  /** The first is the scale that an investor pays. */
  scales: DutyScale[];
  rounding: DutyRounding;
  foreignBuyerSurcharge?: PurchaseTax;
  isVatSaleExempt?: boolean;
  /** Charged on the price. */
  legalFee: FeeScale;
  deedsFee: FeeScale;
  /** Charged on the bond amount, and added together. */
  bondFees: FeeScale[];
}

export interface PurchaseRules {
  /** The price that a calculator opens with. It is an example, not a market figure. */
  examplePrice: number;
  /** The first is the default. */
  regions: Region[];
}
