import Globe from 'lucide-react-native/icons/globe';
import { View } from 'react-native';
import { CountryOptions } from '@/components/account/CountryOptions';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCountry } from '@/hooks/account/useProfile';
import { getCountryChanges, useUpdateProfile } from '@/hooks/account/useUpdateProfile';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CountryCode } from '@/lib/api/types';

export function CountryRow() {
  const country = useCountry();
  const updateProfile = useUpdateProfile();
  const sheet = useDisclosure();

  function selectCountry(code: CountryCode): void {
    sheet.close();
    if (code !== country.code) void updateProfile(getCountryChanges(code));
  }

  return (
    <>
      <ListRow icon={Globe} title="Country" detail={country.name} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Country" onClose={sheet.close}>
          <Text color="muted">
            This also sets your tax year and the currency of new records. Existing amounts don’t
            change.
          </Text>
          <View className="-mx-4">
            <CountryOptions value={country.code} onChange={selectCountry} />
          </View>
        </Sheet>
      )}
    </>
  );
}
