import { randomUUID } from 'node:crypto';
import { createItemDraft } from '@/domain/inspections/checklist';
import { createDocumentDraft } from '@/domain/vault/documents';
import type { MediaFile } from '@/domain/media/files';
import type { Inspection, InspectionItem, VaultDocument, VaultTab } from '@/lib/api/types';
import { NOW_MS, SYNC_FIELDS, TODAY } from './builders';

export function buildMediaFile(fields: Partial<MediaFile> = {}): MediaFile {
  return {
    mediaId: randomUUID(),
    name: 'Lease.pdf',
    mime: 'application/pdf',
    sizeBytes: 3,
    ...fields,
  };
}

export function buildVaultTab(name: string, order = 0): VaultTab {
  return { ...SYNC_FIELDS, id: randomUUID(), name, order };
}

export function buildDocument(fields: Partial<VaultDocument> = {}): VaultDocument {
  const links = { tabId: null, propertyId: null };
  return {
    ...createDocumentDraft(randomUUID(), buildMediaFile(), links, NOW_MS),
    ...SYNC_FIELDS,
    ...fields,
  };
}

export function buildInspection(fields: Partial<Inspection> = {}): Inspection {
  return {
    ...SYNC_FIELDS,
    id: randomUUID(),
    propertyId: randomUUID(),
    kind: 'move_in',
    date: TODAY,
    status: 'draft',
    tenantLabel: '',
    moveInDate: null,
    ...fields,
  };
}

export function buildInspectionItem(fields: Partial<InspectionItem> = {}): InspectionItem {
  const draft = createItemDraft(randomUUID(), randomUUID(), {
    room: 'Kitchen',
    item: 'Oven',
    order: 0,
  });
  return { ...draft, ...SYNC_FIELDS, ...fields };
}
