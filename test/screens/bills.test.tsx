import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AppState } from 'react-native';
import type { Transaction } from '@/lib/api/types';
import type { UnlockResult } from '@/lib/services/deviceUnlock';
import { buildBill, buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import {
  createSharingMock,
  fillFields,
  openTab,
  pressButton,
  renderApp,
  runAction,
} from '@test/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ACCOUNT_NUMBER = '62001234821';
const IMPORTED_EXPENSE = {
  source: 'import',
  date: '2027-01-04',
  category: 'rates',
  amount: '1840.00',
} as const;

async function openBills(
  unlockResult: UnlockResult = 'unlocked',
  expenses: Partial<Transaction>[] = [],
) {
  const owner = buildOwner();
  const property = buildProperty({ ownerId: owner.id });
  const server = new MemoryServer({
    owners: [owner],
    properties: [property],
    recurringBills: [buildBill(property, { accountNumber: ACCOUNT_NUMBER })],
    transactions: expenses.map((fields) => buildTransaction(property, fields)),
  });
  const sharing = createSharingMock();
  await renderApp(server, { sharing, deviceUnlock: { requestUnlock: async () => unlockResult } });
  await pressButton(/City rates overdue/);
  return { server, sharing };
}

it('creates one expense for a double tap on Mark paid', async () => {
  const { server } = await openBills();
  await pressButton(/^Mark paid/);
  await pressButton(/^Mark paid/);
  expect(server.listRecords('transactions')).toMatchObject([{ amount: '1840.00', source: 'bill' }]);
});

it('makes the bill due again on Undo', async () => {
  await openBills();
  await pressButton(/^Mark paid/);
  expect(screen.queryByText('3 days late')).toBeNull();
  await pressButton('Undo');
  expect(screen.getByText('3 days late')).toBeOnTheScreen();
});

it('counts an imported payment once after Mark paid', async () => {
  const { server } = await openBills('unlocked', [IMPORTED_EXPENSE]);
  await pressButton(/^Mark paid/);
  expect(server.listRecords('transactions')).toMatchObject([
    { ...IMPORTED_EXPENSE, source: 'bill' },
  ]);
});

it('restores the imported payment on Undo', async () => {
  const { server } = await openBills('unlocked', [IMPORTED_EXPENSE]);
  await pressButton(/^Mark paid/);
  await pressButton('Undo');
  expect(server.listRecords('transactions')).toMatchObject([IMPORTED_EXPENSE]);
});

it('copies a field after unlocking', async () => {
  await openBills();
  await pressButton(/^Banking details/);
  await pressButton('Copy Account number');
  expect(setStringAsync).toHaveBeenCalledWith(ACCOUNT_NUMBER);
});

it.each(['cancelled', 'failed', 'noLock'] as const)(
  'keeps details hidden after the result %s',
  async (result) => {
    await openBills(result);
    await pressButton(/^Banking details/);
    expect(screen.queryByText(ACCOUNT_NUMBER)).toBeNull();
  },
);

it('hides details when the app leaves the foreground', async () => {
  await openBills();
  await pressButton(/^Banking details/);
  expect(screen.getByText(ACCOUNT_NUMBER)).toBeOnTheScreen();

  await runAction(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('inactive');
  });

  expect(screen.queryByText(ACCOUNT_NUMBER)).toBeNull();
});

it('keeps locked details when the form is saved', async () => {
  const { server } = await openBills();
  await pressButton(/Monthly · Oak House/);
  expect(screen.queryByDisplayValue(ACCOUNT_NUMBER)).toBeNull();

  await fillFields({ Amount: '1900' });
  await pressButton('Save bill');

  expect(server.listRecords('recurringBills')).toMatchObject([
    { amount: '1900.00', accountNumber: ACCOUNT_NUMBER },
  ]);
});

it('reads 1,840 with a digit deleted as 184', async () => {
  const { server } = await openBills();
  await pressButton(/Monthly · Oak House/);
  await fillFields({ Amount: '1,84' });
  await pressButton('Save bill');
  expect(server.listRecords('recurringBills')).toMatchObject([{ amount: '184.00' }]);
});

it('does not export an account with banking details without an unlock', async () => {
  const { sharing } = await openBills('cancelled');
  await openTab('More');
  await pressButton('Settings');
  await pressButton(/^Export all data/);
  expect(sharing.shareDownload).not.toHaveBeenCalled();
});
