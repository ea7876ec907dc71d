import * as z from 'zod';
import type { IsoDate } from '@/domain/dates/calendar';
import { defineAmountField, definePastDateField, requireValue } from '@/domain/forms/fields';
import { toDecimal } from '@/domain/money/cents';

const valueField = requireValue(defineAmountField(), 'Enter an amount.').transform(toDecimal);

/** The purchase price is the value on purchaseDate, so a valuation must be later. */
export function createValuationFormSchema(purchaseDate: IsoDate | null, today: IsoDate) {
  const isAfterPurchase = (date: IsoDate): boolean => date > (purchaseDate ?? '') || date === today;
  return z.object({
    value: valueField,
    date: definePastDateField(today).refine(isAfterPurchase, 'Choose a date after the purchase.'),
  });
}

export function createSaleFormSchema(purchaseDate: IsoDate | null, today: IsoDate) {
  return z.object({
    salePrice: valueField,
    saleDate: definePastDateField(today).refine(
      (date) => date >= (purchaseDate ?? ''),
      'Choose a date after the purchase.',
    ),
  });
}
