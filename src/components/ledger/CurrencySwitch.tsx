import { useDispatch } from 'react-redux';
import { ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useAppSelector } from '@/hooks/records/useRecords';
import { selectCurrencies } from '@/store/ledgerSelectors';
import { currencySelected } from '@/store/viewSlice';

/** Amounts in different currencies are never added. Renders nothing for a single currency. */
export function CurrencySwitch() {
  const dispatch = useDispatch();
  const currencies = useAppSelector(selectCurrencies);
  const activeCurrency = useActiveCurrency();

  if (currencies.length < 2) return null;
  return (
    <ChipRow>
      <ChoiceChips
        options={currencies.map((currency) => ({ value: currency, label: currency }))}
        value={activeCurrency}
        onChange={(currency) => dispatch(currencySelected(currency))}
      />
    </ChipRow>
  );
}
