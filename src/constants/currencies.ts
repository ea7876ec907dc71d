import type { Currency } from '@/lib/api/types';

/** Each dollar has its own prefix, because one account can hold several of them. */
export const CURRENCIES: Record<Currency, { name: string; prefix: string }> = {
  ZAR: { name: 'South African rand', prefix: 'R\u00A0' },
  NAD: { name: 'Namibian dollar', prefix: 'N$' },
  GBP: { name: 'Pound sterling', prefix: '£' },
  EUR: { name: 'Euro', prefix: '€' },
  AUD: { name: 'Australian dollar', prefix: 'A$' },
  NZD: { name: 'New Zealand dollar', prefix: 'NZ$' },
  USD: { name: 'US dollar', prefix: '$' },
  CAD: { name: 'Canadian dollar', prefix: 'C$' },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES) as Currency[];

export const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({
  value: code,
  label: `${CURRENCIES[code].name} (${code})`,
}));
