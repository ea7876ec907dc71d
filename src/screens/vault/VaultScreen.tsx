import FolderCog from 'lucide-react-native/icons/folder-cog';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenContent';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Button } from '@/components/ui/Button';
import { ListCardSlice } from '@/components/ui/Card';
import { Chip, ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoMatches } from '@/components/ui/NoMatches';
import { AddButton, IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { AddDocumentFlow } from '@/components/vault/AddDocumentFlow';
import { DocumentRow } from '@/components/vault/DocumentRow';
import { useIsLoaded, useRecord } from '@/hooks/records/useRecords';
import { useWriteDisclosure } from '@/hooks/subscription/useWriteDisclosure';
import { useVault } from '@/hooks/vault/useVault';
import type { ScreenProps } from '@/navigation/routes';

function VaultEmptyState({
  isSearching,
  onShowAll,
  onAdd,
}: {
  isSearching: boolean;
  onShowAll: () => void;
  onAdd: () => void;
}) {
  if (!useIsLoaded('documents')) return <FirstLoad heights={[290]} />;
  if (isSearching)
    return (
      <NoMatches
        title="No matching documents"
        message="Try another word, or another tab."
        onShowAll={onShowAll}
      />
    );
  return (
    <EmptyState
      icon={FolderLock}
      title="No documents here yet"
      message="Keep leases, title deeds and certificates at hand, even with no signal."
    >
      <Button icon={Plus} label="Add a document" onPress={onAdd} />
    </EmptyState>
  );
}

export function VaultScreen({ route, navigation }: ScreenProps<'Vault'>) {
  const property = useRecord('properties', route.params?.propertyId);
  const { documents, tabOptions, tabId, selectTab, query, setQuery, clearFilters } = useVault(
    property?.id,
  );
  const flow = useWriteDisclosure();

  return (
    <Screen
      title={property ? 'Documents' : 'Vault'}
      actions={<AddButton label="Add document" onPress={flow.open} />}
    >
      <ScreenList
        header={
          <>
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <SearchField
                  label={`Search ${property?.name ?? 'documents'}`}
                  query={query}
                  onSearch={setQuery}
                />
              </View>
              <IconButton
                icon={FolderCog}
                label="Edit tabs"
                onPress={() => navigation.navigate('VaultTabs')}
              />
            </View>
            <ChipRow>
              <ChoiceChips options={tabOptions} value={tabId} onChange={selectTab} />
              <Chip
                role="button"
                variant="active"
                icon={Plus}
                label="New tab"
                onPress={() => navigation.navigate('VaultTabForm')}
              />
            </ChipRow>
          </>
        }
        data={documents}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCardSlice isFirst={index === 0} isLast={index === documents.length - 1}>
            <DocumentRow document={item} />
          </ListCardSlice>
        )}
        ListEmptyComponent={
          <VaultEmptyState isSearching={query !== ''} onShowAll={clearFilters} onAdd={flow.open} />
        }
      />
      {flow.isOpen && (
        <AddDocumentFlow tabId={tabId} propertyId={property?.id} onClose={flow.close} />
      )}
    </Screen>
  );
}
