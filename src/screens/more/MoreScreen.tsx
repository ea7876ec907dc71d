import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { ContactsMenuRow } from '@/components/contacts/ContactsMenuRow';
import { ImportMenuRow } from '@/components/imports/ImportLinks';
import { InspectionsRow } from '@/components/inspections/InspectionsRow';
import { TabScreen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { LearnAndShareSection } from '@/components/learn/LearnAndShareSection';
import { OwnersMenuRow } from '@/components/owners/OwnersMenuRow';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSection } from '@/components/ui/Section';
import { VaultRow } from '@/components/vault/VaultRow';

export function MoreScreen() {
  const { navigate } = useNavigation();

  return (
    <TabScreen
      title="More"
      actions={<IconButton icon={Settings} label="Settings" onPress={() => navigate('Settings')} />}
    >
      <ScreenScroll>
        <MenuSection title="Your records">
          <ListCard>
            <VaultRow />
            <InspectionsRow />
            <OwnersMenuRow />
            <ContactsMenuRow />
            <ImportMenuRow />
          </ListCard>
        </MenuSection>
        <LearnAndShareSection />
      </ScreenScroll>
    </TabScreen>
  );
}
