// Each render of a transaction row calls getCategoryIcon once, which makes it a render counter.
import { getCategoryIcon } from '@/components/ledger/categoryIcons';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

jest.mock('@/components/ledger/categoryIcons', () => ({
  getCategoryIcon: jest.fn(jest.requireActual('@/components/ledger/categoryIcons').getCategoryIcon),
}));

const owner = buildOwner();
const property = buildProperty({ ownerId: owner.id });
const transactions = ['repairs', 'levies', 'rates', 'insurance'].map((category, index) =>
  buildTransaction(property, { category, date: `2027-01-0${index + 1}` }),
);

const listRenderedCategories = () => [...new Set(jest.mocked(getCategoryIcon).mock.calls.flat())];

beforeEach(async () => {
  await renderApp(new MemoryServer({ owners: [owner], properties: [property], transactions }));
  await openTab('Accounting');
  jest.mocked(getCategoryIcon).mockClear();
});

it('re-renders only the edited row', async () => {
  await pressButton(/Levies/);
  await fillFields({ Amount: '99' });
  await pressButton('Save expense');
  expect(listRenderedCategories()).toEqual(['levies']);
});

it('re-renders no row while a search is typed', async () => {
  await pressButton('Search');
  for (const text of ['o', 'oa', 'oak']) await fillFields({ 'Search transactions': text });
  expect(listRenderedCategories()).toEqual([]);
});
