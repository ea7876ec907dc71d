import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coins from 'lucide-react-native/icons/coins';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { CURRENCIES, CURRENCY_OPTIONS } from '@/constants/currencies';
import { formatTaxYearStart, getTaxYearStart } from '@/domain/dates/taxYear';
import { toOptions } from '@/domain/forms/fields';
import { useProfile } from '@/hooks/account/useProfile';
import { useUpdateProfile } from '@/hooks/account/useUpdateProfile';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/records/useSaveWrites';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePreferences } from '@/hooks/usePreferences';

const APPEARANCE_LABELS = { system: 'Same as phone', light: 'Light', dark: 'Dark' };

export function CurrencyRow() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={Coins}
        title="Currency"
        detail={CURRENCIES[profile.currency].name}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title="Currency for new records"
          options={CURRENCY_OPTIONS}
          value={profile.currency}
          onChange={(currency) => updateProfile({ currency })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function TaxYearRow() {
  const { navigate } = useNavigation();
  const start = getTaxYearStart(useProfile());
  return (
    <ListRow
      icon={CalendarRange}
      title="Tax year"
      detail={`Starts on ${formatTaxYearStart(start)}`}
      onPress={() => navigate('TaxYearForm')}
    />
  );
}

export function AppearanceRow() {
  const preferences = usePreferences();
  const { runAction } = useAsyncAction(() => STORAGE_FAILURE_MESSAGE);
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={SunMoon}
        title="Appearance"
        detail={APPEARANCE_LABELS[preferences.appearance]}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title="Appearance"
          options={toOptions(APPEARANCE_LABELS)}
          value={preferences.appearance}
          onChange={(appearance) => runAction(() => preferences.updatePreferences({ appearance }))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
