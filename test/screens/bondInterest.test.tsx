import { deriveId } from '@/domain/ids';
import { buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { chooseRadio, openTab, pressButton, renderApp } from '@test/support/renderApp';

const owner = buildOwner();
const property = buildProperty({
  ownerId: owner.id,
  purchaseDate: '2026-12-01',
  bondBalance: '1000000.00',
  bondRatePct: '12',
  bondTermMonths: 240,
});
const DECEMBER_INTEREST = { date: '2026-12-31', category: 'bond_interest' };

it.each([{ date: '2027-01-01' }, { category: 'bank_charges' }])(
  'adds a month again after its row was edited to %j',
  async (edits) => {
    const id = deriveId('bond-interest', property.id, '2026-12');
    const server = new MemoryServer({
      owners: [owner],
      properties: [property],
      transactions: [buildTransaction(property, { id, ...DECEMBER_INTEREST, ...edits })],
    });
    await renderApp(server);
    await openTab('Accounting');
    await chooseRadio('Tax year');
    await pressButton(/^Trust A/);

    await pressButton(/Add bond interest/);
    await pressButton('Save interest');

    expect(server.listRecords('transactions')).toMatchObject([edits, DECEMBER_INTEREST]);
  },
);
