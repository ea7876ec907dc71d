import { screen } from '@testing-library/react-native';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import {
  chooseDate,
  chooseRadio,
  fillFields,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '@test/support/renderApp';

const trust = buildOwner();
const company = buildOwner({ name: 'Company B', kind: 'company', taxYearStartMonth: 7 });
const house = buildProperty({ ownerId: trust.id, rentalType: 'short' });
const flat = buildProperty({
  name: 'York Flat',
  ownerId: company.id,
  currency: 'GBP',
  currentValue: '180000.00',
  rentalType: 'short',
});

async function chooseFilter(label: string, option: string) {
  await pressButton(new RegExp(`^${label}: `));
  await chooseRadio(option);
}

async function addExpense(propertyId: string, date: string) {
  await pressButton('Add transaction');
  await fillFields({ Amount: '300' });
  await chooseRadio('Levies');
  await selectOption('Property', propertyId);
  await chooseDate('Date', date);
  await pressButton('Save expense');
}

async function addContact(name: string) {
  await pressButton('Add contact');
  await fillFields({ Name: name });
  await pressButton('Save contact');
}

beforeEach(async () => {
  await renderApp(
    new MemoryServer({
      owners: [trust, company],
      properties: [house, flat],
      transactions: [
        buildTransaction(house),
        buildTransaction(house, { date: '2026-02-28' }),
        buildTransaction(flat),
      ],
    }),
  );
});

it("switches the Dashboard to the currency of the chosen owner's properties", async () => {
  await chooseFilter('Owner', 'Company B');
  expect(screen.getByLabelText('Equity · 100%: £180,000')).toBeOnTheScreen();
});

describe('Accounting', () => {
  beforeEach(() => openTab('Accounting'));

  it('keeps the transaction filters while another view is shown', async () => {
    await chooseFilter('Owner', 'Trust A');
    await chooseRadio('Bills');
    await chooseRadio('Transactions');
    expect(screen.getByRole('button', { name: 'Owner: Trust A' })).toBeOnTheScreen();
  });

  it('keeps the booking filters while another view is shown', async () => {
    await chooseRadio('Bookings');
    await chooseFilter('Property', 'York Flat');
    await chooseRadio('Bills');
    await chooseRadio('Bookings');
    expect(screen.getByRole('button', { name: 'Property: York Flat' })).toBeOnTheScreen();
  });

  it('opens Tax year on the year chosen in Transactions', async () => {
    await chooseFilter('Tax year', '2025/26');
    await chooseRadio('Tax year');
    expect(screen.getByText('1 Mar 2025 to 28 Feb 2026')).toBeOnTheScreen();
  });

  it('omits from Tax year an owner with nothing in the active currency', async () => {
    await chooseRadio('Tax year');
    expect(screen.queryByText('Company B')).toBeNull();
  });

  it("uses the tax year of the chosen property's owner", async () => {
    await chooseFilter('Property', 'York Flat');
    expect(screen.getByText(/1 Jul 2026 to 30 Jun 2027/)).toBeOnTheScreen();
  });

  it('turns off the filter of a deleted property', async () => {
    await chooseFilter('Property', 'York Flat');
    await openTab('Properties');
    await pressButton(/York Flat/);
    await pressButton('Edit property');
    await pressButton('Delete this property');
    await pressButton('Delete property');
    await openTab('Accounting');
    expect(screen.getByText('−R 1,250.00')).toBeOnTheScreen();
  });

  it('only confirms an expense that the filters match', async () => {
    await addExpense(house.id, '2027-01-02');
    expect(screen.getByText('Expense saved')).toBeOnTheScreen();
  });

  it('offers to show an expense saved in another tax year', async () => {
    await addExpense(house.id, '2024-05-01');
    await pressButton('Show');
    expect(screen.getByText('−R 300.00')).toBeOnTheScreen();
  });

  it('offers to show an expense saved in another currency', async () => {
    await addExpense(flat.id, '2027-01-02');
    await pressButton('Show');
    expect(screen.getByText('−£300.00')).toBeOnTheScreen();
  });

  it('offers to show a booking saved for another property', async () => {
    await chooseRadio('Bookings');
    await pressButton('Add booking');
    await fillFields({ Amount: '90' });
    await selectOption('Property', flat.id);
    await pressButton('Save booking');
    await pressButton('Show');
    expect(screen.getByText('£90.00')).toBeOnTheScreen();
  });
});

it('offers to show a property saved for another owner', async () => {
  await openTab('Properties');
  await chooseRadio('Company B');
  await pressButton('Add property');
  await fillFields({ Name: 'Elm Cottage', 'Current value': '900000' });
  await selectOption('Owner', trust.id);
  await pressButton('Save property');
  await pressButton('Show');
  expect(screen.getByText('Elm Cottage')).toBeOnTheScreen();
});

it('clears the search text to show a contact that it hides', async () => {
  await openTab('More');
  await pressButton(/^Contacts/);
  await addContact('City Plumbing');
  await fillFields({ 'Search contacts': 'painter' });
  await screen.findByText('No matching contacts');
  await addContact('Bright Electrical');
  await pressButton('Show');
  expect(screen.getByText('Bright Electrical')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search contacts')).toHaveDisplayValue('');
});
