import { View } from 'react-native';
import { SignOutRow } from '@/components/account/SignOutRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { CountryRow } from '@/components/settings/CountryRow';
import { DeleteAccountRow } from '@/components/settings/DeleteAccountRow';
import { ExportAccountRow } from '@/components/settings/ExportAccountRow';
import { AppearanceRow, CurrencyRow, TaxYearRow } from '@/components/settings/PreferenceRows';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { ListCard } from '@/components/ui/Card';
import { MenuSection } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen title="Settings">
      <ScreenScroll>
        <View className="pb-2">
          <ProfileCard />
        </View>
        <MenuSection title="Preferences">
          <ListCard>
            <CountryRow />
            <CurrencyRow />
            <TaxYearRow />
            <AppearanceRow />
          </ListCard>
        </MenuSection>
        <MenuSection title="Your data">
          <ListCard>
            <SyncStatusRow onPress={() => navigation.navigate('SyncStatus')} />
            <ExportAccountRow />
          </ListCard>
        </MenuSection>
        <MenuSection title="Account">
          <ListCard>
            <SignOutRow />
            <DeleteAccountRow />
          </ListCard>
        </MenuSection>
      </ScreenScroll>
    </Screen>
  );
}
