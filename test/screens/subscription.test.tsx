import { screen } from '@testing-library/react-native';
import type { Profile } from '@/lib/api/types';
import { buildBill, buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

const PAYWALL_TITLE = 'Keep your books up to date';

async function renderMember(profile: Partial<Profile>) {
  const owner = buildOwner();
  const property = buildProperty({ ownerId: owner.id });
  const records = {
    owners: [owner],
    properties: [property],
    recurringBills: [buildBill(property)],
    transactions: [buildTransaction(property, { note: 'Geyser valve' })],
  };
  const server = new MemoryServer(records, profile);
  await renderApp(server);
  return server;
}

it('opens a stored record read-only without a subscription', async () => {
  await renderMember({ subscription: 'none' });
  await openTab('Accounting');
  await pressButton(/Geyser valve/);
  expect(screen.getByDisplayValue('Geyser valve')).toHaveProp('readOnly', true);
  expect(screen.getByRole('button', { name: 'Subscribe to edit' })).toBeOnTheScreen();
});

it('opens the paywall in place of a write without a subscription', async () => {
  const server = await renderMember({ subscription: 'none' });
  await pressButton(/City rates overdue/);
  await pressButton(/^Mark paid/);
  expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  expect(server.requests).not.toContain('POST /transactions');
});

it('opens the paywall on a 402', async () => {
  const server = await renderMember({});
  await pressButton('Add income');
  await fillFields({ Amount: '100' });
  server.profile.subscription = 'none';
  await pressButton('Save income');
  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

it('continues to the form after access is restored', async () => {
  const server = await renderMember({ subscription: 'none' });
  await pressButton('Add expense');
  server.handlers.set('GET /profile', () => [200, server.profile]);
  server.profile.subscription = 'active';
  await pressButton('Restore access');
  expect(await screen.findByRole('button', { name: 'Save expense' })).toBeOnTheScreen();
});

it('names the last day of the grace period', async () => {
  await renderMember({
    subscription: 'grace',
    accessUntil: '2027-01-06T12:00:00',
    graceUntil: '2027-01-13T12:00:00',
  });
  expect(await screen.findByText('Deedbook becomes read-only on 13 Jan 2027.')).toBeOnTheScreen();
});

it('announces the end of a trial in its last days', async () => {
  await renderMember({ isTrial: true, accessUntil: '2027-01-10T12:00:00' });
  expect(await screen.findByText('Your free trial ends on 10 Jan 2027.')).toBeOnTheScreen();
});
