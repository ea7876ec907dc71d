import * as z from 'zod';
import type { Country } from '@/constants/countries';
import type {
  DutyRounding,
  PurchaseTax,
  RegionKey,
  ScaleKey,
  TaxBand,
} from '@/constants/purchaseRules/types';
import { defineAmountField, defineNumberField } from '@/domain/forms/fields';
import { toCents } from '@/domain/money/cents';
import { formatAmountInput } from '@/domain/money/formatMoney';
import type { CountryCode, Property } from '@/lib/api/types';
import {
  DEPOSIT_ERROR,
  getStartingFigures,
  isDepositWithinPrice,
  optionalAmountField,
  optionalPctField,
  requiredAmountField,
  resolveDeposit,
} from './fields';
import { listPurchaseTaxes } from './purchaseCosts';
import { applyTaxBand, getRegion, getScale, type DutySelection } from './transferDuty';

type EditedBand = Omit<TaxBand, 'baseAmount'>;

const toUnits = (cents: number): number => cents / 100;
const formatUnitsInput = (amount = 0): string => formatAmountInput(toCents(amount));

/**
 * Published base amounts are rounded, so each is kept until an edit affects it. From there on,
 * a base amount is the previous band's tax at the threshold.
 */
function deriveBaseAmounts(editedBands: EditedBand[], publishedBands: TaxBand[]): TaxBand[] {
  const bands: TaxBand[] = [];
  let areLowerBandsUnchanged = true;
  for (const [index, band] of editedBands.entries()) {
    const published = publishedBands.at(index);
    if (areLowerBandsUnchanged && band.above === published?.above) {
      bands.push({ ...band, baseAmount: published.baseAmount });
      areLowerBandsUnchanged = band.ratePct === published.ratePct;
    } else {
      const previous = bands.at(-1);
      const baseCents =
        previous && !band.isOnWholePrice ? applyTaxBand(previous, toCents(band.above)) : 0;
      bands.push({ ...band, baseAmount: toUnits(baseCents) });
      areLowerBandsUnchanged = false;
    }
  }
  return bands;
}

const bandsSchema = z
  .array(
    z.object({
      above: requiredAmountField.transform(toUnits),
      ratePct: optionalPctField,
      isOnWholePrice: z.boolean(),
    }),
  )
  .superRefine((bands, context) => {
    bands.forEach(({ above }, index) => {
      if (index === 0 || above > bands[index - 1].above) return;
      const message = 'Enter more than the band before.';
      context.addIssue({ code: 'custom', path: [index, 'above'], message });
    });
  });

const taxSchema = z
  .object({
    published: z.custom<PurchaseTax>(),
    bands: bandsSchema,
    minimumPrice: optionalAmountField.transform(toUnits),
    minimumTax: optionalAmountField.transform(toUnits),
  })
  .transform(({ published, bands, ...minimums }): PurchaseTax => ({
    ...published,
    ...minimums,
    bands: deriveBaseAmounts(bands, published.bands),
  }));

export const purchaseFormSchema = z
  .object({
    country: z.custom<CountryCode>(),
    region: z.custom<RegionKey>(),
    scale: z.custom<ScaleKey>(),
    isVatSale: z.boolean(),
    isForeignBuyer: z.boolean(),
    priceCents: requiredAmountField,
    depositCents: defineAmountField(),
    taxes: z.array(taxSchema),
    rounding: z.custom<DutyRounding>(),
    legalFeePct: defineNumberField(0, 100),
    deedsFeeCents: defineAmountField(),
    bondFeesCents: defineAmountField(),
    otherCostsCents: optionalAmountField,
  })
  .refine(isDepositWithinPrice, DEPOSIT_ERROR)
  .transform((inputs) => ({ ...inputs, depositCents: resolveDeposit(inputs) }));

export type PurchaseFormValues = z.input<typeof purchaseFormSchema>;
export type TaxFormValues = z.input<typeof taxSchema>;

export function toTaxFormValues(tax: PurchaseTax): TaxFormValues {
  return {
    published: tax,
    bands: tax.bands.map(({ above, ratePct, isOnWholePrice = false }) => ({
      above: formatUnitsInput(above),
      ratePct: tax.isUserEntered ? '' : String(ratePct),
      isOnWholePrice,
    })),
    minimumPrice: formatUnitsInput(tax.minimumPrice),
    minimumTax: formatUnitsInput(tax.minimumTax),
  };
}

export function isTaxEdited(tax: TaxFormValues): boolean {
  const serializeTax = (values: TaxFormValues): string =>
    JSON.stringify(taxSchema.safeParse(values).data);
  return serializeTax(tax) !== serializeTax(toTaxFormValues(tax.published));
}

/** Returns the taxes that selection pays. One that is also in currentTaxes keeps its edits. */
export function listTaxFormValues(
  selection: DutySelection,
  currentTaxes: readonly TaxFormValues[] = [],
): TaxFormValues[] {
  return listPurchaseTaxes(selection).map(
    (tax) =>
      currentTaxes.find(({ published }) => JSON.stringify(published) === JSON.stringify(tax)) ??
      toTaxFormValues(tax),
  );
}

/** Returns the fields that depend on the region, on the scale that an investor pays there. */
export function createRegionValues(
  selection: Omit<DutySelection, 'scale'>,
): Pick<PurchaseFormValues, 'region' | 'scale' | 'taxes' | 'rounding'> {
  const { key, rounding } = getRegion(selection);
  return {
    region: key,
    scale: getScale(selection).key,
    taxes: listTaxFormValues(selection),
    rounding,
  };
}

export function createPurchaseFormValues(
  country: Country,
  property?: Property,
): PurchaseFormValues {
  const { priceCents, depositInput } = getStartingFigures(country, property);
  return {
    ...createRegionValues({ country: country.code }),
    country: country.code,
    isVatSale: false,
    isForeignBuyer: false,
    priceCents: formatAmountInput(priceCents),
    depositCents: depositInput,
    legalFeePct: '',
    deedsFeeCents: '',
    bondFeesCents: '',
    otherCostsCents: '',
  };
}
