import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import type { Profile } from '@/lib/api/types';
import type { Sharing } from '@/lib/services/sharing';
import { buildBooking, buildOwner, buildProperty, buildTransaction } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import {
  chooseRadio,
  createSharingMock,
  openTab,
  pressButton,
  renderApp,
  runAction,
} from '@test/support/renderApp';
import { TestPhone } from '@test/support/testPhone';

const MEDIA_ID = randomUUID();
const DOWNLOAD_REQUEST = `GET /media/${MEDIA_ID}`;
const ARCHIVE_NAME = 'Accountant pack 2026-27 Trust A.zip';
const COMPLETE_PATHS = [
  'Summary.pdf',
  'Transactions.csv',
  'Receipts/2027-01-08 ZAR 1250.00 Repairs Oak House.jpg',
];

function createServer(profile: Partial<Profile>) {
  const owner = buildOwner();
  const house = buildProperty({
    ownerId: owner.id,
    purchaseDate: '2026-08-01',
    monthlyRent: '15000.00',
    bondBalance: '1000000.00',
    bondRatePct: '11',
    bondTermMonths: 240,
  });
  const records = {
    owners: [owner],
    properties: [house],
    bookings: [buildBooking(house, '2026-12-01', '2026-12-04', { status: 'pending_review' })],
    transactions: [
      buildTransaction(house, { receiptMediaId: MEDIA_ID, receiptMime: 'image/jpeg' }),
      buildTransaction(house, { amount: '9000.00', note: 'Geyser' }),
    ],
  };
  const server = new MemoryServer(records, profile);
  server.files.set(MEDIA_ID, new Uint8Array([1, 2, 3]));
  return server;
}

/** onShare receives the archive's name and its paths. */
async function openPack(profile: Partial<Profile> = {}) {
  const server = createServer(profile);
  const phone = new TestPhone(server);
  const onShare = jest.fn();
  const createPdf = jest.fn(
    async () => phone.fileStore.addTemporaryFile('report.pdf', 'application/pdf').uri,
  );
  const streamToFile: Sharing['streamToFile'] = async (writeContent, { name }) => {
    const chunks: Uint8Array[] = [];
    return {
      result: await writeContent((chunk) => chunks.push(chunk)),
      shareFile: async () => onShare(name, Object.keys(unzipSync(Buffer.concat(chunks)))),
    };
  };
  await renderApp(server, {
    phone,
    printing: { createPdf },
    sharing: { ...createSharingMock(), streamToFile },
  });
  await openTab('Accounting');
  await chooseRadio('Tax year');
  await pressButton(/^Trust A/);
  await pressButton(/^Accountant pack/);
  return { server, phone, onShare, createPdf };
}

describe('checklist', () => {
  it("saves a missing month's rent from its row", async () => {
    const { server } = await openPack();
    await pressButton(/^September 2026/);
    await pressButton('Save income');
    expect(server.listRecords('transactions').at(-1)).toMatchObject({
      category: 'rent',
      date: '2026-09-01',
      amount: '15000.00',
    });
  });

  it('stops counting a month once it has rent', async () => {
    await openPack();
    expect(screen.getByText('5 months with no rent')).toBeOnTheScreen();
    await pressButton(/^September 2026/);
    await pressButton('Save income');
    expect(await screen.findByText('4 months with no rent')).toBeOnTheScreen();
  });

  it('shows the rows after the third on request', async () => {
    await openPack();
    expect(screen.queryByText('December 2026')).toBeNull();
    await pressButton('Show 2 more');
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  it.each([
    [/1 booking/, 'Bookings'],
    [/5 months/, 'Add bond interest'],
    [/Geyser/, 'Edit transaction'],
  ])('opens from the row %s the screen %s', async (rowName, expectedTitle) => {
    await openPack();
    await pressButton(rowName);
    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function createPackOffline() {
    const fixture = await openPack();
    await runAction(() => fixture.phone.setOnline(false));
    await pressButton('Create pack');
    await screen.findByText('Couldn’t add 1 receipt');
    return fixture;
  }

  it('shares the pack without a subscription', async () => {
    const { onShare } = await openPack({ subscription: 'none' });
    await pressButton('Create pack');
    await waitFor(() => expect(onShare).toHaveBeenCalledWith(ARCHIVE_NAME, COMPLETE_PATHS));
  });

  it('names a missing receipt before it shares anything', async () => {
    const { onShare } = await createPackOffline();
    expect(screen.getByText('R 1,250.00 · Repairs')).toBeOnTheScreen();
    expect(onShare).not.toHaveBeenCalled();
  });

  it('shares an incomplete pack with the list of missing receipts', async () => {
    const { onShare } = await createPackOffline();
    await pressButton('Share anyway');
    const expectedPaths = ['Summary.pdf', 'Transactions.csv', 'Missing receipts.txt'];
    await waitFor(() => expect(onShare).toHaveBeenCalledWith(ARCHIVE_NAME, expectedPaths));
  });

  it('completes the pack on Try again after reconnecting', async () => {
    const { phone, onShare } = await createPackOffline();
    await runAction(() => phone.setOnline(true));
    await pressButton('Try again');
    await waitFor(() => expect(onShare).toHaveBeenCalledWith(ARCHIVE_NAME, COMPLETE_PATHS));
  });

  it.each(['Cancel', 'Back'])('shares nothing after %s during a download', async (buttonName) => {
    const { server, onShare } = await openPack();
    let finishDownload = () => {};
    server.handlers.set(
      DOWNLOAD_REQUEST,
      () => new Promise((resolve) => (finishDownload = () => resolve([200, new Uint8Array(3)]))),
    );
    await pressButton('Create pack');
    await waitFor(() => expect(server.requests).toContain(DOWNLOAD_REQUEST));

    await pressButton(buttonName);
    await runAction(finishDownload);

    expect(onShare).not.toHaveBeenCalled();
    expect(screen.queryByText(/^Couldn’t/)).toBeNull();
  });

  it('says so when the file cannot be created', async () => {
    const { createPdf } = await openPack();
    createPdf.mockRejectedValueOnce(new Error('No space left on device'));
    await pressButton('Create pack');
    expect(await screen.findByText(/^Couldn’t create the file/)).toBeOnTheScreen();
  });
});
