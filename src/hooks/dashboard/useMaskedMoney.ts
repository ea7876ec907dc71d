import { formatMoney, type MoneyFormat } from '@/domain/money/formatMoney';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { usePreferences } from '@/hooks/usePreferences';
import type { Currency } from '@/lib/api/types';

type MoneyFormatter = (cents: number, format?: MoneyFormat & { currency?: Currency }) => string;

/** Returns the Dashboard's money formatter, which obeys its "Hide amounts" button. */
export function useMaskedMoney(): MoneyFormatter {
  const activeCurrency = useActiveCurrency();
  const { areAmountsHidden } = usePreferences();
  return (cents, format) =>
    areAmountsHidden ? '••••••' : formatMoney(cents, format?.currency ?? activeCurrency, format);
}
