import { COUNTRIES } from '@/constants/countries';
import { buildPortfolioSummary } from '@/domain/advisor/portfolioSummary';
import type { Property } from '@/lib/api/types';
import { buildOwner, buildProperty } from '@test/support/builders';
import apiDocument from '../../server/openapi.json';

const owner = buildOwner({ name: 'Family Trust', kind: 'trust', taxRatePct: '30.000' });

function summarizeProperties(...fieldSets: Partial<Property>[]) {
  const properties = fieldSets.map((fields) => buildProperty({ ownerId: owner.id, ...fields }));
  return buildPortfolioSummary(properties, [owner], COUNTRIES.ZA.vocabulary);
}

it('totals each currency separately', () => {
  const summary = summarizeProperties(
    { currency: 'ZAR', currentValue: '2000000' },
    { currency: 'ZAR', currentValue: '1000000' },
    { currency: 'GBP', currentValue: '250000' },
  );

  expect(summary).toMatch(/2 properties in ZAR\nValue: R\s3,000,000\n/);
  expect(summary).toMatch(/1 property in GBP\nValue: £250,000\n/);
});

it('describes an owner without its name', () => {
  const summary = summarizeProperties({});

  expect(summary).toContain('Owner: Trust, taxed at 30%');
  expect(summary).not.toContain(owner.name);
});

it('excludes sold properties', () => {
  expect(summarizeProperties({ saleDate: '2026-06-01' })).toBe('No properties yet');
});

it('stays within the API’s maxLength for 500 properties with the longest values', () => {
  const amount = '99999999999.99';
  const currencies = Object.values(COUNTRIES).map(({ currency }) => currency);
  const fieldSets = Array.from({ length: 500 }, (_, index) => ({
    name: 'a'.repeat(120),
    currency: currencies[index % currencies.length],
    currentValue: '0.01',
    bondBalance: amount,
    monthlyRent: amount,
    monthlyCosts: amount,
  }));
  const { maxLength } = apiDocument.components.schemas.AdvisorQuestion.properties.portfolioSummary;

  expect(summarizeProperties(...fieldSets).length).toBeLessThanOrEqual(maxLength);
});
