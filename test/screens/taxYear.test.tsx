import { screen } from '@testing-library/react-native';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { chooseRadio, fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

const owner = buildOwner({ taxRatePct: '0' });
const properties = ['Oak House', 'Elm Flat'].map((name) =>
  buildProperty({ name, ownerId: owner.id, bondBalance: '100000.00', bondRatePct: '12' }),
);
const rent = buildTransaction(properties[0], {
  kind: 'income',
  category: 'rent',
  amount: '10000.00',
});

beforeEach(async () => {
  await renderApp(new MemoryServer({ owners: [owner], properties, transactions: [rent] }));
  await openTab('Accounting');
  await chooseRadio('Tax year');
});

it("updates the estimate when a 0% tax rate is changed from the owner's card", async () => {
  await pressButton('Change');
  await fillFields({ 'Tax rate': '30' });
  await pressButton('Save owner');
  expect(screen.getByLabelText('Estimated tax: R 3,000')).toBeOnTheScreen();
});

it('lists each property when several have missing interest', async () => {
  await pressButton('Review');
  expect(screen.getAllByText('Add bond interest')).toHaveLength(2);
});
