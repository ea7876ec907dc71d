import { screen } from '@testing-library/react-native';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { chooseDate, openTab, pressButton, renderApp } from '@test/support/renderApp';

const owner = buildOwner();
const property = buildProperty({ ownerId: owner.id });
const postedRent = buildTransaction(property, {
  kind: 'income',
  category: 'rent',
  source: 'auto_monthly',
  date: '2027-01-01',
  amount: '15000.00',
});

beforeEach(() =>
  renderApp(
    new MemoryServer({ owners: [owner], properties: [property], transactions: [postedRent] }),
  ),
);

it("warns that new rent repeats the month's auto-posted rent", async () => {
  await pressButton('Add income');
  expect(screen.getByText(/15,000 was already posted automatically for January/)).toBeOnTheScreen();
});

it('does not warn about rent in a month without an auto-posted row', async () => {
  await pressButton('Add income');
  await chooseDate('Date', '2026-12-01');
  expect(screen.queryByText(/already posted/)).toBeNull();
});

it('does not warn on the form of the auto-posted row itself', async () => {
  await openTab('Accounting');
  await pressButton(/Automatic/);
  expect(screen.getByText(/for this month only/)).toBeOnTheScreen();
  expect(screen.queryByText(/already posted/)).toBeNull();
});
