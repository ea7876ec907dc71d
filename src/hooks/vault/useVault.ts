import { useMemo, useState } from 'react';
import { compareStrings } from '@/domain/arrays';
import { toRecordOptions, type Option } from '@/domain/forms/fields';
import { sortByOrder } from '@/domain/records/ordering';
import { createSearchMatcher, joinDetails } from '@/domain/text';
import { UNFILED_LABEL } from '@/domain/vault/documents';
import { useHiddenRecordToast } from '@/hooks/records/useHiddenRecordToast';
import { useRecords, useRecordsById } from '@/hooks/records/useRecords';
import type { VaultDocument, VaultTab } from '@/lib/api/types';

/** A tab's id, null for the unfiled documents, or undefined for all. */
export type TabFilter = string | null | undefined;

export function useVaultTabs(): VaultTab[] {
  const tabs = useRecords('vaultTabs');
  return useMemo(() => sortByOrder(tabs), [tabs]);
}

/** Returns all documents, or one property's, newest first. */
export function useDocuments(propertyId?: string): VaultDocument[] {
  const documents = useRecords('documents');
  return useMemo(
    () =>
      documents
        .filter((document) => !propertyId || document.propertyId === propertyId)
        .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
    [documents, propertyId],
  );
}

export function useVault(propertyId?: string) {
  const allDocuments = useDocuments(propertyId);
  const tabs = useVaultTabs();
  const tabsById = useRecordsById('vaultTabs');
  const propertiesById = useRecordsById('properties');
  const [query, setQuery] = useState('');
  const [selectedTabId, selectTab] = useState<TabFilter>();

  const hasUnfiled =
    tabs.length > 0 && allDocuments.some((document) => !tabsById.has(document.tabId ?? ''));
  const tabOptions: Option<TabFilter>[] = [
    { value: undefined, label: 'All' },
    ...toRecordOptions(tabs),
    ...(hasUnfiled ? [{ value: null, label: UNFILED_LABEL }] : []),
  ];
  const tabId = tabOptions.some(({ value }) => value === selectedTabId) ? selectedTabId : undefined;

  const documents = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return allDocuments.filter((document) => {
      const tab = tabsById.get(document.tabId ?? '');
      const property = propertiesById.get(document.propertyId ?? '');
      const isInTab = tabId === undefined || tabId === (tab?.id ?? null);
      return (
        isInTab &&
        matchesQuery(joinDetails(document.title, document.extension, tab?.name, property?.name))
      );
    });
  }, [allDocuments, propertiesById, query, tabId, tabsById]);

  function clearFilters(): void {
    selectTab(undefined);
    setQuery('');
  }

  useHiddenRecordToast('documents', {
    // No filter of one property's list can reveal a document that moved to another property.
    isListed: (document) => documents.includes(document) || !allDocuments.includes(document),
    revealRecord: clearFilters,
  });

  return {
    documents,
    tabOptions,
    tabId,
    selectTab,
    query,
    setQuery,
    clearFilters,
  };
}
