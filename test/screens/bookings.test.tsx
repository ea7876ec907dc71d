import { screen } from '@testing-library/react-native';
import { buildBooking, buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import {
  chooseDate,
  chooseRadio,
  fillFields,
  pressButton,
  renderApp,
  runAction,
} from '@test/support/renderApp';
import type { TestPhone } from '@test/support/testPhone';

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => 'https://ical.booking.com/v1/export?t=1\n',
}));

const owner = buildOwner();
const property = buildProperty({ ownerId: owner.id, rentalType: 'short' });
const closure = buildBooking(property, '2027-01-15', '2027-01-19', {
  status: 'blocked',
  reviewReason: 'stay_or_closure',
  calendarLinkId: 'link',
});
const stay = buildBooking(property, '2027-01-03', '2027-01-06', { amount: '4500' });
const income = buildTransaction(property, {
  kind: 'income',
  category: 'short_stay',
  source: 'booking',
  sourceRef: stay.id,
});
let server: MemoryServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new MemoryServer({
    owners: [owner],
    properties: [property],
    bookings: [closure, stay],
    transactions: [income],
  });
  phone = await renderApp(server);
  await pressButton(/1 booking to review/);
});

it('stops asking "Was this a stay?" once it is answered offline', async () => {
  await runAction(() => phone.setOnline(false));
  expect(screen.getByText(/Was this a stay/)).toBeOnTheScreen();
  await pressButton('Blocked');
  expect(screen.queryByText(/Was this a stay/)).toBeNull();
});

it('adds a booking from a free date', async () => {
  await pressButton('21 Jan 2027: Free');
  await chooseDate('Check-out', '2027-01-25');
  await fillFields({ Amount: '6800' });
  await pressButton('Save booking');
  expect(server.listRecords('bookings')[2]).toMatchObject({
    start: '2027-01-21',
    nights: 4,
    amount: '6800.00',
    status: 'confirmed',
  });
});

it('takes the platform from a pasted link', async () => {
  await pressButton('Add link');
  await pressButton('Paste link');
  await pressButton('Save and sync');
  expect(server.listRecords('calendarLinks')).toMatchObject([{ platform: 'booking_com' }]);
});

it('opens the booking from its row in Accounting', async () => {
  await chooseRadio('Transactions');
  await pressButton(/Short stay/);
  expect(screen.getByLabelText('Check-in: 3 Jan 2027')).toBeOnTheScreen();
});
