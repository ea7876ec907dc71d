import fc from 'fast-check';
import moment from 'moment';
import { addDays, addMonths, listMonths } from '@/domain/dates/calendar';
import { getTaxYear, getTaxYearRange, getTaxYearStart } from '@/domain/dates/taxYear';
import { buildOwner, buildProfile } from '@test/support/builders';

const UK_START = { month: 4, day: 6 };

it.each([
  ['2027-04-05', 2026],
  ['2027-04-06', 2027],
])('%s is in the UK tax year that starts in %d', (date, expected) => {
  expect(getTaxYear(date, UK_START)).toBe(expected);
});

it('ends a March tax year on 29 February in a leap year', () => {
  expect(getTaxYearRange(2027, { month: 3, day: 1 })).toEqual({
    start: '2027-03-01',
    end: '2028-02-29',
  });
});

it('lists 13 months for a UK tax year', () => {
  expect(listMonths(getTaxYearRange(2026, UK_START))).toHaveLength(13);
});

it("prefers an owner's tax year to the profile's", () => {
  expect(
    getTaxYearStart(buildProfile({ taxYearStartDay: 6 }), buildOwner({ taxYearStartMonth: 7 })),
  ).toEqual({ month: 7, day: 1 });
});

it('clamps the 31st to the end of February', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it.each([
  ['2000-01-31', '2000-02-29'],
  ['2100-01-31', '2100-02-28'],
])('applies the leap rule of centuries to a month after %s', (date, expectedDate) => {
  expect(addMonths(date, 1)).toBe(expectedDate);
});

it('adds and subtracts months as moment does', () => {
  const dates = fc.nat(60_000).map((dayCount) => addDays('1950-01-01', dayCount));
  fc.assert(
    fc.property(dates, fc.integer({ min: -600, max: 600 }), (date, monthCount) => {
      const expectedDate = moment.utc(date).add(monthCount, 'months').format('YYYY-MM-DD');
      expect(addMonths(date, monthCount)).toBe(expectedDate);
    }),
    { numRuns: 2000 },
  );
});
