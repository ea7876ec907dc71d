import { moveRecord } from '@/domain/records/ordering';
import { buildTabDeletion, createDocumentDraft } from '@/domain/vault/documents';
import { buildDocument, buildMediaFile, buildVaultTab } from '@test/support/mediaBuilders';

function createTitle(name: string) {
  return createDocumentDraft('id', buildMediaFile({ name }), { tabId: null, propertyId: null }, 0)
    .title;
}

it('cuts a long file name without splitting a character', () => {
  expect(createTitle(`${'a'.repeat(119)}🏠.pdf`)).toBe('a'.repeat(119));
});

it('gives a blank file name a title', () => {
  expect(createTitle(' .pdf')).toBe('Document');
});

it('moves the documents before it deletes their tab', () => {
  expect(
    buildTabDeletion(buildVaultTab('Leases'), [buildDocument()], 'target').writes,
  ).toMatchObject([
    { operation: 'save', collection: 'documents', record: { tabId: 'target' } },
    { operation: 'delete', collection: 'vaultTabs' },
  ]);
});

it('reorders tabs that two phones gave the same order', () => {
  const tabs = [buildVaultTab('Leases', 3), buildVaultTab('Tax', 3)];
  expect(moveRecord(tabs, 1, 0)).toMatchObject([
    { name: 'Tax', order: 0 },
    { name: 'Leases', order: 1 },
  ]);
});
