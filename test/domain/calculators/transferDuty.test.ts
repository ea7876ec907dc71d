import publishedExamples from '@test/fixtures/publishedExamples.json';
import { calculateTransferDuty } from '@/domain/calculators/transferDuty';

const calculateDuty = (price, selection) =>
  calculateTransferDuty({ ...selection, priceCents: Math.round(price * 100) }) / 100;

it.each(publishedExamples.duty)(
  'matches the published $expected on $price in $country $region ($scale)',
  ({ price, expected, ...selection }) => {
    expect(calculateDuty(price, selection)).toBe(expected);
  },
);

// The expected values are calculated from the bands in docs/countries.md.
it.each([
  ['England defaults to the investor scale', { country: 'GB' }, 295_000, 19_500],
  ['England charges nothing below 40,000', { country: 'GB' }, 39_999.99, 0],
  ['England charges the whole price from 40,000', { country: 'GB' }, 40_000, 2000],
  ['England adds 2% for a non-resident', { country: 'GB', isForeignBuyer: true }, 295_000, 25_400],
  [
    'an English company pays the bands at 500,000',
    { country: 'GB', scale: 'companyWithoutRelief' },
    500_000,
    40_000,
  ],
  [
    'an English company pays 17% above 500,000',
    { country: 'GB', scale: 'companyWithoutRelief' },
    600_000,
    102_000,
  ],
  ['Scotland has no supplement below 40,000', { country: 'GB', region: 'scotland' }, 39_999, 0],
  [
    'Scotland charges the supplement on the whole price',
    { country: 'GB', region: 'scotland' },
    100_000,
    8000,
  ],
  ['Scotland rounds the sum of both taxes', { country: 'GB', region: 'scotland' }, 249_999, 22_099],
  ['Wales charges nothing below 40,000', { country: 'GB', region: 'wales' }, 39_999, 0],
  [
    'Victoria charges the whole price above 960,000',
    { country: 'AU', region: 'victoria' },
    1_000_000,
    55_000,
  ],
  [
    'Victoria is marginal above 2,000,000',
    { country: 'AU', region: 'victoria' },
    2_100_000,
    116_500,
  ],
  ['Victoria rounds half a dollar down', { country: 'AU', region: 'victoria' }, 130_025, 2871],
  [
    'Victoria rounds more than half a dollar up',
    { country: 'AU', region: 'victoria' },
    130_026,
    2872,
  ],
  ['New South Wales counts part of 100 as 100', { country: 'AU' }, 800_001, 30_191.5],
  ['New South Wales has a minimum duty', { country: 'AU' }, 500, 20],
  [
    'Queensland counts part of 100 as 100',
    { country: 'AU', region: 'queensland' },
    365_301,
    11_214,
  ],
  [
    'Toronto adds its tax to that of Ontario',
    { country: 'CA', region: 'toronto' },
    1_000_000,
    32_950,
  ],
  [
    'Toronto has higher bands above 3,000,000',
    { country: 'CA', region: 'toronto' },
    4_000_000,
    191_950,
  ],
  ['a Namibian company pays a flat rate', { country: 'NA', scale: 'company' }, 1_000_000, 120_000],
  ['a South African VAT sale pays nothing', { country: 'ZA', isVatSale: true }, 3_000_000, 0],
  ['Ireland applies all three bands', { country: 'IE' }, 2_000_000, 50_000],
  ['Ireland has no VAT exemption', { country: 'IE', isVatSale: true }, 350_000, 3500],
  ['New Zealand has no duty', { country: 'NZ' }, 900_000, 0],
  ['the US uses the entered rate', { country: 'US', ratePct: 0.7 }, 350_000, 2450],
  ['the US assumes no rate', { country: 'US' }, 350_000, 0],
])('%s', (_rule, selection, price, expected) => {
  expect(calculateDuty(price, selection)).toBe(expected);
});

it('rejects a region of another country', () => {
  expect(() => calculateDuty(1, { country: 'ZA', region: 'wales' })).toThrow('region=wales');
});
