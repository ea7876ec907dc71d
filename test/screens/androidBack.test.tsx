import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useBackHandler } from '@/hooks/useBackHandler';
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

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

const pressBack = () => runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

async function openExpenseForm() {
  const owner = buildOwner();
  const property = buildProperty({ ownerId: owner.id });
  const server = new MemoryServer({
    owners: [owner],
    properties: [property],
    transactions: [buildTransaction(property)],
  });
  const phone = await renderApp(server);
  await openTab('Accounting');
  await pressButton('Add transaction');
  await fillFields({ Amount: '100' });
  return { server, phone };
}

function BackListener({ onBack }: { onBack: () => void }) {
  useBackHandler(onBack);
  return null;
}

describeOnAndroid('Back', () => {
  it('closes a sheet and keeps the form under it', async () => {
    await openExpenseForm();
    await pressButton('Add receipt');
    await pressBack();
    expect(screen.queryByText('Take a photo')).toBeNull();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  it('asks before it discards edits', async () => {
    await openExpenseForm();
    await pressBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes a paywall that has opened over a sheet', async () => {
    const { server, phone } = await openExpenseForm();
    await runAction(() => phone.setOnline(false));
    await chooseRadio('Repairs');
    await pressButton('Save expense');
    await pressButton(/^Tax year: /);
    server.profile.subscription = 'none';
    await runAction(() => phone.setOnline(true));
    await screen.findByText('Restore access');

    await pressBack();

    expect(screen.queryByText('Restore access')).toBeNull();
  });

  it('goes to the later of two sheets after the earlier one has rendered again', async () => {
    const closeLaterSheet = jest.fn();
    const createSheets = () => (
      <>
        <BackListener onBack={jest.fn()} />
        <BackListener onBack={closeLaterSheet} />
      </>
    );
    render(createSheets()).rerender(createSheets());

    await pressBack();

    expect(closeLaterSheet).toHaveBeenCalled();
  });
});
