import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { AddButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { VaultTabRow } from '@/components/vault/VaultTabRow';
import { useIsLoaded } from '@/hooks/records/useRecords';
import { useVaultTabs } from '@/hooks/vault/useVault';
import type { ScreenProps } from '@/navigation/routes';

export function VaultTabsScreen({ navigation }: ScreenProps<'VaultTabs'>) {
  const tabs = useVaultTabs();
  const isLoaded = useIsLoaded('vaultTabs');
  const openForm = (): void => navigation.navigate('VaultTabForm');

  return (
    <Screen title="Vault tabs" actions={<AddButton label="Add tab" onPress={openForm} />}>
      <ScreenScroll>
        {!isLoaded && <FirstLoad heights={[200]} />}
        {isLoaded && tabs.length === 0 && (
          <EmptyState
            icon={Folder}
            title="Sort your vault your way"
            message="Make a tab for leases, insurance or anything else you keep."
          >
            <Button icon={Plus} label="Add first tab" onPress={openForm} />
          </EmptyState>
        )}
        {isLoaded && tabs.length > 0 && (
          <>
            <ListCard>
              {tabs.map(({ id }, index) => (
                <VaultTabRow key={id} tabs={tabs} index={index} />
              ))}
            </ListCard>
            <Text variant="caption" color="muted">
              Tap a tab to rename or delete it. Deleting a tab never deletes its documents.
            </Text>
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
