import { screen } from '@testing-library/react-native';
import { MAX_FILE_BYTES, type LocalFile } from '@/domain/media/files';
import { buildDocument, buildVaultTab } from '@test/support/mediaBuilders';
import { createMediaServices } from '@test/support/mediaServices';
import { MemoryServer } from '@test/support/memoryServer';
import { chooseRadio, openTab, pressButton, renderApp, runAction } from '@test/support/renderApp';
import type { TestPhone } from '@test/support/testPhone';

const leases = buildVaultTab('Leases', 0);
const archive = buildVaultTab('Archive', 1);
let server: MemoryServer;
let phone: TestPhone;
let services: ReturnType<typeof createMediaServices>;

const createPdf = (name: string, sizeBytes = 3) =>
  phone.fileStore.addTemporaryFile(name, 'application/pdf', new Uint8Array(sizeBytes));

async function addFiles(...files: LocalFile[]) {
  services.filePicker.pickFiles.mockResolvedValue(files);
  await pressButton('Add document');
  await pressButton(/Choose a file/);
}

async function deleteLeasesTab() {
  await pressButton('Edit tabs');
  await pressButton(/^Leases/);
  await pressButton('Delete');
  await chooseRadio('Archive');
  await pressButton('Move and delete tab');
}

beforeEach(async () => {
  server = new MemoryServer({
    vaultTabs: [leases, archive],
    documents: [buildDocument({ tabId: leases.id })],
  });
  services = createMediaServices();
  phone = await renderApp(server, services);
  await openTab('More');
  await pressButton(/^Vault/);
});

it('refuses an oversized file by name', async () => {
  await addFiles(createPdf('Plans.pdf', MAX_FILE_BYTES + 1));
  expect(screen.getByText('Plans.pdf is 20.1 MB. A file can be up to 20 MB.')).toBeOnTheScreen();
});

it('adds the files chosen with a refused one', async () => {
  await addFiles(createPdf('Plans.pdf', 0), createPdf('Deed.pdf'), createPdf('Policy.pdf'));
  const titles = server.listRecords('documents').map(({ title }) => title);
  expect(titles.sort()).toEqual(['Deed', 'Lease', 'Policy']);
});

it('explains a denied photo permission and links to the settings', async () => {
  services.filePicker.requestPhotoPermission.mockResolvedValue(false);
  await pressButton('Add document');
  await pressButton(/Choose from photos/);
  await pressButton('Open settings');
  expect(screen.getByText(/isn’t allowed to see your photos/)).toBeOnTheScreen();
  expect(services.openSettings).toHaveBeenCalled();
});

it('warns before signing out with a file that was not uploaded', async () => {
  server.handlers.set('POST /media', () => [413]);
  await addFiles(createPdf('Deed.pdf'));
  await pressButton('Save document');
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton(/^Sign out/);
  expect(screen.getByText(/loses 1 change that only this phone has/)).toBeOnTheScreen();
});

it('moves a deleted tab’s documents to the chosen tab', async () => {
  await deleteLeasesTab();
  expect(server.listRecords('documents')).toMatchObject([{ tabId: archive.id }]);
});

it('lists as unfiled a document that another phone added to a deleted tab', async () => {
  await runAction(() => phone.setOnline(false));
  await deleteLeasesTab();
  server.storeRecord('documents', buildDocument({ title: 'Addendum', tabId: leases.id }));
  await runAction(() => phone.setOnline(true));

  await pressButton('Back');
  await chooseRadio('Unfiled');

  expect(screen.getByText('Addendum')).toBeOnTheScreen();
});

it('offers no way to add a file without a subscription', async () => {
  server.profile.subscription = 'none';
  await runAction(() => phone.setOnline(true));
  await pressButton('Add document');
  expect(screen.queryByText('Choose a file', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

it('says why a document from another phone cannot be opened offline', async () => {
  await runAction(() => phone.setOnline(false));
  await pressButton(/^Lease/);
  await pressButton('Open');
  expect(await screen.findByText(/isn’t on this phone yet/)).toBeOnTheScreen();
});
