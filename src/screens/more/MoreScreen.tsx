import { useNavigation } from '@react-navigation/native';
import { SignOutRow } from '@/components/account/SignOutRow';
import { ContactsMenuRow } from '@/components/contacts/ContactsMenuRow';
import { InspectionsRow } from '@/components/inspections/InspectionsRow';
import { TabScreen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { OwnersMenuRow } from '@/components/owners/OwnersMenuRow';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { ListCard } from '@/components/ui/Card';
import { MenuSection } from '@/components/ui/Section';
import { VaultRow } from '@/components/vault/VaultRow';

export function MoreScreen() {
  const { navigate } = useNavigation();

  return (
    <TabScreen title="More">
      <ScreenScroll>
        <MenuSection title="Your records">
          <ListCard>
            <VaultRow />
            <InspectionsRow />
            <OwnersMenuRow />
            <ContactsMenuRow />
          </ListCard>
        </MenuSection>
        <MenuSection title="Account">
          <ListCard>
            <SyncStatusRow onPress={() => navigate('SyncStatus')} />
            <SignOutRow />
          </ListCard>
        </MenuSection>
      </ScreenScroll>
    </TabScreen>
  );
}
