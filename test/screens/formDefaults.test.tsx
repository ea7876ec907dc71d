import { buildOwner, buildProperty } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { chooseRadio, fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

const owner = buildOwner();
const property = buildProperty({ ownerId: owner.id });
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
