import { screen, waitFor } from '@testing-library/react-native';
import { MAX_IMPORT_BYTES } from '@/hooks/imports/describeImportError';
import type { Profile } from '@/lib/api/types';
import { buildOwner, buildProperty } from '@test/support/builders';
import { buildPreview, buildRow } from '@test/support/importBuilders';
import { createMediaServices } from '@test/support/mediaServices';
import { MemoryServer } from '@test/support/memoryServer';
import { chooseRadio, openTab, pressButton, renderApp, runAction } from '@test/support/renderApp';
import type { TestPhone } from '@test/support/testPhone';

const owner = buildOwner();
const property = buildProperty({ ownerId: owner.id });
const rows = [
  buildRow('2026-11-02', '900.00', 'UNIT 4 RENT'),
  buildRow('2026-11-04', '-61.00', 'CORNER SHOP 4471'),
  buildRow('2026-11-18', '-28.00', 'CORNER SHOP 9023'),
];
const handlePreview = jest.fn();
let server: MemoryServer;
let phone: TestPhone;
let services: ReturnType<typeof createMediaServices>;

async function openImports(profile?: Partial<Profile>) {
  server = new MemoryServer({ owners: [owner], properties: [property] }, profile);
  handlePreview.mockReset().mockReturnValue([200, buildPreview({ rows })]);
  server.handlers.set('POST /imports/preview', handlePreview);
  services = createMediaServices();
  phone = await renderApp(server, services);
  await openTab('More');
  await pressButton(/^Import/);
}

async function chooseFile(sizeBytes = 3) {
  const file = phone.fileStore.addTemporaryFile('Bank.csv', 'text/csv', new Uint8Array(sizeBytes));
  services.filePicker.pickFiles.mockResolvedValue([file]);
  await pressButton('Choose a file');
  await runAction();
}

const getLastMapping = () => JSON.parse(handlePreview.mock.lastCall[0].data.getAll('mapping')[0]);
const listCategories = () => server.listRecords('transactions').map(({ category }) => category);

it('applies a row’s category to the rows like it', async () => {
  await openImports();
  await chooseFile();
  await pressButton(/^CORNER SHOP 4471/);
  await pressButton(/^Expense category/);
  await chooseRadio('Cleaning');
  await pressButton('Done');
  await pressButton('Import 3 rows');

  expect(listCategories()).toEqual(['rent', 'cleaning', 'cleaning']);
});

it('leaves out all the rows that lack details at once', async () => {
  await openImports();
  await chooseFile();
  await chooseRadio(/^To do/);
  await pressButton('Edit 2 ticked');
  await pressButton('Leave out');
  await pressButton('Import 1 row');

  expect(listCategories()).toEqual(['rent']);
});

it('asks before importing without the ticked rows that lack details', async () => {
  await openImports();
  await chooseFile();
  await pressButton('Import 1 row');

  expect(screen.getByText('2 ticked rows aren’t ready')).toBeOnTheScreen();
  expect(listCategories()).toEqual([]);
});

it('reads the file again with swapped signs', async () => {
  await openImports();
  await chooseFile();
  await pressButton('Columns and signs');
  await pressButton(/^Money in and out/);
  await chooseRadio('Swapped');
  await pressButton('Read the file again');

  expect(getLastMapping()).toEqual({ ...buildPreview().mapping, isInverted: true });
});

it('sends the answer to an ambiguous date order', async () => {
  const candidates = { day_first: '2026-04-03', month_first: '2026-03-04' };
  const question = { cause: 'date_order', message: '', value: '03/04/2026', candidates } as const;
  await openImports();
  handlePreview.mockReturnValueOnce([200, buildPreview({ question })]);
  await chooseFile();
  await pressButton(/^4 Mar 2026/);

  expect(getLastMapping().dateOrder).toBe('month_first');
});

it('refuses an oversized file without sending it', async () => {
  await openImports();
  await chooseFile(MAX_IMPORT_BYTES + 1);

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(handlePreview).not.toHaveBeenCalled();
});

it('shows the rows when Retry follows a server failure', async () => {
  await openImports();
  handlePreview.mockReturnValueOnce([503]);
  await chooseFile();
  await pressButton('Retry');

  expect(await screen.findByText('UNIT 4 RENT')).toBeOnTheScreen();
});

it('keeps the review when the phone cannot save', async () => {
  await openImports();
  await chooseFile();
  await pressButton('Import 1 row');
  phone.storage.remainingWriteCount = 0;
  await pressButton('Import only 1 row');

  expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('UNIT 4 RENT')).toBeOnTheScreen();
});

it('resumes an import that the phone could save only part of', async () => {
  await openImports();
  handlePreview.mockReturnValue([200, buildPreview({ rows: Array(2100).fill(rows[0]) })]);
  await chooseFile();
  await runAction(() => phone.setOnline(false));
  phone.storage.remainingWriteCount = 2050;
  await pressButton('Import 2,100 rows');
  await screen.findByText('Only part of the file is in');
  phone.storage.remainingWriteCount = Infinity;
  await pressButton('Import the rest');
  await runAction(() => phone.setOnline(true));

  await waitFor(() => expect(listCategories()).toHaveLength(2100));
});

it('returns from the columns to the rows', async () => {
  await openImports();
  await chooseFile();
  await pressButton('Columns and signs');
  await pressButton('Back');

  expect(await screen.findByText('UNIT 4 RENT')).toBeOnTheScreen();
});

it('shows a lapsed member the paywall in place of the picker', async () => {
  await openImports({ subscription: 'none' });
  await chooseFile();

  expect(screen.getByText('Unlimited properties and owners')).toBeOnTheScreen();
  expect(services.filePicker.pickFiles).not.toHaveBeenCalled();
});

it('explains that importing needs a connection', async () => {
  await openImports();
  await runAction(() => phone.setOnline(false));

  expect(screen.getByText(/Connect to import a file/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
