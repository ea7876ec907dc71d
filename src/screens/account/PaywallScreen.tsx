import { useEffect, useState } from 'react';
import { Paywall } from '@/components/subscription/Paywall';
import { useProfile } from '@/hooks/account/useProfile';
import { useShowToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/routes';

/** Closes when the server reports the payment, which can be some time after the checkout. */
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const showToast = useShowToast();
  const profile = useProfile();
  const [initialProfile] = useState(profile);
  const isRenewed =
    profile.subscription === 'active' &&
    (initialProfile.subscription !== 'active' || profile.accessUntil > initialProfile.accessUntil);

  useEffect(() => {
    if (!isRenewed) return;
    navigation.goBack();
    showToast({ message: 'Your subscription is active' });
  }, [isRenewed, navigation, showToast]);

  return <Paywall />;
}
