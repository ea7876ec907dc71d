import { screen } from '@testing-library/react-native';
import { buildGoal, buildOwner, buildProperty, TODAY } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { chooseRadio, fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

const owner = buildOwner();
const property = buildProperty({
  ownerId: owner.id,
  bondBalance: '1000000.00',
  bondRatePct: '11',
  bondTermMonths: 240,
});
const portfolio = { owners: [owner], properties: [property] };

async function openTool(name, server = new MemoryServer(portfolio)) {
  await renderApp(server);
  await openTab('Tools');
  await pressButton(name);
  return server;
}

describe('calculators', () => {
  it('starts from the bond of a chosen property', async () => {
    await openTool(/Pay it off sooner/);
    await pressButton(/^Start from/);
    await chooseRadio('Oak House');
    expect(screen.getByLabelText('Monthly repayment: R 10,321.88')).toBeOnTheScreen();
  });

  it('shows no result and the cause while a field is half typed', async () => {
    await openTool(/Pay it off sooner/);
    await fillFields({ 'Interest rate': '.' });
    expect(screen.getByLabelText('Monthly repayment: —')).toBeOnTheScreen();
    expect(await screen.findByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
  });

  it('offers half-yearly compounding in Canada', async () => {
    await openTool(/Pay it off sooner/, new MemoryServer({}, { country: 'CA', currency: 'CAD' }));
    await fillFields({ 'Mortgage amount': '500000', 'Interest rate': '5' });
    await chooseRadio('Half-yearly');
    expect(screen.getByLabelText('Monthly repayment: C$2,908.02')).toBeOnTheScreen();
  });

  it('flags the deposit when the price falls below it', async () => {
    await openTool(/Compare deals/);
    await fillFields({ Deposit: '300000', Price: '100000' });
    expect(await screen.findByText('Enter no more than the price.')).toBeOnTheScreen();
  });

  it('applies the transfer tax rate that a US member enters', async () => {
    await openTool(/Taxes and fees/, new MemoryServer({}, { country: 'US', currency: 'USD' }));
    await fillFields({ Price: '400000', 'Transfer tax rate': '0,7' });
    expect(screen.getByLabelText('Transfer tax: $2,800.00')).toBeOnTheScreen();
  });

  it('recalculates the stress test after a step', async () => {
    await openTool(/Stress test/);
    await pressButton('Increase fall in value');
    expect(screen.getAllByLabelText('Loan to value: 58.8%')).toHaveLength(2);
  });
});

describe('goals', () => {
  it('saves the current value as the start of a new goal', async () => {
    const server = await openTool('Add first goal');
    await chooseRadio('Properties');
    await fillFields({ Target: '5' });
    await pressButton('Save goal');
    expect(server.listRecords('goals')).toMatchObject([
      { metric: 'property_count', target: '5.00', startValue: '1.00', startDate: TODAY },
    ]);
  });

  it('restores a deleted goal with Undo', async () => {
    const server = await openTool(/3,000,000 equity/, new MemoryServer({ goals: [buildGoal()] }));
    await pressButton('Delete');
    expect(server.listRecords('goals')).toEqual([]);
    await pressButton('Undo');
    expect(server.listRecords('goals')).toHaveLength(1);
  });

  it('hides the amounts of the nearest goal with the rest of the Dashboard', async () => {
    await renderApp(new MemoryServer({ ...portfolio, goals: [buildGoal()] }));
    await pressButton('Hide amounts');
    expect(screen.getByText('•••••• equity')).toBeOnTheScreen();
  });
});
