import { createBookingFormSchema, toBookingFormValues } from '@/domain/bookings/bookingForm';
import { suggestPlatform } from '@/domain/bookings/calendarLinkForm';
import { formatStayDates } from '@/domain/bookings/labels';
import { buildMonthGrid } from '@/domain/bookings/monthGrid';
import { countDistinctNights, findOverlappingIds } from '@/domain/bookings/nights';
import { calculateOccupancyPct, summarizeBookings } from '@/domain/bookings/summary';
import { buildBooking, buildProperty, TODAY } from '@test/support/builders';

const property = buildProperty();
const FEBRUARY = { start: '2027-02-01', end: '2027-02-28' };
const buildStay = (start: string, end: string, fields = {}) =>
  buildBooking(property, start, end, fields);

it('counts a night once when two linked platforms repeat it', () => {
  const stays = [buildStay('2027-01-22', '2027-01-26'), buildStay('2027-03-05', '2027-03-08')];
  expect(countDistinctNights([...stays, ...stays])).toBe(7);
});

it('counts only the nights inside the month towards occupancy', () => {
  expect(
    calculateOccupancyPct(
      [buildStay('2027-01-29', '2027-02-05'), buildStay('2027-02-26', '2027-03-10')],
      FEBRUARY,
    ),
  ).toBe(25);
});

describe('summarizeBookings', () => {
  const summary = summarizeBookings(
    [
      buildStay('2027-01-30', '2027-02-02', { amount: '9000' }),
      buildStay('2027-02-03', '2027-02-06', { amount: '4500' }),
      buildStay('2027-02-10', '2027-02-12', { amount: '3500', platform: 'booking_com' }),
      buildStay('2027-02-14', '2027-02-15'),
      buildStay('2027-02-20', '2027-02-25', { amount: '7000', status: 'dismissed' }),
    ],
    FEBRUARY,
  );

  it('totals each platform’s confirmed stays by check-in date', () => {
    expect(summary.platforms).toEqual([
      { platform: 'airbnb', nightCount: 4, amountCents: 450_000 },
      { platform: 'booking_com', nightCount: 2, amountCents: 350_000 },
    ]);
  });

  it('leaves a stay without an amount out of the nightly rate', () => {
    expect(summary.nightlyRateCents).toBe(160_000);
  });
});

it('flags overlapping confirmed stays', () => {
  const stays = [buildStay('2027-02-01', '2027-02-10'), buildStay('2027-02-03', '2027-02-04')];
  expect(findOverlappingIds(stays)).toEqual(new Set([stays[0].id, stays[1].id]));
});

it('does not flag a same-day turnover', () => {
  const stays = [buildStay('2027-02-01', '2027-02-10'), buildStay('2027-02-10', '2027-02-12')];
  expect(findOverlappingIds(stays).size).toBe(0);
});

describe('buildMonthGrid', () => {
  it('starts January 2027 on a Friday', () => {
    expect(buildMonthGrid('2027-01', [], new Set())[0].findIndex(Boolean)).toBe(4);
  });

  it('draws a stay over a block', () => {
    const block = buildStay('2027-02-01', '2027-02-03', { status: 'blocked' });
    const [week] = buildMonthGrid(
      '2027-02',
      [block, buildStay('2027-02-02', '2027-02-03')],
      new Set(),
    );
    expect(week.slice(0, 2).map((day) => day?.night?.status)).toEqual(['blocked', 'confirmed']);
  });

  it('leaves the check-out day free', () => {
    const [week] = buildMonthGrid('2027-02', [buildStay('2027-02-01', '2027-02-02')], new Set());
    expect(week.slice(0, 2).map((day) => day?.night?.status)).toEqual(['confirmed', undefined]);
  });
});

it.each([
  ['2027-01-15', '2027-01-19', '15 to 19 Jan'],
  ['2027-01-29', '2027-02-03', '29 Jan to 3 Feb'],
  ['2026-12-30', '2027-01-02', '30 Dec to 2 Jan 2027'],
])('formats %s to %s', (start, end, expected) => {
  expect(formatStayDates({ start, end }, TODAY)).toBe(expected);
});

it.each([
  ['https://www.airbnb.co.za/calendar/ical/1.ics?s=x', 'airbnb'],
  [' webcal://ical.booking.com/v1/export?t=x', 'booking_com'],
  ['https://calendars.example/airbnb.ics', 'other'],
])('suggests the platform of %s', (url, expected) => {
  expect(suggestPlatform(url)).toBe(expected);
});

it.each([
  ['end', '2027-02-01'],
  ['platformFee', '4501'],
])('refuses a booking whose %s is %s', (name, value) => {
  const values = {
    ...toBookingFormValues(buildStay('2027-02-01', '2027-02-04', { amount: '4500' })),
    [name]: value,
  };
  expect(createBookingFormSchema(TODAY).safeParse(values).error?.issues[0].path).toEqual([name]);
});
