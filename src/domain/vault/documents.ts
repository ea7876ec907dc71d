import * as z from 'zod';
import {
  defineOptionalIdField,
  defineRequiredTextField,
  MAX_NAME_LENGTH,
} from '@/domain/forms/fields';
import { PDF_MIME, splitFileName, type MediaFile } from '@/domain/media/files';
import { buildWrite, type Write } from '@/domain/records/writes';
import type { Draft, VaultTab } from '@/lib/api/types';

type DocumentDraft = Draft<'documents'>;
export type DocumentLinks = Pick<DocumentDraft, 'tabId' | 'propertyId'>;

export const UNFILED_LABEL = 'Unfiled';
export const SUGGESTED_TAB_NAMES = [
  'Leases',
  'Title deeds',
  'Insurance',
  'Certificates',
  'Tax',
  'Personal',
];

export const documentFormSchema = z.object({
  title: defineRequiredTextField('Enter a name for this document.'),
  tabId: defineOptionalIdField(),
  propertyId: defineOptionalIdField(),
});

function truncateTitle(text: string): string {
  // The cut can split a surrogate pair, which the server would refuse.
  return text
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

export function createDocumentDraft(
  id: string,
  file: MediaFile,
  links: DocumentLinks,
  nowMs: number,
): DocumentDraft {
  const { mediaId, mime, name, sizeBytes } = file;
  const { stem, extension } = splitFileName(name);
  return {
    id,
    ...links,
    title: truncateTitle(stem) || 'Document',
    mediaId,
    mime,
    extension: mime === PDF_MIME ? 'pdf' : extension,
    sizeBytes,
    createdAt: new Date(nowMs).toISOString(),
  };
}

/** Returns the writes that move the tab's documents to targetTabId and delete it, and their reverse. */
export function buildTabDeletion(
  tab: VaultTab,
  documents: readonly DocumentDraft[],
  targetTabId: string | null,
): { writes: Write[]; undoWrites: Write[] } {
  // A document whose tab is deleted is already unfiled.
  const movedDocuments = targetTabId ? documents : [];
  return {
    writes: [
      ...movedDocuments.map((document) =>
        buildWrite('save', 'documents', { ...document, tabId: targetTabId }),
      ),
      buildWrite('delete', 'vaultTabs', tab),
    ],
    undoWrites: [
      buildWrite('save', 'vaultTabs', tab),
      ...movedDocuments.map((document) => buildWrite('save', 'documents', document)),
    ],
  };
}
