import { screen } from '@testing-library/react-native';
import { buildOwner, buildProperty, buildTransaction, TODAY } from '@test/support/builders';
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

const owner = buildOwner();
const otherOwner = buildOwner({ name: 'Company B' });
const property = buildProperty({
  ownerId: owner.id,
  bondBalance: '1200000.00',
  bondRatePct: '11',
  bondTermMonths: 240,
  bondBalanceDate: '2025-01-08',
});
let server: MemoryServer;

describe('a new property', () => {
  beforeEach(async () => {
    server = new MemoryServer({ owners: [owner, otherOwner] });
    await renderApp(server);
    await pressButton('Add first property');
    await fillFields({ Name: 'Oak House', 'Current value': 'R 2 000 000' });
  });

  it('saves with only a name, an owner and a value', async () => {
    await selectOption('Owner', owner.id);
    await pressButton('Save property');
    expect(server.listRecords('properties')).toMatchObject([
      { ownerId: owner.id, currentValue: '2000000.00' },
    ]);
  });

  it('requires an owner', async () => {
    await pressButton('Save property');
    expect(screen.getByText('Choose who owns this property.')).toBeOnTheScreen();
  });

  it('prefills the typical term less the time since purchase', async () => {
    await chooseDate('Purchase date', '2019-07-08');
    expect(screen.getByLabelText('Term left')).toHaveDisplayValue('12.5');
  });

  it('asks for the term when the typical term has run out', async () => {
    await selectOption('Owner', owner.id);
    await chooseDate('Purchase date', '2001-01-01');
    await fillFields({ Balance: '100000' });
    await pressButton('Save property');
    expect(screen.getByText('Enter the years left to pay.')).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored property', () => {
  beforeEach(async () => {
    server = new MemoryServer({
      owners: [owner, otherOwner],
      properties: [property],
      transactions: [buildTransaction(property)],
    });
    await renderApp(server);
    await openTab('Properties');
    await pressButton(/Oak House/);
  });

  it('shortens the term by the elapsed time when the balance is updated', async () => {
    await pressButton('Edit property');
    await fillFields({ Balance: '1,150,000' });
    await pressButton('Save property');
    expect(server.listRecords('properties')).toMatchObject([
      { bondTermMonths: 216, bondBalanceDate: TODAY },
    ]);
  });

  it('stores a transfer with its date', async () => {
    await pressButton('Edit property');
    await selectOption('Owner', otherOwner.id);
    await chooseRadio(/It was transferred/);
    await chooseDate('Transfer date', '2026-06-01');
    await pressButton('Save property');
    expect(server.listRecords('properties')[0].ownerTransfers).toEqual([
      { date: '2026-06-01', previousOwnerId: owner.id },
    ]);
  });

  it('counts what a delete removes', async () => {
    await pressButton('Edit property');
    await pressButton('Delete this property');
    expect(screen.getByText(/the property and 1 transaction/)).toBeOnTheScreen();
  });

  it('takes its current value from a new valuation', async () => {
    await pressButton(/^Value history/);
    await pressButton('Add valuation');
    await fillFields({ Value: '2,200,000' });
    await pressButton('Save valuation');
    expect(server.listRecords('properties')[0].currentValue).toBe('2200000.00');
  });

  it('leaves the Dashboard totals when it is sold', async () => {
    await pressButton(/^Mark as sold/);
    await pressButton('Save sale');
    await pressButton('Back');
    await openTab('Dashboard');
    expect(screen.getByLabelText('Equity: R 0')).toBeOnTheScreen();
  });
});

it('totals each currency separately on the Dashboard', async () => {
  const euroProperty = buildProperty({
    ownerId: owner.id,
    currency: 'EUR',
    currentValue: '300000',
  });
  await renderApp(new MemoryServer({ owners: [owner], properties: [property, euroProperty] }));
  await chooseRadio('EUR');
  expect(screen.getByLabelText('Equity · 100%: €300,000')).toBeOnTheScreen();
});

describe('removing an owner', () => {
  beforeEach(async () => {
    const transaction = buildTransaction(property, { propertyId: null, ownerId: otherOwner.id });
    server = new MemoryServer({
      owners: [owner, otherOwner],
      properties: [property],
      transactions: [transaction],
    });
    await renderApp(server);
    await openTab('More');
    await pressButton(/^Owners/);
  });

  it('is blocked while it has properties', async () => {
    await pressButton(/Trust A/);
    await pressButton('Delete');
    expect(screen.getByText(/Trust A owns 1 property/)).toBeOnTheScreen();
  });

  it('archives one that has transactions', async () => {
    await pressButton(/Company B/);
    await pressButton('Delete');
    await pressButton('Archive owner');
    expect(server.records.owners.get(otherOwner.id)).toMatchObject({
      archived: true,
      deletedAt: null,
    });
  });
});
