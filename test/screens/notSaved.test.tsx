import { screen } from '@testing-library/react-native';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

const owner = buildOwner();
const property = buildProperty({ ownerId: owner.id });
let server: MemoryServer;

beforeEach(async () => {
  server = new MemoryServer({
    owners: [owner],
    properties: [property],
    transactions: [buildTransaction(property)],
  });
  server.validateRecord = () => [{ loc: ['body', 'date'], msg: '', type: 'date_too_far' }];
  await renderApp(server);
  await openTab('Accounting');
  await pressButton(/Repairs/);
  await fillFields({ Note: 'Geyser valve' });
  await pressButton('Save expense');
  await pressButton('Review');
  server.validateRecord = () => [];
  await pressButton('Correct');
});

it('opens the form with what was typed', () => {
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Geyser valve');
});

it('removes the entry once its correction is saved', async () => {
  await pressButton('Save expense');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('keeps the entry when its correction is abandoned', async () => {
  await pressButton('Close');
  expect(screen.getByText('The date is more than a year ahead.')).toBeOnTheScreen();
});
