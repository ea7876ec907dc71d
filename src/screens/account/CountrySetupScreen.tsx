import { useState } from 'react';
import { ScrollView } from 'react-native';
import { CountryOptions } from '@/components/account/CountryOptions';
import { ScreenBackground } from '@/components/layout/ScreenBackground';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ToastOutlet } from '@/components/ui/Toast';
import { getCountryChanges, useUpdateProfile } from '@/hooks/account/useUpdateProfile';
import type { CountryCode } from '@/lib/api/types';

export function CountrySetupScreen() {
  const updateProfile = useUpdateProfile();
  const [country, setCountry] = useState<CountryCode | null>(null);

  return (
    <ScreenBackground>
      <ScrollView contentContainerClassName="gap-2 px-4 pb-4 pt-6">
        <Text variant="title" role="heading">
          Where do you invest?
        </Text>
        <Text color="muted" className="pb-3">
          This sets your currency, tax year and calculator assumptions. You can change it later.
        </Text>
        <CountryOptions value={country} onChange={setCountry} />
      </ScrollView>
      <ScreenFooter>
        <Button
          label="Continue"
          isDisabled={country === null}
          onPress={() => country && updateProfile(getCountryChanges(country))}
        />
      </ScreenFooter>
      <ToastOutlet />
    </ScreenBackground>
  );
}
