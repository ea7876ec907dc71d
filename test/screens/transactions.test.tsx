import { fireEvent, screen } from '@testing-library/react-native';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import {
  chooseRadio,
  fillFields,
  openTab,
  pressButton,
  renderApp,
  runAction,
} from '@test/support/renderApp';
import type { TestPhone } from '@test/support/testPhone';

const owner = buildOwner();
const property = buildProperty({ ownerId: owner.id });
const repair = buildTransaction(property);
const lastYearsRent = buildTransaction(property, {
  kind: 'income',
  category: 'rent',
  date: '2026-02-28',
});
let server: MemoryServer;
let phone: TestPhone;

beforeEach(async () => {
  server = new MemoryServer({
    owners: [owner],
    properties: [property],
    transactions: [repair, lastYearsRent],
  });
  phone = await renderApp(server);
  await openTab('Accounting');
});

it('lists only the chosen tax year', async () => {
  await pressButton('Tax year: 2026/27');
  await chooseRadio('2025/26');
  expect(screen.getByText('+R 1,250.00')).toBeOnTheScreen();
  expect(screen.queryByText('−R 1,250.00')).toBeNull();
});

it('shows an edit in the list', async () => {
  await pressButton(/Repairs/);
  await fillFields({ Amount: '99,5' });
  await pressButton('Save expense');
  expect(screen.getByText('−R 99.50')).toBeOnTheScreen();
});

it('reads 1,250 with its last digit deleted as 125', async () => {
  await pressButton(/Repairs/);
  await fillFields({ Amount: '1,25' });
  await pressButton('Save expense');
  expect(screen.getByText('−R 125.00')).toBeOnTheScreen();
});

it('keeps a typed decimal comma when a third decimal is deleted', async () => {
  await pressButton(/Repairs/);
  await fillFields({ Amount: '12,505' });
  await fillFields({ Amount: '12,50' });
  await pressButton('Save expense');
  expect(screen.getByText('−R 12.50')).toBeOnTheScreen();
});

it('restores a deleted transaction on Undo', async () => {
  await pressButton(/Repairs/);
  await pressButton('Delete');
  await pressButton('Undo');
  expect(screen.getByText('−R 1,250.00')).toBeOnTheScreen();
});

describe('a new expense', () => {
  beforeEach(async () => {
    await pressButton('Add transaction');
    await chooseRadio('Levies');
    await fillFields({ Amount: '300' });
  });

  it('is saved once on a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Save expense' });
    await runAction(() => [fireEvent.press(button), fireEvent.press(button)]);
    expect(server.revision).toBe(5);
  });

  it('shows a field error for an ambiguous amount', async () => {
    await fillFields({ Amount: '1.500' });
    await pressButton('Save expense');
    expect(screen.getByText(/^Leave out a thousands dot/)).toBeOnTheScreen();
  });

  it('keeps what was typed when the disk write fails', async () => {
    phone.storage.remainingWriteCount = 0;
    await pressButton('Save expense');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300');
  });

  it('accepts a typed category', async () => {
    await pressButton('More categories');
    await fillFields({ 'Search or type your own': 'pool service' });
    await pressButton(/Use “Pool service”/);
    await pressButton('Save expense');
    expect(server.listRecords('transactions')[2].category).toBe('Pool service');
  });
});
