import { screen } from '@testing-library/react-native';
import { MemoryServer } from '@test/support/memoryServer';
import {
  chooseRadio,
  fillFields,
  openTab,
  pressButton,
  renderApp,
  runAction,
} from '@test/support/renderApp';
import { TestPhone } from '@test/support/testPhone';

function renderSignedOut(server: MemoryServer) {
  const phone = new TestPhone(server);
  phone.tokens = null;
  return renderApp(server, { phone });
}

it('takes a returning member from Sign-in to the Dashboard', async () => {
  await renderSignedOut(new MemoryServer());
  await pressButton('Continue with Google');
  expect(await screen.findByText('Start your portfolio')).toBeOnTheScreen();
});

it('shows the paywall to a lapsed member after sign-in', async () => {
  await renderSignedOut(new MemoryServer({}, { subscription: 'none' }));
  await pressButton('Continue with Google');
  expect(await screen.findByText('Keep your books up to date')).toBeOnTheScreen();
});

it('opens the read-only Dashboard when the paywall of a sign-in is closed', async () => {
  await renderSignedOut(new MemoryServer({}, { subscription: 'none' }));
  await pressButton('Continue with Google');
  await pressButton('Close');
  expect(screen.getByText('Read-only. You can view and export.')).toBeOnTheScreen();
});

it("stores the chosen country's currency and tax year", async () => {
  const server = new MemoryServer({}, { country: null });
  await renderApp(server);
  await chooseRadio(/United Kingdom/);
  await pressButton('Continue');
  expect(server.profile).toMatchObject({
    country: 'GB',
    currency: 'GBP',
    taxYearStartMonth: 4,
    taxYearStartDay: 6,
  });
});

it('shows the offline notice on Sign-in', async () => {
  const phone = await renderSignedOut(new MemoryServer());
  await runAction(() => phone.setOnline(false));
  expect(screen.getByText(/Connect to the internet to sign in/)).toBeOnTheScreen();
});

describe('a refused refresh at launch', () => {
  function renderWithRevokedTokens(server: MemoryServer) {
    const phone = new TestPhone(server);
    server.expireAccessTokens();
    server.isRefreshRevoked = true;
    return renderApp(server, { phone });
  }

  it('returns to Sign-in', async () => {
    await renderWithRevokedTokens(new MemoryServer());
    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });

  it('stops syncing', async () => {
    const server = new MemoryServer();
    const phone = await renderWithRevokedTokens(server);
    const requestCount = server.requests.length;

    await runAction(() => phone.setOnline(true));

    expect(server.requests).toHaveLength(requestCount);
  });
});

describe('after another phone has deleted the account', () => {
  let phone: TestPhone;
  let filePath: string;

  beforeEach(async () => {
    const server = new MemoryServer();
    phone = await renderApp(server);
    filePath = `media/${server.profile.userId}/lease`;
    await phone.fileStore.saveBytes(new Uint8Array(1), filePath);
    server.isAccountDeleted = true;
    await runAction(() => phone.setOnline(true));
    await screen.findByText('Continue with Google');
  });

  it('removes the records', () => {
    expect([...phone.storage.values.keys()]).toEqual([]);
  });

  it('removes the files', async () => {
    expect(await phone.fileStore.findUri(filePath)).toBeNull();
  });
});

it('recovers from a failed first download on Retry', async () => {
  const server = new MemoryServer();
  server.failureStatus = 503;
  await renderApp(server);
  server.failureStatus = null;
  await pressButton('Retry');
  expect(await screen.findByText('Start your portfolio')).toBeOnTheScreen();
});

it('warns about unsent changes before signing out', async () => {
  const phone = await renderApp(new MemoryServer());
  await runAction(() => phone.setOnline(false));
  await openTab('More');
  await pressButton(/^Owners/);
  await pressButton('Add owner');
  await fillFields({ Name: 'Trust A' });
  await pressButton('Save owner');
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton(/^Sign out/);
  expect(screen.getByText(/loses 1 change/)).toBeOnTheScreen();
});
