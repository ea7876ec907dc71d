import { reviewPayouts } from '@/domain/imports/payoutReview';
import { changeItems } from '@/domain/imports/review';
import type { Booking } from '@/lib/api/types';
import { buildBooking, buildProperty, buildTransaction } from '@test/support/builders';
import {
  buildImportContext,
  buildStay,
  listWrittenRecords,
  planReview,
} from '@test/support/importBuilders';

const cottage = buildProperty({ name: 'Heron Cottage', rentalType: 'short' });
const studio = buildProperty({ name: 'Fern Studio', rentalType: 'short' });
const createBooking = (fields: Partial<Booking>) =>
  buildBooking(cottage, '2026-11-06', '2026-11-09', fields);

function reviewStays(fields: Parameters<typeof buildImportContext>[0], stays = [buildStay()]) {
  const context = buildImportContext({ properties: [cottage, studio], ...fields });
  const review = reviewPayouts({ bookings: stays, adjustments: [] }, context);
  const bookings = listWrittenRecords(planReview(review, context).writes, 'bookings');
  return { context, items: review.items, bookings };
}

it('confirms the booking that has the stay’s dates, with the gross and the fee', () => {
  const booking = createBooking({ status: 'pending_review' });
  expect(reviewStays({ bookings: [booking] }).bookings).toMatchObject([
    { id: booking.id, status: 'confirmed', amount: '4000.00', platformFee: '620.00' },
  ]);
});

it('adds a booking to the property that the listing names, although another has the dates', () => {
  const stays = [buildStay({ listing: 'Fern Studio, sea view' })];
  expect(reviewStays({ bookings: [createBooking({})] }, stays).bookings).toMatchObject([
    { propertyId: studio.id, end: '2026-11-09' },
  ]);
});

it('does not confirm another platform’s block of the same nights', () => {
  const block = createBooking({ platform: 'booking_com', status: 'blocked' });
  const { items } = reviewStays({ bookings: [block] }, [buildStay({ listing: 'Heron Cottage' })]);
  expect(items).toMatchObject([{ status: 'selected', booking: null }]);
});

it('gives a booking to one of two stays with its dates', () => {
  const booking = createBooking({});
  const stays = [buildStay(), buildStay({ reference: 'HM0002' })];
  expect(reviewStays({ bookings: [booking] }, stays).items).toMatchObject([
    { booking },
    { booking: null },
  ]);
});

it.each([
  ['4000.00', '620.00', 'deselected'],
  ['9000.00', null, 'deselected'],
  ['4000.00', null, 'selected'],
  ['3380.00', null, 'selected'],
])('beside a booking of %s with fee %s, the stay is %s', (amount, platformFee, expected) => {
  const { items } = reviewStays({ bookings: [createBooking({ amount, platformFee })] });
  expect(items[0].status).toBe(expected);
});

it('deselects a stay whose payout came in with a statement', () => {
  const payout = buildTransaction(cottage, {
    source: 'import',
    kind: 'income',
    date: '2026-11-13',
    note: 'AIRBNB PAYMENTS',
  });
  expect(reviewStays({ transactions: [payout] }).items).toMatchObject([
    { status: 'deselected', remark: 'A payout of 13 Nov is already in your transactions' },
  ]);
});

it('deselects a stay that is moved onto a confirmed one', () => {
  const booking = buildBooking(studio, '2026-11-05', '2026-11-08', { amount: '4000.00' });
  const { items, context } = reviewStays({ bookings: [booking] });
  expect(changeItems(items, [0], { property: studio }, context)).toMatchObject([
    { status: 'deselected', remark: 'Overlaps the stay of 5 to 8 Nov 2026' },
  ]);
});
