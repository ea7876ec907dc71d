import type { CountryCode, Currency } from '@/lib/api/types';

/** The words that a country's investors use, in lower case unless they are proper names. */
export interface Vocabulary {
  bond: string;
  accessBond: string;
  transferDuty: string | null;
  levies: string;
  rates: string;
  flat: string;
  tenantDeposit: string;
  buyerDeposit: string;
}

export interface Country {
  code: CountryCode;
  name: string;
  currency: Currency;
  taxYearStart: { month: number; day: number };
  typicalBondRatePct: number;
  typicalBondTermYears: number;
  /** Fixed rates compound half-yearly, so the bond calculator offers that choice. */
  hasHalfYearlyCompounding?: boolean;
  vocabulary: Vocabulary;
}

const SOUTHERN_AFRICAN_VOCABULARY: Vocabulary = {
  bond: 'bond',
  accessBond: 'access bond',
  transferDuty: 'transfer duty',
  levies: 'levies',
  rates: 'rates',
  flat: 'flat',
  tenantDeposit: 'tenant deposit',
  buyerDeposit: 'deposit',
};

export const COUNTRIES: Record<CountryCode, Country> = {
  ZA: {
    code: 'ZA',
    name: 'South Africa',
    currency: 'ZAR',
    taxYearStart: { month: 3, day: 1 },
    typicalBondRatePct: 10.75,
    typicalBondTermYears: 20,
    vocabulary: SOUTHERN_AFRICAN_VOCABULARY,
  },
  NA: {
    code: 'NA',
    name: 'Namibia',
    currency: 'NAD',
    taxYearStart: { month: 3, day: 1 },
    typicalBondRatePct: 11,
    typicalBondTermYears: 20,
    vocabulary: SOUTHERN_AFRICAN_VOCABULARY,
  },
  GB: {
    code: 'GB',
    name: 'United Kingdom',
    currency: 'GBP',
    taxYearStart: { month: 4, day: 6 },
    typicalBondRatePct: 5,
    typicalBondTermYears: 25,
    vocabulary: {
      bond: 'mortgage',
      accessBond: 'offset',
      transferDuty: 'stamp duty',
      levies: 'service charge',
      rates: 'council tax',
      flat: 'flat',
      tenantDeposit: 'tenant deposit',
      buyerDeposit: 'deposit',
    },
  },
  IE: {
    code: 'IE',
    name: 'Ireland',
    currency: 'EUR',
    taxYearStart: { month: 1, day: 1 },
    typicalBondRatePct: 5.25,
    typicalBondTermYears: 25,
    vocabulary: {
      bond: 'mortgage',
      accessBond: 'overpayment',
      transferDuty: 'stamp duty',
      levies: 'service charge',
      rates: 'Local Property Tax',
      flat: 'apartment',
      tenantDeposit: 'tenant deposit',
      buyerDeposit: 'deposit',
    },
  },
  AU: {
    code: 'AU',
    name: 'Australia',
    currency: 'AUD',
    taxYearStart: { month: 7, day: 1 },
    typicalBondRatePct: 5.75,
    typicalBondTermYears: 30,
    vocabulary: {
      bond: 'home loan',
      accessBond: 'redraw',
      transferDuty: 'stamp duty',
      levies: 'strata levies',
      rates: 'council rates',
      flat: 'unit',
      tenantDeposit: 'tenant bond',
      buyerDeposit: 'deposit',
    },
  },
  NZ: {
    code: 'NZ',
    name: 'New Zealand',
    currency: 'NZD',
    taxYearStart: { month: 4, day: 1 },
    typicalBondRatePct: 5,
    typicalBondTermYears: 30,
    vocabulary: {
      bond: 'home loan',
      accessBond: 'revolving credit',
      transferDuty: null,
      levies: 'body corporate levies',
      rates: 'rates',
      flat: 'apartment',
      tenantDeposit: 'tenant bond',
      buyerDeposit: 'deposit',
    },
  },
  US: {
    code: 'US',
    name: 'United States',
    currency: 'USD',
    taxYearStart: { month: 1, day: 1 },
    typicalBondRatePct: 5.98,
    typicalBondTermYears: 30,
    vocabulary: {
      bond: 'mortgage',
      accessBond: 'HELOC',
      transferDuty: 'transfer tax',
      levies: 'HOA dues',
      rates: 'property tax',
      flat: 'condo',
      tenantDeposit: 'security deposit',
      buyerDeposit: 'down payment',
    },
  },
  CA: {
    code: 'CA',
    name: 'Canada',
    currency: 'CAD',
    taxYearStart: { month: 1, day: 1 },
    typicalBondRatePct: 4.5,
    typicalBondTermYears: 25,
    hasHalfYearlyCompounding: true,
    vocabulary: {
      bond: 'mortgage',
      accessBond: 'credit line',
      transferDuty: 'land transfer tax',
      levies: 'condo fees',
      rates: 'property tax',
      flat: 'condo',
      tenantDeposit: 'rent deposit',
      buyerDeposit: 'down payment',
    },
  },
};

export function getIssuingCountry(currency: Currency): Country {
  const [country] = Object.values(COUNTRIES).filter((candidate) => candidate.currency === currency);
  return country;
}
