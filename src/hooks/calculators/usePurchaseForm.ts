import { PURCHASE_RULES } from '@/constants/purchaseRules';
import { calculatePurchaseCosts } from '@/domain/calculators/purchaseCosts';
import {
  createPurchaseFormValues,
  createRegionValues,
  listTaxFormValues,
  purchaseFormSchema,
  type TaxFormValues,
} from '@/domain/calculators/purchaseForm';
import { getRegion } from '@/domain/calculators/transferDuty';
import { useCalculatorForm } from './useCalculatorForm';
import type { CalculatorSource } from './useCalculatorSource';

export function usePurchaseForm({ country, property }: CalculatorSource) {
  const { inputs, updateValues, ...form } = useCalculatorForm(
    purchaseFormSchema,
    createPurchaseFormValues(country, property),
  );

  return {
    ...form,
    currency: country.currency,
    regions: PURCHASE_RULES[country.code].regions,
    region: getRegion(form.values),
    costs: inputs && calculatePurchaseCosts(inputs),
    /** Call after the region has changed. */
    reloadRegion: () =>
      updateValues(({ region, isForeignBuyer }) =>
        createRegionValues({ country: country.code, region, isForeignBuyer }),
      ),
    /** Call after the kind of buyer or sale has changed. */
    reloadTaxes: () =>
      updateValues((values) => ({ taxes: listTaxFormValues(values, values.taxes) })),
    replaceTax: (taxIndex: number, replacement: TaxFormValues) =>
      updateValues(({ taxes }) => ({
        taxes: taxes.map((tax, index) => (index === taxIndex ? replacement : tax)),
      })),
  };
}

export type PurchaseForm = ReturnType<typeof usePurchaseForm>;
