import { toCents } from '@/domain/money/cents';
import {
  getRemainingTermMonths,
  getTypicalTermMonths,
  toTermInput,
} from '@/domain/portfolio/propertyForm';
import { useCountry } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/useToday';
import type { PropertyEditor } from './usePropertyForm';

/**
 * Returns a function that recalculates the term left, unless the member has entered one. A new
 * bond gets the country's typical term less the time since purchase. A stored bond whose balance
 * is edited gets its term less the time since that term was entered.
 */
export function useBondTermPrefill({ form, draft }: PropertyEditor): () => void {
  const country = useCountry();
  const today = useToday();

  return () => {
    if (form.getFieldState('bondTermMonths').isTouched) return;
    if (toCents(draft.bondBalance) === 0 || draft.bondTermMonths === null) {
      const purchaseDate = form.getValues('purchaseDate') || null;
      form.setValue(
        'bondTermMonths',
        toTermInput(getTypicalTermMonths(country, purchaseDate, today)),
      );
    } else {
      const startDate = form.getFieldState('bondBalance').isDirty ? draft.bondBalanceDate : today;
      form.setValue(
        'bondTermMonths',
        toTermInput(getRemainingTermMonths(draft.bondTermMonths, startDate, today)),
      );
    }
  };
}
