import { useEffect, useRef } from 'react';
import { Paywall } from '@/components/subscription/Paywall';
import { useProfile } from '@/hooks/account/useProfile';
import { useShowToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/routes';

/** Closes when the server reports the payment, which can be some time after the checkout. */
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const showToast = useShowToast();
  const profile = useProfile();
  const previousProfile = useRef(profile);

  useEffect(() => {
    const { subscription, accessUntil } = previousProfile.current;
    previousProfile.current = profile;
    if (profile.subscription !== 'active') return;
    if (subscription !== 'active' || profile.accessUntil > accessUntil) {
      navigation.goBack();
      showToast({ message: 'Your subscription is active' });
    }
  }, [navigation, profile, showToast]);

  return <Paywall />;
}
