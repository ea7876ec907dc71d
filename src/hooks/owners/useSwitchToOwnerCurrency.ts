import { useDispatch } from 'react-redux';
import { useProperties } from '@/hooks/properties/useProperties';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { currencySelected } from '@/store/viewSlice';

/**
 * The returned function moves the currency switch if the owner has properties, but none in the
 * active currency. An owner filter would otherwise show totals of zero.
 */
export function useSwitchToOwnerCurrency(): (ownerId: string | undefined) => void {
  const dispatch = useDispatch();
  const properties = useProperties();
  const activeCurrency = useActiveCurrency();

  return (ownerId) => {
    const currencies = properties
      .filter((property) => property.ownerId === ownerId)
      .map(({ currency }) => currency);
    if (currencies.length > 0 && !currencies.includes(activeCurrency))
      dispatch(currencySelected(currencies[0]));
  };
}
