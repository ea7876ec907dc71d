import { NO_PROPERTY } from '@/domain/ledger/assignment';
import { buildOwner, buildProperty } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import {
  chooseRadio,
  fillFields,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '@test/support/renderApp';

const owner = buildOwner();
const property = buildProperty({ ownerId: owner.id, currency: 'GBP' });
let server: MemoryServer;

beforeEach(async () => {
  server = new MemoryServer({ owners: [owner], properties: [property] });
  await renderApp(server);
  await openTab('Accounting');
});

it('preselects the only property for a booking', async () => {
  await chooseRadio('Bookings');
  await pressButton('Add a booking by hand');
  await pressButton('Save booking');
  expect(server.listRecords('bookings')).toMatchObject([{ propertyId: property.id }]);
});

it('preselects the only property for a calendar link', async () => {
  await chooseRadio('Bookings');
  await pressButton('Link a calendar');
  await fillFields({ 'Export link': 'https://calendars.example/stays' });
  await pressButton('Save and sync');
  expect(server.listRecords('calendarLinks')).toMatchObject([{ propertyId: property.id }]);
});

it('keeps the chosen platform when the link has an unknown host', async () => {
  await chooseRadio('Bookings');
  await pressButton('Link a calendar');
  await chooseRadio('Booking.com');
  await fillFields({ 'Export link': 'https://calendars.example/stays' });
  await pressButton('Save and sync');
  expect(server.listRecords('calendarLinks')).toMatchObject([{ platform: 'booking_com' }]);
});

describe('an expense without a property', () => {
  beforeEach(async () => {
    await pressButton('Add first transaction');
    await fillFields({ Amount: '300' });
    await chooseRadio('Rates');
    await selectOption('Property', NO_PROPERTY);
  });

  it('preselects the only owner', async () => {
    await pressButton('Save expense');
    expect(server.listRecords('transactions')).toMatchObject([{ ownerId: owner.id }]);
  });

  it('takes the chosen currency', async () => {
    await chooseRadio('ZAR');
    await pressButton('Save expense');
    expect(server.listRecords('transactions')).toMatchObject([{ currency: 'ZAR' }]);
  });
});
