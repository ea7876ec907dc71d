import { useState } from 'react';
import { COUNTRIES, getIssuingCountry, type Country } from '@/constants/countries';
import { toRecordOptions, type Option } from '@/domain/forms/fields';
import { isHeld } from '@/domain/portfolio/figures';
import { useCountry } from '@/hooks/account/useProfile';
import { useHeldProperties, useProperties } from '@/hooks/properties/useProperties';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import type { Property } from '@/lib/api/types';

const PORTFOLIO_OPTION = { value: 'portfolio', label: 'My portfolio' };

/** What a calculator starts from: a country's assumptions, one property or the portfolio. */
export interface CalculatorSource {
  /** A country code, a property id or 'portfolio'. */
  id: string;
  options: Option<string>[];
  selectSource: (id: string) => void;
  /** Gives the assumptions and the currency. */
  country: Country;
  property?: Property;
  portfolio?: Property[];
}

interface SourceOptions {
  isEligible?: (property: Property) => boolean;
  /** The portfolio is then the default, unless it is empty. */
  offersPortfolio?: boolean;
}

export function useCalculatorSource({
  isEligible = () => true,
  offersPortfolio = false,
}: SourceOptions = {}): CalculatorSource {
  const homeCountry = useCountry();
  const activeCurrency = useActiveCurrency();
  const heldProperties = useHeldProperties(activeCurrency);
  const properties = useProperties().filter(isHeld).filter(isEligible);
  const [selectedId, selectSource] = useState<string>();

  const otherCountries = Object.values(COUNTRIES).filter((country) => country !== homeCountry);
  const options = [
    ...(offersPortfolio && heldProperties.length > 0 ? [PORTFOLIO_OPTION] : []),
    { value: homeCountry.code, label: homeCountry.name },
    ...toRecordOptions(properties),
    ...otherCountries.map(({ code, name }) => ({ value: code, label: name })),
  ];
  const { value: id } = options.find(({ value }) => value === selectedId) ?? options[0];
  const choice = { id, options, selectSource };

  if (id === PORTFOLIO_OPTION.value)
    return { ...choice, country: getIssuingCountry(activeCurrency), portfolio: heldProperties };
  const property = properties.find((candidate) => candidate.id === id);
  if (property) return { ...choice, country: getIssuingCountry(property.currency), property };
  return { ...choice, country: otherCountries.find(({ code }) => code === id) ?? homeCountry };
}
